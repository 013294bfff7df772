import { z } from 'zod'

import type { components } from './generated/schema'
import type { Title } from './title'

export const DEPTHS = [10, 25, 50, 100, 250, 'all'] as const

export const depthSchema = z.literal(DEPTHS)
export const searchModeSchema = z.enum(['exact', 'meaning'])
export const quickPickSchema = z.object({
	kind: z.enum(['mood', 'genre', 'vibe']),
	value: z.string()
})

export type Depth = z.output<typeof depthSchema>
export type SearchMode = z.output<typeof searchModeSchema>
export type QuickPick = z.output<typeof quickPickSchema>

/** The filters that the app sends. Moods are sent as query text instead. */
export type FilterSet = Required<Omit<components['schemas']['FilterSet'], 'moods' | 'depth'>> & {
	depth: Depth
}
type SortOrder = FilterSet['sort']

export const DEFAULT_FILTERS: FilterSet = {
	type: 'both',
	genreInclude: [],
	genreExclude: [],
	vibes: [],
	yearFrom: null,
	yearTo: null,
	certifications: [],
	maxRuntimeMin: null,
	hiddenGemsOnly: false,
	sort: 'relevance',
	depth: 50
}

export const SORT_OPTIONS: readonly { value: SortOrder; label: string }[] = [
	{ value: 'relevance', label: 'Relevance' },
	{ value: 'popularity', label: 'Popularity' },
	{ value: 'rating', label: 'Rating' }
]

export function formatDepth(depth: Depth): string {
	return depth === 'all' ? 'All' : `Top ${depth}`
}

/** A null `value` fails any bound. */
function isInRange(value: number | null, minimum: number | null, maximum: number | null): boolean {
	if (value === null) return minimum === null && maximum === null
	return value >= (minimum ?? -Infinity) && value <= (maximum ?? Infinity)
}

/** Repeats the server's filter rules, in case a server ignores one of the filters. */
export function matchesFilters(title: Title, filters: FilterSet): boolean {
	const certification = title.certification ?? 'Unrated'
	return (
		(filters.type === 'both' || filters.type === title.kind) &&
		filters.genreInclude.every(genre => title.genres.includes(genre)) &&
		!filters.genreExclude.some(genre => title.genres.includes(genre)) &&
		filters.vibes.every(vibe => title.vibes.includes(vibe)) &&
		isInRange(title.year, filters.yearFrom, filters.yearTo) &&
		isInRange(title.runtimeMin, null, filters.maxRuntimeMin) &&
		(filters.certifications.length === 0 ||
			filters.certifications.some(allowed => allowed === certification)) &&
		(!filters.hiddenGemsOnly || title.isHiddenGem)
	)
}
