import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { filtersChanged } from '@/store/filters/filters.slice'
import { toggleListEntry } from '@/store/savedTitles/savedTitles.thunks'
import { buildTitle } from '@/test/buildTitle'
import { renderApp } from '@/test/renderApp'
import { spyOnSearchApi } from '@/test/spyOnSearchApi'

import { createFakeNetwork } from '../../../../dev/network/fakeNetwork'

const UNAVAILABLE_MESSAGE = 'Search is unavailable, try again'

beforeEach(() => jest.useFakeTimers())

async function renderResults(text, { mode = 'meaning', isOnline = true, ...apiOptions } = {}) {
	const spies = spyOnSearchApi(apiOptions)
	const network = createFakeNetwork(isOnline)
	const { store, user } = await renderApp({
		adapters: { searchApi: spies.searchApi, network },
		routes: [{ name: 'RelatedResults', params: { query: { kind: 'text', mode, text } } }]
	})
	await advanceTime(100)
	const pressButton = name => user.press(screen.getByRole('button', { name }))
	const dispatchAction = async action => {
		await act(async () => store.dispatch(action))
		await advanceTime(100)
	}
	return { ...spies, network, user, pressButton, dispatchAction }
}

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs))
const getHeatRow = () => screen.getByRole('button', { name: /^Heat, Movie/ })

describe('a row', () => {
	test('shows the rating, type, facts and match reasons', async () => {
		await renderResults('heist crime', { catalog: [buildTitle()] })

		for (const text of ['8.3', 'Movie', '1995 · R · 2h 50m', 'Heist · Crime']) {
			expect(within(getHeatRow()).getByText(text)).toBeOnTheScreen()
		}
	})

	test('shows the genres when it has no match reason', async () => {
		await renderResults('heat', { mode: 'exact', catalog: [buildTitle()] })

		expect(within(getHeatRow()).getByText('Crime · Drama')).toBeOnTheScreen()
	})

	test('has a star badge once its title is a favorite', async () => {
		const { dispatchAction } = await renderResults('heist')

		await dispatchAction(toggleListEntry(buildTitle(), 'favorite'))

		expect(screen.getAllByTestId('favorite-badge')).toHaveLength(1)
		expect(within(getHeatRow()).getByTestId('favorite-badge')).toBeOnTheScreen()
	})

	test('opens its title', async () => {
		const { user } = await renderResults('heist')

		await user.press(getHeatRow())

		expect(screen.getByRole('button', { name: 'More like this' })).toBeOnTheScreen()
	})

	test('joins Watch Later on a long press, with a toast and no request', async () => {
		const { user, searchMeaning } = await renderResults('heist')

		await user.longPress(getHeatRow())

		expect(screen.getByText('Added Heat to Watch Later')).toBeOnTheScreen()
		expect(getHeatRow()).toHaveAccessibleName(/in Watch Later/)
		expect(searchMeaning).toHaveBeenCalledTimes(1)
	})

	test('leaves Watch Later through its accessibility action', async () => {
		const { dispatchAction } = await renderResults('heist')
		await dispatchAction(toggleListEntry(buildTitle(), 'watchLater'))

		const nativeEvent = { actionName: getHeatRow().props.accessibilityActions[0].name }
		await act(async () => fireEvent(getHeatRow(), 'accessibilityAction', { nativeEvent }))

		expect(screen.getByText('Removed Heat from Watch Later')).toBeOnTheScreen()
	})
})

