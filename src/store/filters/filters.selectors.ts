import { createSelector } from '@reduxjs/toolkit'

import { formatDepth, type Depth } from '@/api/filters'
import { formatRuntime, formatTag } from '@/utils/format'

import { selectDefaultDepth } from '../settings/settings.slice'
import { selectFilters, type Filters } from './filters.slice'

export interface ActiveFilter {
	label: string
	/** The `filtersChanged` payload that removes this filter. */
	removal: Partial<Filters>
}

function formatYearRange({ yearFrom, yearTo }: Filters): string {
	if (yearTo === null) return `From ${yearFrom}`
	if (yearFrom === null) return `Up to ${yearTo}`
	return yearFrom === yearTo ? `${yearFrom}` : `${yearFrom}–${yearTo}`
}

/** The filters that decide which titles match, as opposed to their order and count. */
function listTitleFilters(filters: Filters): ActiveFilter[] {
	const listValues = (
		key: 'genreInclude' | 'genreExclude' | 'vibes' | 'certifications',
		formatLabel: (value: string) => string
	): ActiveFilter[] =>
		filters[key].map(value => ({
			label: formatLabel(value),
			removal: { [key]: filters[key].filter(other => other !== value) }
		}))

	const candidates: (ActiveFilter | false)[] = [
		filters.type !== 'both' && {
			label: filters.type === 'tv' ? 'TV only' : 'Movies only',
			removal: { type: 'both' }
		},
		...listValues('genreInclude', genre => genre),
		...listValues('genreExclude', genre => `No ${genre}`),
		...listValues('vibes', formatTag),
		(filters.yearFrom !== null || filters.yearTo !== null) && {
			label: formatYearRange(filters),
			removal: { yearFrom: null, yearTo: null }
		},
		...listValues('certifications', certification => certification),
		filters.maxRuntimeMin !== null && {
			label: `Up to ${formatRuntime(filters.maxRuntimeMin)}`,
			removal: { maxRuntimeMin: null }
		},
		filters.hiddenGemsOnly && { label: 'Hidden gems', removal: { hiddenGemsOnly: false } }
	]
	return candidates.filter(candidate => candidate !== false)
}

export function hasTitleFilters(filters: Filters): boolean {
	return listTitleFilters(filters).length > 0
}

/** Every filter that differs from its default. */
export function listActiveFilters(filters: Filters, defaultDepth: Depth): ActiveFilter[] {
	const candidates: (ActiveFilter | false)[] = [
		...listTitleFilters(filters),
		filters.excludeRated && { label: 'Not rated by me', removal: { excludeRated: false } },
		filters.sort !== 'relevance' && {
			label: `By ${filters.sort}`,
			removal: { sort: 'relevance' }
		},
		filters.depth !== defaultDepth && {
			label: filters.depth === 'all' ? 'All matches' : formatDepth(filters.depth),
			removal: { depth: defaultDepth }
		}
	]
	return candidates.filter(candidate => candidate !== false)
}

export const selectActiveFilters = createSelector(
	[selectFilters, selectDefaultDepth],
	listActiveFilters
)
