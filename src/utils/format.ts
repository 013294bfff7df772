import type { Title } from '@/api/title'

export function capitalize(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Joins the non-empty `facts` with a middle dot. */
export function joinFacts(facts: readonly (string | number | null | undefined)[]): string {
	return facts.filter(Boolean).join(' · ')
}

/** Formats `count` with a regular English `noun`: "1 note", "1,200 notes". */
export function formatCount(count: number, noun: string): string {
	return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`
}

/** Formats an ISO timestamp as a local day and month, with the year unless it is the current one. */
export function formatDate(timestamp: string): string {
	const date = new Date(timestamp)
	const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric'
	return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year })
}

export function formatRuntime(totalMinutes: number): string {
	const hours = Math.floor(totalMinutes / 60)
	const minutes = totalMinutes % 60
	return [hours > 0 && `${hours}h`, minutes > 0 && `${minutes}m`].filter(Boolean).join(' ')
}

/** Returns the season count of a show, otherwise the runtime, or null if both are unknown. */
export function formatLength(title: Pick<Title, 'kind' | 'runtimeMin' | 'seasons'>): string | null {
	if (title.kind === 'tv' && title.seasons) return formatCount(title.seasons, 'season')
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
