import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useEffectEvent, useMemo } from 'react'

import { useTitlePredicate } from '@/hooks/useTitlePredicate'
import type { ResultsParams } from '@/navigation/routes'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { hasTitleFilters } from '@/store/filters/filters.selectors'
import { selectFilters } from '@/store/filters/filters.slice'
import { useAppSelector } from '@/store/hooks'
import { useSearchTitlesInfiniteQuery } from '@/store/search/search.api'
import type { SearchPage, SearchResult } from '@/store/search/searchPages'
import { buildSearchParameters, omitOverriddenFilters } from '@/store/search/searchQuery'

import { useInferredFilters } from './useInferredFilters'

/** `idle` means that there is nothing to search for. */
type SearchStatus = 'idle' | 'loading' | 'failed' | 'empty' | 'ready'

export type SearchResults = ReturnType<typeof useSearchResults>

/** With fewer rows the list may not scroll, so it would not report reaching its end. */
const MIN_ROW_COUNT = 10

/** Returns each title once, from the pages that have the catalog version of the first page. */
function mergePages(pages: readonly SearchPage[]): SearchResult[] {
	const results = pages
		.filter(page => page.catalogVersion === pages[0]?.catalogVersion)
		.flatMap(page => page.results)
	return [...new Map(results.map(result => [result.title.id, result])).values()]
}

export function useSearchResults(params: ResultsParams) {
	const { query, disabledInferredFilters } = params
	const filters = useAppSelector(selectFilters)
	const isOnline = useAppSelector(selectIsOnline)
	const parameters = useMemo(
		() => ({ ...buildSearchParameters(query, filters), disabledInferredFilters }),
		[query, filters, disabledInferredFilters]
	)
	const canBrowse = parameters.mode === 'meaning' && hasTitleFilters(filters)
	const canSearch = parameters.text !== '' || query.kind === 'similar' || canBrowse
	const { currentData, isFetching, isError, hasNextPage, fetchNextPage, refetch } =
		useSearchTitlesInfiniteQuery(canSearch ? parameters : skipToken)

	const isTitleVisible = useTitlePredicate(parameters.filters)
	const loadedResults = useMemo(() => mergePages(currentData?.pages ?? []), [currentData])
	const results = useMemo(
		() => loadedResults.filter(({ title }) => isTitleVisible(title)),
		[loadedResults, isTitleVisible]
	)
	const firstPage = currentData?.pages[0]
	const lastPage = currentData?.pages[currentData.pages.length - 1]
	const inferredFilters = useInferredFilters(params, firstPage?.inferredFilters)
	const hasCatalogChanged = firstPage?.catalogVersion !== lastPage?.catalogVersion
	const isLastPageHidden = !lastPage?.results.some(({ title }) => isTitleVisible(title))
	const isSettled = !isFetching && !isError
	// A failed refresh of a complete list leaves nothing to retry.
	const hasRequestFailed =
		isError && !isFetching && (!firstPage || hasNextPage || hasCatalogChanged)
	const canLoadNextPage = isSettled && hasNextPage && !hasCatalogChanged

	// Offsets from one catalog version are meaningless in another, so paging restarts.
	useEffect(() => {
		if (isSettled && hasCatalogChanged) void refetch()
	}, [isSettled, hasCatalogChanged, refetch])

	const needsMoreRows = isLastPageHidden || results.length < MIN_ROW_COUNT
	useEffect(() => {
		if (canLoadNextPage && needsMoreRows) void fetchNextPage()
	}, [canLoadNextPage, needsMoreRows, fetchNextPage, lastPage])

	function retryRequest() {
		void (hasNextPage && !hasCatalogChanged ? fetchNextPage() : refetch())
	}

	const retryFailedRequest = useEffectEvent(() => {
		if (hasRequestFailed) retryRequest()
	})
	useEffect(() => {
		if (isOnline) retryFailedRequest()
	}, [isOnline])

	function getStatus(): SearchStatus {
		if (!canSearch) return 'idle'
		if (results.length > 0) return 'ready'
		if (hasRequestFailed) return 'failed'
		return !firstPage || isFetching || hasNextPage ? 'loading' : 'empty'
	}

	const hiddenCount = loadedResults.length - results.length
	const totalCount = firstPage?.totalCount ?? null
	return {
		status: getStatus(),
		results,
		/** The user's filters that apply to this query. */
		filters: omitOverriddenFilters(query, filters),
		hiddenCount,
		matchCount: totalCount === null ? results.length : totalCount - hiddenCount,
		/** True while `matchCount` is only a lower bound, as in Exact mode before the last page. */
		hasUncountedMatches: totalCount === null && hasNextPage,
		// A mood or a vibe that equals the name of a title is not a request for that title.
		titleMatches:
			query.kind === 'text' ? (firstPage?.titleMatches.filter(isTitleVisible) ?? []) : [],
		inferredFilters,
		/** Changes when the list starts over and must scroll to its top. */
		listKey: JSON.stringify([parameters, firstPage?.catalogVersion]),
		hasNextPage,
		hasRequestFailed,
		loadNextPage: () => {
			if (canLoadNextPage) void fetchNextPage()
		},
		retryRequest,
		/** Reloads the first page and resolves to whether that succeeded. */
		refreshResults: async () => !(await refetch()).isError
	}
}
