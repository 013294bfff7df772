import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { ScreenStackItem } from 'react-native-screens'
import { buildTitle } from '@/test/buildTitle'
import { renderTitleDetail } from '@/test/renderTitleDetail'
import { createFakeSearchApi } from '../../../../dev/fakeSearchApi'

const catalog = [buildTitle(), buildTitle({ id: 'mv:500', name: 'Reservoir Dogs' })]

function setWindow(dimensions) {
	Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...dimensions } })
}

beforeEach(() => jest.useFakeTimers())
beforeEach(() => setWindow({}))

test("shows a movie's facts and synopsis", async () => {
	await renderTitleDetail()

	expect(screen.getByRole('heading', { name: 'Heat' })).toBeOnTheScreen()
	expect(screen.getByLabelText('Rated 8.3 out of 10')).toBeOnTheScreen()
	expect(screen.getByText('R')).toBeOnTheScreen()
	expect(screen.getByText('1995 · 2h 50m')).toBeOnTheScreen()
	expect(screen.getByText('Crime · Drama')).toBeOnTheScreen()
	expect(screen.getByText(/A master thief/)).toBeOnTheScreen()
})

test.each([
	{ seasons: 5, expectedFacts: '1995 · 5 seasons' },
	{ seasons: null, expectedFacts: '1995 · TV' }
])('describes a show as "$expectedFacts"', async ({ seasons, expectedFacts }) => {
	await renderTitleDetail({ kind: 'tv', seasons, runtimeMin: null })

	expect(screen.getByText(expectedFacts)).toBeOnTheScreen()
})

test('at 200% text the facts have the full width, below the poster', async () => {
	setWindow({ fontScale: 2 })

	await renderTitleDetail()

	expect(screen.getByText('Crime · Drama')).toBeOnTheScreen()
	expect(within(screen.getByTestId('poster-row')).queryByText('Crime · Drama')).toBeNull()
})

test('marks a hidden gem', async () => {
	await renderTitleDetail({ isHiddenGem: true })

	expect(screen.getByText('Hidden gem')).toBeOnTheScreen()
})

test('hides the sections for which the title has no data', async () => {
	await renderTitleDetail({ trailerUrl: null, streaming: [], cast: [] })

	expect(screen.queryByText(/trailer|Where to stream|Cast and crew/i)).toBeNull()
})

test('lists the crew before the cast, each with a role', async () => {
	await renderTitleDetail({
		cast: [
			{ person: 'Al Pacino', role: 'cast', character: 'Vincent Hanna' },
			{ person: 'Val Kilmer', role: 'cast', character: null },
			{ person: 'Michael Mann', role: 'director', character: null }
		]
	})

	const credits = screen.getAllByTestId('credit')
	expect(credits[0]).toHaveAccessibleName('Michael Mann, Director')
	expect(credits[1]).toHaveAccessibleName('Al Pacino, Vincent Hanna')
	expect(credits[2]).toHaveAccessibleName('Val Kilmer')
})

test.each([
	['Robert De Niro', 'RN'],
	['Robert Downey Jr.', 'RD'],
	['Zendaya', 'Z']
])('abbreviates %s as %s', async (person, initials) => {
	await renderTitleDetail({ cast: [{ person, role: 'cast', character: null }] })

	expect(screen.getByText(initials)).toBeOnTheScreen()
})

test('"More like this" searches with the synopsis and the id of the title', async () => {
	const searchApi = createFakeSearchApi({ catalog })
	jest.spyOn(searchApi, 'searchMeaning')
	const { user } = await renderTitleDetail({}, { searchApi })

	await user.press(screen.getByRole('button', { name: 'More like this' }))

	expect(await screen.findByText('Reservoir Dogs')).toBeOnTheScreen()
	expect(searchApi.searchMeaning.mock.lastCall[0]).toMatchObject({
		seedTitleId: 'mv:949',
		text: catalog[0].synopsis
	})
})

test('a vibe chip searches for its vibe', async () => {
	const { user } = await renderTitleDetail({}, { searchApi: createFakeSearchApi({ catalog }) })

	await user.press(screen.getByRole('button', { name: 'Search for heist' }))

	expect(await screen.findByText('Reservoir Dogs')).toBeOnTheScreen()
})

test('a vibe chip spells its vibe as the Filters sheet does', async () => {
	await renderTitleDetail({ vibes: ['world war ii'] })

	expect(screen.getByText('World War II')).toBeOnTheScreen()
})

test('a double tap on "More like this" opens one list', async () => {
	await renderTitleDetail()
	const button = screen.getByRole('button', { name: 'More like this' })

	await act(async () => {
		fireEvent.press(button)
		fireEvent.press(button)
	})

	expect(screen.getAllByTestId('results-screen', { includeHiddenElements: true })).toHaveLength(1)
})

test('Back leaves the screen', async () => {
	const { user } = await renderTitleDetail()

	await user.press(screen.getByRole('button', { name: 'Back' }))

	expect(screen.queryByTestId('title-detail')).toBeNull()
})

test('the top bar shows the name after scrolling', async () => {
	await renderTitleDetail()
	const topBar = within(screen.getByTestId('title-detail-top-bar'))
	expect(topBar.queryByText('Heat', { includeHiddenElements: true })).toBeNull()

	fireEvent.scroll(screen.getByTestId('title-detail-scroll'), {
		nativeEvent: { contentOffset: { y: 300 } }
	})

	expect(topBar.getByText('Heat', { includeHiddenElements: true })).toBeOnTheScreen()
})

test('the status bar is light over the backdrop and dark over the light top bar', async () => {
	await renderTitleDetail()
	const getStatusBarStyle = () =>
		screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.statusBarStyle
	expect(getStatusBarStyle()).toBe('light')

	fireEvent.scroll(screen.getByTestId('title-detail-scroll'), {
		nativeEvent: { contentOffset: { y: 300 } }
	})

	expect(getStatusBarStyle()).toBe('dark')
})

test.each([
	{ width: 575, sideColumnCount: 0 },
	{ width: 576, sideColumnCount: 1 }
])('has $sideColumnCount side columns at $width points', async ({ width, sideColumnCount }) => {
	setWindow({ width })

	await renderTitleDetail()

	expect(screen.queryAllByTestId('side-column')).toHaveLength(sideColumnCount)
})

test.each([
	{ name: 'Heat', fontScale: 2 },
	{ name: 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb', fontScale: 1 }
])('moves "$name" below the poster at font scale $fontScale', async ({ name, fontScale }) => {
	setWindow({ fontScale })

	await renderTitleDetail({ name })

	expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
	expect(within(screen.getByTestId('poster-row')).queryByRole('heading')).toBeNull()
})
