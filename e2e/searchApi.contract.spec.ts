import { expect, test } from '@playwright/test'

import { DEFAULT_FILTERS, matchesFilters, type FilterSet } from '@/api/filters'
import { createHttpSearchApi } from '@/api/httpSearchApi'
import type { SearchApi } from '@/api/searchApi'

import { createFakeSearchApi } from '../dev/fakeSearchApi'

const IMPLEMENTATIONS: Record<string, () => SearchApi> = {
	fake: () => createFakeSearchApi(),
	HTTP: () => createHttpSearchApi({ baseUrl: process.env.SERVER_URL! })
}

const FILTER_CASES: Partial<FilterSet>[] = [
	{ type: 'tv' },
	{ genreInclude: ['Crime', 'Drama'] },
	{ genreExclude: ['Thriller'] },
	{ vibes: ['heist'] },
	{ yearFrom: 1990, yearTo: 1999 },
	{ certifications: ['R', 'Unrated'] },
	{ maxRuntimeMin: 120 }
]

const getIds = (items: { title: { id: string } }[]) => items.map(item => item.title.id)

for (const [name, createSearchApi] of Object.entries(IMPLEMENTATIONS)) {
	test.describe(`the ${name} SearchApi`, () => {
		test('ranks a misspelled name first in an exact search', async () => {
			const items = await createSearchApi().searchExact({ q: 'godfater' })

			expect(items[0]?.title.name).toBe('The Godfather')
		})

		test('applies filters to an exact search', async () => {
			const items = await createSearchApi().searchExact({ q: 'godfather', yearFrom: 1973 })

			expect(items.map(item => item.title.name)).not.toContain('The Godfather')
		})

		test('ends an exact search with a short page', async () => {
			const request = { q: 'godfather', limit: 1, offset: 1, pageSize: 20 }

			expect(await createSearchApi().searchExact(request)).toEqual([])
		})

		test('numbers meaning results from 1 in descending order of score', async () => {
			const { results } = await createSearchApi().searchMeaning({ text: 'heist', topK: 3 })

			const scores = results.map(result => result.score)
			expect(results.map(result => result.rank)).toEqual([1, 2, 3])
			expect(scores).toEqual([...scores].sort((a, b) => b - a))
		})

		test('pages through the pool without repeating or skipping a title', async () => {
			const api = createSearchApi()
			const request = { text: 'heist', topK: 4 }

			const pool = await api.searchMeaning(request)
			const firstPage = await api.searchMeaning({ ...request, pageSize: 3 })
			const lastPage = await api.searchMeaning({ ...request, pageSize: 3, offset: firstPage.next! })

			expect(getIds([...firstPage.results, ...lastPage.results])).toEqual(getIds(pool.results))
			expect([firstPage.next, lastPage.next, lastPage.totalCount]).toEqual([3, null, 4])
		})

		test('lifts the pool limit at the depth "all"', async () => {
			const request = { text: 'heist', topK: 2, filters: { depth: 'all' as const } }

			expect((await createSearchApi().searchMeaning(request)).totalCount).toBeGreaterThan(2)
		})

		test('sorts within the pool of the most relevant titles', async () => {
			const api = createSearchApi()

			const byRelevance = await api.searchMeaning({ text: 'heist', topK: 4 })
			const byRating = await api.searchMeaning({
				text: 'heist',
				topK: 4,
				filters: { sort: 'rating' }
			})

			const ratings = byRating.results.map(result => result.title.rating ?? -1)
			expect(getIds(byRating.results).sort()).toEqual(getIds(byRelevance.results).sort())
			expect(ratings).toEqual([...ratings].sort((a, b) => b - a))
		})

		for (const filter of FILTER_CASES) {
			test(`applies ${JSON.stringify(filter)} as the client does`, async () => {
				const filters = { ...DEFAULT_FILTERS, ...filter }

				const { results } = await createSearchApi().searchMeaning({ text: 'heist', filters })

				expect(results).not.toEqual([])
				expect(results.filter(({ title }) => !matchesFilters(title, filters))).toEqual([])
			})
		}

		test('browses by a filter when the text is empty', async () => {
			const { results } = await createSearchApi().searchMeaning({
				text: '',
				filters: { type: 'tv' }
			})

			expect([...new Set(results.map(result => result.title.kind))]).toEqual(['tv'])
		})

		test('returns no result for gibberish', async () => {
			const response = await createSearchApi().searchMeaning({ text: 'qzxv wkjj' })

			expect(response).toMatchObject({ results: [], next: null, totalCount: 0 })
		})

		test('reports a misspelled name as a title match', async () => {
			const { titleMatches } = await createSearchApi().searchMeaning({ text: 'the godfater' })

			expect(titleMatches[0]?.name).toBe('The Godfather')
		})

		test('reports an inferred filter until it is disabled', async () => {
			const api = createSearchApi()

			const { inferredFilters } = await api.searchMeaning({ text: '90s heist' })
			const disabledInferredFilters = inferredFilters.map(filter => filter.key)
			const response = await api.searchMeaning({ text: '90s heist', disabledInferredFilters })

			expect(inferredFilters).toEqual([{ key: 'decade:1990', label: '1990s' }])
			expect(response.inferredFilters).toEqual([])
		})

		test('omits the seed title from similar titles', async () => {
			const api = createSearchApi()
			const [seed] = await api.searchExact({ q: 'Heat' })

			const { results } = await api.searchMeaning({
				text: seed!.title.synopsis,
				seedTitleId: seed!.id
			})

			expect(results).not.toEqual([])
			expect(getIds(results)).not.toContain(seed!.id)
		})

		test('returns the same title by id as in a search', async () => {
			const api = createSearchApi()
			const [item] = await api.searchExact({ q: 'The Godfather' })

			expect(await api.getTitle(item!.id)).toEqual(item!.title)
		})

		test('rejects an unknown id as notFound', async () => {
			await expect(createSearchApi().getTitle('mv:0')).rejects.toMatchObject({ kind: 'notFound' })
		})

		test('rejects an aborted request as cancelled', async () => {
			const controller = new AbortController()

			const response = createSearchApi().searchMeaning({ text: 'heist' }, controller.signal)
			controller.abort()

			await expect(response).rejects.toMatchObject({ kind: 'cancelled' })
		})
	})
}
