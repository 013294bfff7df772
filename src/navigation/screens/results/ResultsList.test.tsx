import { act, fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import * as titleRowModule from '@/components/molecules/TitleRow'
import { filtersChanged } from '@/store/filters/filters.slice'
import { toggleRating } from '@/store/savedTitles/savedTitles.thunks'
import { buildHeistCatalog } from '@/test/buildTitle'
import { renderApp } from '@/test/renderApp'
import { spyOnSearchApi } from '@/test/spyOnSearchApi'

import { ResultsList } from './ResultsList'

const catalog = buildHeistCatalog(70)

beforeEach(() => jest.useFakeTimers())

/** Submits "heist" from Search after dispatching `actions`. */
async function renderList({ mode = 'Meaning', actions = [] } = {}) {
	const spies = spyOnSearchApi({ catalog })
	const { store, user } = await renderApp({ adapters: { searchApi: spies.searchApi } })
	await act(async () => actions.forEach(action => store.dispatch(action)))
	await user.press(screen.getByRole('radio', { name: mode }))
	await user.type(screen.getByLabelText('Search query'), 'heist', { submitEditing: true })
	await flushRequests()
	return { ...spies, user }
}

async function flushRequests() {
	// Each round lets one request start, resolve and render.
	for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(50))
}

async function reachListEnd() {
	await act(async () => fireEvent(screen.getByTestId('results-list'), 'endReached'))
	await flushRequests()
}

async function pullToRefresh() {
	act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
	await flushRequests()
}

const getOffsets = spy => spy.mock.calls.map(([request]) => request.offset)
/** FlashList mounts only the first rows in Jest, so the count comes from its data. */
const getRowCount = () => screen.UNSAFE_getByType(ResultsList).props.search.results.length

test.each([
	['Meaning', 'searchMeaning'],
	['Exact', 'searchExact']
])('%s mode loads 20 results at a time up to the depth', async (mode, method) => {
	const spies = await renderList({ mode })
	expect(getRowCount()).toBe(20)

	for (let attempt = 0; attempt < 4; attempt++) await reachListEnd()

	expect(getOffsets(spies[method])).toEqual([0, 20, 40])
	expect(getRowCount()).toBe(50)
})

test('the depth All asks for a pool of 1,000 and loads every match', async () => {
	const { searchMeaning } = await renderList({ actions: [filtersChanged({ depth: 'all' })] })

	for (let attempt = 0; attempt < 4; attempt++) await reachListEnd()

	expect(searchMeaning.mock.lastCall[0]).toMatchObject({ topK: 1000, filters: { depth: 'all' } })
	expect(getRowCount()).toBe(70)
})

test('a failed later page keeps the earlier one and can be retried', async () => {
	const { searchApi, user } = await renderList()
	searchApi.configure({ failure: '500' })
	await reachListEnd()
	expect(getRowCount()).toBe(20)
	searchApi.configure({ failure: undefined })

	await user.press(screen.getByRole('button', { name: 'Retry' }))
	await flushRequests()

	expect(getRowCount()).toBe(40)
})

test('paging restarts when the catalog version changes', async () => {
	const { searchApi, searchMeaning } = await renderList()
	searchApi.configure({ catalog: catalog.slice(5), catalogVersion: 2 })

	await reachListEnd()

	expect(getOffsets(searchMeaning)).toEqual([0, 20, 0])
	expect(screen.getAllByTestId('title-row')[0]).toHaveAccessibleName(/^Heist 6,/)
})

describe('pull to refresh', () => {
	test('reloads the first page only', async () => {
		const { searchMeaning } = await renderList()
		await reachListEnd()

		await pullToRefresh()

		expect(getOffsets(searchMeaning)).toEqual([0, 20, 0])
	})

	test('keeps the rows and shows a toast when it fails', async () => {
		const { searchApi } = await renderList()
		searchApi.configure({ failure: '500' })

		await pullToRefresh()

		expect(screen.getByText('Search is unavailable, try again')).toBeOnTheScreen()
		expect(getRowCount()).toBe(20)
	})
})

describe('hiding rated titles', () => {
	const hideTitles = titles => [
		filtersChanged({ excludeRated: true }),
		...titles.map(title => toggleRating(title, 4))
	]

	test('continues past pages that are hidden entirely', async () => {
		await renderList({ actions: hideTitles(catalog.slice(0, 40)) })

		expect(screen.getAllByTestId('title-row')[0]).toHaveAccessibleName(/^Heist 41,/)
	})

	test('continues past a hidden page in the middle of the list', async () => {
		const { searchMeaning } = await renderList({ actions: hideTitles(catalog.slice(20, 40)) })

		await reachListEnd()

		expect(getOffsets(searchMeaning)).toEqual([0, 20, 40])
	})

	test('offers to show them when every match is rated', async () => {
		const { user } = await renderList({ actions: hideTitles(catalog) })

		await user.press(screen.getByRole('button', { name: 'Show rated titles' }))

		expect(await screen.findByText('Heist 1')).toBeOnTheScreen()
	})
})

test('a keystroke in the query field does not render the rows again', async () => {
	const renderRow = jest.spyOn(titleRowModule, 'TitleRow')
	const { user } = await renderList()
	expect(renderRow).toHaveBeenCalled()
	renderRow.mockClear()

	await user.type(screen.getByLabelText('Search query'), ' gone wrong')

	expect(renderRow).not.toHaveBeenCalled()
})
