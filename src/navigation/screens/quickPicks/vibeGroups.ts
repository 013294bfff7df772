import type { QuickPick } from '@/api/filters'
import { MOODS, VIBES, type Mood, type Vibe } from '@/api/taxonomy'
import { formatTag } from '@/utils/format'

const SUGGESTED_VIBES: Record<Mood, Vibe[]> = {
	cozy: ['small town', 'found family', 'whodunit', 'food', 'slice of life', 'christmas'],
	tense: ['heist', 'cat and mouse', 'survival', 'espionage', 'hostage', 'conspiracy'],
	'mind-bending': [
		'time loop',
		'alternate reality',
		'plot twist',
		'memory loss',
		'time travel',
		'surreal'
	],
	'feel-good': ['underdog', 'friendship', 'road trip', 'found family', 'song and dance', 'animals'],
	romantic: [
		'rom-com',
		'slow-burn romance',
		'enemies to lovers',
		'forbidden love',
		'period drama',
		'weddings'
	],
	funny: ['buddy cop', 'workplace', 'parody', 'fish out of water', 'dark comedy', 'satire'],
	scary: ['ghosts', 'slasher', 'monsters', 'demons and the occult', 'zombies', 'cults'],
	tearjerker: ['grief', 'illness', 'parenthood', 'true story', 'forbidden love', 'loneliness'],
	epic: ['quest', 'swords and empires', 'space', 'myths and legends', 'world war ii', 'high seas'],
	dark: ['serial killer', 'noir', 'revenge', 'dystopia', 'organized crime', 'obsession'],
	inspiring: ['underdog', 'true story', 'mentor', 'sports', 'redemption', 'race and justice'],
	nostalgic: [
		'coming of age',
		'high school',
		'small town',
		'treasure hunt',
		'fairy tale',
		'musicians'
	]
}

/** Returns the vibes that suit the picked mood, if there is one, then the others from A to Z. */
export function listVibeGroups(
	picks: readonly QuickPick[]
): { title: string; vibes: readonly Vibe[] }[] {
	const mood = MOODS.find(candidate => picks.some(pick => pick.value === candidate))
	if (!mood) return [{ title: 'All vibes', vibes: VIBES }]
	const suggestedVibes = SUGGESTED_VIBES[mood]
	return [
		{ title: `Goes well with ${formatTag(mood)}`, vibes: suggestedVibes },
		{ title: 'More vibes', vibes: VIBES.filter(vibe => !suggestedVibes.includes(vibe)) }
	]
}
