import { act, fireEvent, screen } from '@testing-library/react-native'

import { filtersChanged } from '@/store/filters/filters.slice'
import { defaultModeChanged, recentQueryAdded } from '@/store/settings/settings.slice'
import { renderApp } from '@/test/renderApp'
import { spyOnSearchApi } from '@/test/spyOnSearchApi'

import { createFakeNetwork } from '../../../../dev/network/fakeNetwork'

beforeEach(() => jest.useFakeTimers())

async function renderSearch({ isOnline = true } = {}) {
	const spies = spyOnSearchApi()
	const network = createFakeNetwork(isOnline)
	return { ...spies, ...(await renderApp({ adapters: { searchApi: spies.searchApi, network } })) }
}

async function submitQuery(text) {
	fireEvent.changeText(screen.getByLabelText('Search query'), text)
	await act(async () => fireEvent(screen.getByLabelText('Search query'), 'submitEditing'))
}

describe('the mode', () => {
	test('is Meaning on first launch', async () => {
		await renderSearch()

		expect(screen.getByRole('radio', { name: 'Meaning' })).toBeChecked()
	})

	test('follows a change of the default mode', async () => {
		const { store } = await renderSearch()

		await act(async () => store.dispatch(defaultModeChanged('exact')))

		expect(screen.getByRole('radio', { name: 'Exact' })).toBeChecked()
	})
})

describe('submitting', () => {
	test('a query opens its results', async () => {
		await renderSearch()

		await submitQuery('heist gone wrong')

		expect(await screen.findByText('Dog Day Afternoon')).toBeOnTheScreen()
	})

	test.each(['', ' a ', '🎬'])('%j shows an inline message and sends nothing', async text => {
		const { searchMeaning } = await renderSearch()

		await submitQuery(text)

		expect(screen.getByText('Type at least 2 characters')).toBeOnTheScreen()
		expect(searchMeaning).not.toHaveBeenCalled()
	})

	test('a long query sends its first 200 characters', async () => {
		const { searchMeaning } = await renderSearch()

		await submitQuery('a'.repeat(250))

		expect(searchMeaning.mock.calls[0][0].text).toBe('a'.repeat(200))
	})

	test('is disabled while offline, under a banner', async () => {
		const { searchMeaning } = await renderSearch({ isOnline: false })

		await submitQuery('heist')

		expect(screen.getByText("You're offline")).toBeOnTheScreen()
		expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled()
		expect(searchMeaning).not.toHaveBeenCalled()
	})
})

describe('the history', () => {
	test('is replaced by tappable examples on first launch', async () => {
		const { user } = await renderSearch()

		await user.press(screen.getByRole('button', { name: 'lonely robot cleans up earth' }))

		expect(await screen.findByText('WALL·E')).toBeOnTheScreen()
	})

	test('shows a submitted query on return', async () => {
		const { user } = await renderSearch()
		await submitQuery('bank siege')

		await user.press(screen.getByRole('button', { name: 'Back' }))

		expect(screen.getByRole('button', { name: 'bank siege' })).toBeOnTheScreen()
	})

	test('shows the last 10 queries', async () => {
		const { store } = await renderSearch()

		await act(async () => {
			for (let index = 1; index <= 11; index++) store.dispatch(recentQueryAdded(`query ${index}`))
		})

		expect(screen.getAllByText(/^query \d+$/)).toHaveLength(10)
		expect(screen.queryByText('query 1')).toBeNull()
	})

	test('can be cleared', async () => {
		const { store, user } = await renderSearch()
		await act(async () => store.dispatch(recentQueryAdded('bank siege')))

		await user.press(screen.getByRole('button', { name: 'Clear recent searches' }))

		expect(screen.queryByText('bank siege')).toBeNull()
	})
})

describe('suggestions', () => {
	test('are requested once, 300 ms after the last keystroke in Exact mode', async () => {
		const { user, searchExact } = await renderSearch()
		await user.press(screen.getByRole('radio', { name: 'Exact' }))

		for (const text of ['g', 'god', 'godfater']) {
			fireEvent.changeText(screen.getByLabelText('Search query'), text)
			await act(() => jest.advanceTimersByTimeAsync(299))
		}

		expect(await screen.findByText('The Godfather')).toBeOnTheScreen()
		expect(searchExact.mock.calls.map(([request]) => request.q)).toEqual(['godfater'])
	})

	test('are not requested in Meaning mode', async () => {
		const { searchExact, searchMeaning } = await renderSearch()

		fireEvent.changeText(screen.getByLabelText('Search query'), 'godfater')
		await act(() => jest.advanceTimersByTimeAsync(1000))

		expect(searchExact).not.toHaveBeenCalled()
		expect(searchMeaning).not.toHaveBeenCalled()
	})
})

describe('an active filter', () => {
	test('has a chip that removes it alone', async () => {
		const { store, user } = await renderSearch()
		await act(async () => store.dispatch(filtersChanged({ genreExclude: ['Horror', 'War'] })))

		await user.press(screen.getByRole('button', { name: 'Remove No Horror' }))

		expect(screen.queryByText('No Horror')).toBeNull()
		expect(screen.getByText('No War')).toBeOnTheScreen()
	})

	test('can be browsed without a query', async () => {
		const { store, user } = await renderSearch()
		await act(async () => store.dispatch(filtersChanged({ vibes: ['time loop'] })))

		await user.press(screen.getByRole('button', { name: 'Browse with these filters' }))

		expect(await screen.findByText('Groundhog Day')).toBeOnTheScreen()
	})
})
