import { act, screen } from '@testing-library/react-native'

import { filtersChanged } from '@/store/filters/filters.slice'
import { advanceTime, renderResults } from '@/test/renderResults'

const UNAVAILABLE_MESSAGE = 'Search is unavailable, try again'

beforeEach(() => jest.useFakeTimers())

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

	test('"Loosen filters" is absent when a pick overrides the only exclusion', async () => {
		const picks = [{ kind: 'genre', value: 'Western' }]
		const { dispatchAction } = await renderResults({ kind: 'quickPicks', picks })

		await dispatchAction(filtersChanged({ genreExclude: ['Western'] }))

		expect(screen.getByText('No matches')).toBeOnTheScreen()
		expect(screen.queryByText('Loosen filters')).toBeNull()
	})

	test('"Clear filters" removes the filters that "Loosen filters" would keep', async () => {
		const { pressButton, dispatchAction } = await renderResults('heist')
		await dispatchAction(filtersChanged({ yearTo: 1900 }))

		await pressButton('Clear filters')

		expect(await screen.findByText('Heat')).toBeOnTheScreen()
	})

	test('the last of several picks can be dropped', async () => {
		const picks = ['Comedy', 'Western'].map(value => ({ kind: 'genre', value }))
		const { pressButton } = await renderResults({ kind: 'quickPicks', picks })

		await pressButton('Try without Western')

		expect(await screen.findByText('Paddington 2')).toBeOnTheScreen()
	})

	test('the inferred filters can be dropped', async () => {
		const { pressButton } = await renderResults('90s robot')

		await pressButton('Search more widely')

		expect(await screen.findByText('WALL·E')).toBeOnTheScreen()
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
