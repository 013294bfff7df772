import { requestWithDeadline, waitForDelay } from '@/api/deadline'
import { DEFAULT_FILTERS, matchesFilters, type FilterSet } from '@/api/filters'
import {
	createStatusError,
	type ExactRequest,
	type ExactResponse,
	type MeaningRequest,
	type MeaningResponse,
	type SearchApi
} from '@/api/searchApi'
import type { Title } from '@/api/title'

import { fakeCatalog } from './fakeCatalog'
import { inferFilters, matchDescription, scoreName } from './fakeMatching'

export interface FakeSearchApiOptions {
	catalog?: readonly Title[]
	catalogVersion?: number
	delayMs?: number
	failure?: 'timeout' | '500' | '429'
}

interface FakeSearchApi extends SearchApi {
	/** Overrides options for the following requests. */
	configure(changes: FakeSearchApiOptions): void
}

interface Match {
	title: Title
	score: number
	matchReasons: string[]
}

const DEFAULT_POOL_SIZE = 50
const TITLE_MATCH_MIN_SCORE = 0.75
const UNRESPONSIVE_DELAY_MS = 3_600_000

/** Filters, ranks, cuts to `poolSize` and sorts, in the server's order. */
function buildPool(matches: Match[], requestFilters: MeaningRequest['filters'], poolSize: number) {
	const filters = { ...DEFAULT_FILTERS, ...requestFilters } as FilterSet
	const pool = matches
		.filter(({ title, score }) => score > 0 && matchesFilters(title, filters))
		.sort((a, b) => b.score - a.score || (b.title.popularity ?? 0) - (a.title.popularity ?? 0))
		.slice(0, filters.depth === 'all' ? undefined : poolSize)
		.map((match, index) => ({ ...match, titleId: match.title.id, rank: index + 1 }))
	const { sort } = filters
	if (sort === 'relevance') return pool
	return pool.sort((a, b) => (b.title[sort] ?? -1) - (a.title[sort] ?? -1))
}

function searchExact(catalog: readonly Title[], request: ExactRequest): ExactResponse {
	const { q, limit = DEFAULT_POOL_SIZE, offset = 0, pageSize, ...filters } = request
	const matches = catalog.map(title => ({ title, score: scoreName(q, title), matchReasons: [] }))
	return buildPool(matches, filters, limit)
		.slice(offset, offset + (pageSize ?? limit))
		.map(({ title, score }) => ({ id: title.id, score, title }))
}

function searchMeaning(
	catalog: readonly Title[],
	request: MeaningRequest
): Omit<MeaningResponse, 'catalogVersion'> {
	const { text = '', topK = DEFAULT_POOL_SIZE, offset = 0 } = request
	const pageSize = request.pageSize ?? topK
	const seedTitle = catalog.find(title => title.id === request.seedTitleId)
	if (request.seedTitleId && !seedTitle && text === '') throw createStatusError(404)

	const { description, inferences } = inferFilters(
		seedTitle ? [...seedTitle.vibes, ...seedTitle.moods].join(' ') : text
	)
	const enabledInferences = inferences.filter(
		({ key }) => !request.disabledInferredFilters?.includes(key)
	)
	const matches = catalog
		.filter(
			title => title !== seedTitle && enabledInferences.every(({ accepts }) => accepts(title))
		)
		.map(title => ({ title, ...matchDescription(description, title) }))
	const pool = buildPool(matches, request.filters, topK)
	return {
		results: pool.slice(offset, offset + pageSize),
		next: offset + pageSize < pool.length ? offset + pageSize : null,
		totalCount: pool.length,
		titleMatches: catalog.filter(title => scoreName(text, title) >= TITLE_MATCH_MIN_SCORE),
		inferredFilters: enabledInferences.map(({ key, label }) => ({ key, label }))
	}
}

/** A `SearchApi` on a fixed catalog, with the deadline and the retry of the HTTP implementation. */
export function createFakeSearchApi(initialOptions: FakeSearchApiOptions = {}): FakeSearchApi {
	let options = initialOptions

	function simulateRequest<Result>(
		getResult: (catalog: readonly Title[]) => Result,
		signal?: AbortSignal
	) {
		return requestWithDeadline(async requestSignal => {
			const { catalog = fakeCatalog, delayMs, failure } = options
			// Without a delay the response needs no timer, so tests with fake timers receive it.
			await (delayMs ? waitForDelay(delayMs, requestSignal) : Promise.resolve())
			if (requestSignal.aborted) throw new Error('The request was aborted')
			if (failure === 'timeout') await waitForDelay(UNRESPONSIVE_DELAY_MS, requestSignal)
			else if (failure) throw createStatusError(Number(failure))
			return getResult(catalog)
		}, signal)
	}

	return {
		configure: changes => {
			options = { ...options, ...changes }
		},
		searchExact: (request, signal) =>
			simulateRequest(catalog => searchExact(catalog, request), signal),
		searchMeaning: (request, signal) =>
			simulateRequest(
				catalog => ({
					...searchMeaning(catalog, request),
					catalogVersion: options.catalogVersion ?? 1
				}),
				signal
			),
		getTitle: (id, signal) =>
			simulateRequest(catalog => {
				const title = catalog.find(candidate => candidate.id === id)
				if (!title) throw createStatusError(404)
				return title
			}, signal)
	}
}
