import { genreValues, vibeValues, type components } from './generated/schema'

export {
	certificationValues as CERTIFICATIONS,
	genreValues as GENRES,
	moodValues as MOODS
} from './generated/schema'

export type Genre = components['schemas']['Genre']
export type Mood = components['schemas']['Mood']
export type Vibe = components['schemas']['Vibe']

export const VIBES: readonly Vibe[] = [...vibeValues].sort()

export function isGenre(value: string): value is Genre {
	return genreValues.some(genre => genre === value)
}

export function isVibe(value: string): value is Vibe {
	return vibeValues.some(vibe => vibe === value)
}
