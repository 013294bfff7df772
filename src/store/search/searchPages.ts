import type { ExactRequest, InferredFilter, MeaningRequest, SearchApi } from '@/api/searchApi'
import type { Title } from '@/api/title'

import type { SearchParameters } from './searchQuery'

const PAGE_SIZE = 20
const MAX_POOL_SIZE = 1000

export interface SearchResult {
	title: Title
	matchReasons: string[]
}

/** One page of either mode. Exact mode reports no `totalCount` and no `catalogVersion`. */
export interface SearchPage {
	results: SearchResult[]
	nextOffset: number | null
	totalCount: number | null
	catalogVersion: number | null
	titleMatches: Title[]
	inferredFilters: InferredFilter[]
}

export async function fetchSearchPage(
	searchApi: SearchApi,
	{ mode, text, filters, seedTitleId, disabledInferredFilters }: SearchParameters,
	offset: number,
	signal: AbortSignal
): Promise<SearchPage> {
	const poolSize = filters.depth === 'all' ? MAX_POOL_SIZE : filters.depth
	const remainingCount = filters.depth === 'all' ? Infinity : filters.depth - offset
	const pageSize = Math.min(PAGE_SIZE, remainingCount)
	const isLastPage = remainingCount <= PAGE_SIZE

	if (mode === 'exact') {
		const request = {
			...filters,
			q: text,
			limit: poolSize,
			offset,
			pageSize
		} satisfies ExactRequest
		const items = await searchApi.searchExact(request, signal)
		return {
			results: items.slice(0, pageSize).map(({ title }) => ({ title, matchReasons: [] })),
			nextOffset: isLastPage || items.length < pageSize ? null : offset + pageSize,
			totalCount: null,
			catalogVersion: null,
			titleMatches: [],
			inferredFilters: []
		}
	}

	const request = {
		text,
		topK: poolSize,
		offset,
		pageSize,
		filters,
		seedTitleId,
		disabledInferredFilters
	} satisfies MeaningRequest
	const { results, next, ...summary } = await searchApi.searchMeaning(request, signal)
	return {
		...summary,
		results: results.slice(0, pageSize),
		// An offset that does not advance would make paging endless.
		nextOffset: isLastPage || next === null || next <= offset ? null : next
	}
}
