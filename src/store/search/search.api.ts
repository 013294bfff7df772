import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'

import { SearchApiError, type SearchApiErrorKind } from '@/api/searchApi'

import { selectIsOnline } from '../connectivity/connectivity.slice'
import type { ThunkExtra } from '../store'
import { fetchSearchPage, type SearchPage } from './searchPages'
import type { SearchParameters } from './searchQuery'

// `RootState` is inferred from this API's reducer, so it cannot be referenced here.
type ConnectivityRootState = Parameters<typeof selectIsOnline>[0]

export const searchApiSlice = createApi({
	reducerPath: 'searchApi',
	baseQuery: fakeBaseQuery<{ kind: SearchApiErrorKind }>(),
	// Removing an unused cache entry aborts its request, which cancels a superseded search.
	keepUnusedDataFor: 0,
	endpoints: builder => ({
		searchTitles: builder.infiniteQuery<SearchPage, SearchParameters, number>({
			infiniteQueryOptions: {
				initialPageParam: 0,
				getNextPageParam: lastPage => lastPage.nextOffset,
				refetchCachedPages: false
			},
			queryFn: async ({ queryArg, pageParam }, { extra, getState, signal }) => {
				if (!selectIsOnline(getState() as ConnectivityRootState)) {
					return { error: { kind: 'network' } }
				}
				const { searchApi } = (extra as ThunkExtra).adapters
				try {
					return { data: await fetchSearchPage(searchApi, queryArg, pageParam, signal) }
				} catch (error) {
					if (error instanceof SearchApiError) return { error: { kind: error.kind } }
					throw error
				}
			}
		})
	})
})

export const { useSearchTitlesInfiniteQuery } = searchApiSlice