describe('the query', () => {
	test('offers a title whose name it nearly is', async () => {
		const { pressButton } = await renderResults('the godfater')

		await pressButton(/Looking for The Godfather\?/)

		expect(screen.getByRole('heading', { name: 'The Godfather' })).toBeOnTheScreen()
	})

	test('runs again without an inferred filter whose chip is removed', async () => {
		const { pressButton } = await renderResults('90s heist')

		await pressButton('Remove 1990s')

		expect(await screen.findByText('Dog Day Afternoon')).toBeOnTheScreen()
		expect(screen.queryByText('1990s')).toBeNull()
	})

	test('gets its inferred filters back when it is replaced', async () => {
		const { user, pressButton } = await renderResults('90s heist')
		await pressButton('Remove 1990s')

		await user.clear(screen.getByLabelText('Search query'))
		await user.type(screen.getByLabelText('Search query'), '90s romance', { submitEditing: true })

		expect(await screen.findByText('1990s')).toBeOnTheScreen()
	})

	test('is cancelled when another one supersedes it', async () => {
		const { user, searchMeaning } = await renderResults('heist', { delayMs: 5000 })

		await user.type(screen.getByLabelText('Search query'), ' comedy', { submitEditing: true })
		await advanceTime(100)

		expect(searchMeaning.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, false])
	})

	test('is sorted from the sort menu', async () => {
		const { user, pressButton } = await renderResults('heist gone wrong')

		await pressButton('Sort by relevance')
		await user.press(screen.getByRole('radio', { name: 'Popularity' }))

		expect((await screen.findAllByTestId('title-row'))[0]).toHaveAccessibleName(/^Money Heist/)
	})
})

test('a title that violates a filter is hidden even if the server returns it', async () => {
	const { searchMeaning, dispatchAction } = await renderResults('heist')
	searchMeaning.mockResolvedValue(await searchMeaning.mock.results[0].value)

	await dispatchAction(filtersChanged({ type: 'tv' }))

	expect(screen.getAllByTestId('title-row')).toHaveLength(1)
	expect(screen.getByText('1 match')).toBeOnTheScreen()
})

describe('without a match', () => {
	test('"Loosen filters" clears the vibes and the excluded genres, and nothing else', async () => {
		const { pressButton, dispatchAction, searchMeaning } = await renderResults('heist')
		await dispatchAction(
			filtersChanged({ vibes: ['zombies'], genreExclude: ['Crime'], type: 'tv' })
		)

		await pressButton('Loosen filters')

		expect(searchMeaning.mock.lastCall[0].filters).toMatchObject({
			vibes: [],
			genreExclude: [],
			type: 'tv'
		})
	})

	test('"Loosen filters" is absent when it would change nothing', async () => {
		await renderResults('qzxv')

		expect(screen.getByText('No matches')).toBeOnTheScreen()
		expect(screen.queryByText('Loosen filters')).toBeNull()
	})

	test('the other mode can search for the same text', async () => {
		const { pressButton } = await renderResults('lonely robot', { mode: 'exact' })

		await pressButton('Switch to Meaning mode')

		expect(await screen.findByText('WALL·E')).toBeOnTheScreen()
	})
})

describe('a failure', () => {
	test('is preceded by shimmer cards', async () => {
		await renderResults('heist', { failure: 'timeout' })

		expect(screen.getByLabelText('Loading results')).toBeOnTheScreen()
	})

	test.each(['timeout', '500', '429'])(
		'of the kind %s is shown within 8 seconds',
		async failure => {
			await renderResults('heist', { failure })

			await advanceTime(7800)

			expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen()
		}
	)

	test('can be retried', async () => {
		const { searchApi, pressButton } = await renderResults('heist', { failure: '500' })
		searchApi.configure({ failure: undefined })

		await pressButton('Retry')

		expect(await screen.findByText('Heat')).toBeOnTheScreen()
	})

	test('offers Exact mode', async () => {
		const { searchExact, pressButton } = await renderResults('heat', { failure: '500' })

		await pressButton('Switch to Exact mode')

		expect(searchExact.mock.lastCall[0].q).toBe('heat')
	})

	test('from being offline ends when the connection returns', async () => {
		const { network } = await renderResults('heist', { isOnline: false })
		expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen()

		await act(async () => network.setIsOnline(true))

		expect(await screen.findByText('Heat')).toBeOnTheScreen()
	})
})
