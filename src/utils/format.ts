import type { Title } from '@/api/title'

export function capitalize(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Joins the non-empty `facts` with a middle dot. */
export function joinFacts(facts: readonly (string | number | null | undefined)[]): string {
	return facts.filter(Boolean).join(' · ')
}

export function formatRuntime(totalMinutes: number): string {
	const hours = Math.floor(totalMinutes / 60)
	const minutes = totalMinutes % 60
	return [hours > 0 && `${hours}h`, minutes > 0 && `${minutes}m`].filter(Boolean).join(' ')
}

/** Returns the season count of a show, otherwise the runtime, or null if both are unknown. */
export function formatLength(title: Pick<Title, 'kind' | 'runtimeMin' | 'seasons'>): string | null {
	if (title.kind === 'tv' && title.seasons) {
		return title.seasons === 1 ? '1 season' : `${title.seasons} seasons`
	}
	return title.runtimeMin ? formatRuntime(title.runtimeMin) : null
}

export function formatKind(kind: Title['kind']): string {
	return kind === 'tv' ? 'TV' : 'Movie'
}

/** Returns the display label of a lower-case mood or vibe: "robots and ai" is "Robots and AI". */
export function formatTag(tag: string): string {
	return capitalize(tag)
		.replace(/\b(ai|ii)\b/g, abbreviation => abbreviation.toUpperCase())
		.replace(/\b(World war|Wild west)\b/, name => name.split(' ').map(capitalize).join(' '))
}
