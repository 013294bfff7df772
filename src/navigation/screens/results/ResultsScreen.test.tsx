import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { filtersChanged } from '@/store/filters/filters.slice'
import { toggleListEntry } from '@/store/savedTitles/savedTitles.thunks'
import { buildTitle } from '@/test/buildTitle'
import { advanceTime, renderResults } from '@/test/renderResults'

beforeEach(() => jest.useFakeTimers())

const getHeatRow = () => screen.getByRole('button', { name: /^Heat, Movie/ })

describe('a row', () => {
	test('shows the rating, type, facts and match reasons', async () => {
		await renderResults('heist crime', { catalog: [buildTitle()] })

		for (const text of ['8.3', 'Movie', '1995 · R · 2h 50m', 'Heist · Crime']) {
			expect(within(getHeatRow()).getByText(text)).toBeOnTheScreen()
		}
	})

	test('spells a match reason as the Filters sheet spells its vibe', async () => {
		const { searchMeaning, dispatchAction } = await renderResults('heist', {
			catalog: [buildTitle()]
		})
		const response = await searchMeaning.mock.results[0].value
		const results = [{ ...response.results[0], matchReasons: ['Robots and ai'] }]
		searchMeaning.mockResolvedValue({ ...response, results })

		await dispatchAction(filtersChanged({ sort: 'rating' }))

		expect(screen.getByText('Robots and AI')).toBeOnTheScreen()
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

	test('keeps the chips of its other inferred filters while it reloads', async () => {
		const { searchApi, pressButton } = await renderResults('90s heist, not horror')
		searchApi.configure({ delayMs: 5000 })

		await pressButton('Remove 1990s')

		expect(screen.getByText('No Horror')).toBeOnTheScreen()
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

test('an excluded genre has no chip while a pick overrides it', async () => {
	const picks = [{ kind: 'genre', value: 'Horror' }]
	const { dispatchAction } = await renderResults({ kind: 'quickPicks', picks })

	await dispatchAction(filtersChanged({ genreExclude: ['Horror', 'War'] }))

	expect(screen.queryByText('No Horror')).toBeNull()
	expect(screen.getByText('No War')).toBeOnTheScreen()
})

test.each([
	['1 match', 'heist', { catalog: [buildTitle()] }],
	['No matches', 'qzxv', {}],
	['Search is unavailable, try again', 'heist', { failure: '500' }],
	["You're offline", 'heist', { isOnline: false }]
])('a screen reader announces "%s" once', async (expectedMessage, text, options) => {
	await renderResults(text, options)

	const messages = AccessibilityInfo.announceForAccessibility.mock.calls.flat()
	expect(messages.filter(message => message === expectedMessage)).toHaveLength(1)
})
