import { useCallback } from 'react'

import { matchesFilters, type FilterSet } from '@/api/filters'
import type { Title } from '@/api/title'
import { selectFilters } from '@/store/filters/filters.slice'
import { useAppSelector } from '@/store/hooks'
import { selectRatedTitleIds } from '@/store/savedTitles/savedTitles.selectors'

/** Returns the client-side filter: `filters`, and "Hide titles I've rated" if it is on. */
export function useTitlePredicate(filters: FilterSet): (title: Title) => boolean {
	const hiddenTitleIds = useAppSelector(state =>
		selectFilters(state).excludeRated ? selectRatedTitleIds(state) : null
	)
	return useCallback(
		title => matchesFilters(title, filters) && !hiddenTitleIds?.has(title.id),
		[filters, hiddenTitleIds]
	)
}
