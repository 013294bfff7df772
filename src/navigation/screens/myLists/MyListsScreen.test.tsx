import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { toggleListEntry } from '@/store/savedTitles/savedTitles.thunks'
import { buildTitle } from '@/test/buildTitle'
import { renderApp } from '@/test/renderApp'

import { buildStoredValues } from '../../../../dev/storage/buildStoredValues'
import { createMemoryStorage } from '../../../../dev/storage/memoryStorage'

const older = { savedAt: '2020-01-08T12:00:00.000Z' }
const newer = { savedAt: '2020-03-08T12:00:00.000Z' }
const heat = buildTitle({ thumbnailUrl: '/posters/heat.webp' })
const alien = buildTitle({ id: 'mv:348', name: 'Alien' })
const storedValues = buildStoredValues([
	{
		title: heat,
		record: {
			favorite: newer,
			watchLater: newer,
			rating: { ...older, stars: 5 },
			note: { ...newer, text: 'The diner\nscene' }
		}
	},
	{ title: alien, record: { favorite: older, watchLater: older, rating: { ...newer, stars: 3 } } }
])

async function renderLists({ storage = createMemoryStorage(storedValues), listTab } = {}) {
	const app = await renderApp({ tab: 'MyLists', adapters: { storage } })
	if (listTab) await app.user.press(screen.getByRole('tab', { name: listTab }))
	return app
}

const listRowNames = () =>
	screen
		.queryAllByTestId('title-row')
		.map(row => (row.props.accessibilityLabel ?? row.props['aria-label']).split(',')[0])

async function performRowAction(name, actionLabel) {
	const row = screen.getByRole('button', { name: new RegExp(`^${name},`) })
	const action = row.props.accessibilityActions.find(({ label }) => label === actionLabel)
	await act(async () => {
		fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } })
	})
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each([
	['Favorites', 'No favorites yet'],
	['Watch Later', 'Nothing to watch later yet'],
	['Rated', 'No ratings yet'],
	['Notes', 'No notes yet']
])('the empty %s tab explains itself', async (listTab, expectedText) => {
	await renderLists({ storage: createMemoryStorage(), listTab })

	expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('an empty tab links to Search', async () => {
	const { user } = await renderLists({ storage: createMemoryStorage() })

	await user.press(screen.getByRole('button', { name: 'Go to Search' }))

	expect(screen.getByRole('radio', { name: /Meaning/ })).toBeOnTheScreen()
})

test('titles are listed newest first', async () => {
	await renderLists()

	expect(listRowNames()).toEqual(['Heat', 'Alien'])
})

test.each([
	['Favorites', 'Title', ['Alien', 'Heat']],
	['Rated', 'Your rating', ['Heat', 'Alien']]
])('%s can be sorted by %s', async (listTab, sortLabel, expectedNames) => {
	const { user } = await renderLists({ listTab })

	await user.press(screen.getByRole('button', { name: 'Sort by: Date added' }))
	await user.press(screen.getByRole('radio', { name: sortLabel }))

	expect(listRowNames()).toEqual(expectedNames)
})

test('the Notes tab shows the text of each note', async () => {
	await renderLists({ listTab: 'Notes' })

	expect(screen.getByText('The diner scene')).toBeOnTheScreen()
})

test('searching narrows the list', async () => {
	const { user } = await renderLists()

	await user.type(screen.getByLabelText('Search this list'), 'ali')

	expect(listRowNames()).toEqual(['Alien'])
})

test('a search without a match differs from an empty list', async () => {
	const { user } = await renderLists()

	await user.type(screen.getByLabelText('Search this list'), 'zz')

	expect(screen.getByText('No match in Favorites')).toBeOnTheScreen()
})

test("a swipe removes only that tab's record", async () => {
	const { user } = await renderLists()
	const [swipeable] = screen.UNSAFE_getAllByType(Swipeable)

	await act(async () => {
		fireEvent(swipeable, 'swipeableWillOpen')
		fireEvent(swipeable, 'swipeableOpen')
	})

	expect(listRowNames()).toEqual(['Alien'])
	await user.press(screen.getByRole('tab', { name: 'Watch Later' }))
	expect(listRowNames()).toEqual(['Heat', 'Alien'])
})

test('a removal names the removed title', async () => {
	await renderLists()

	await performRowAction('Alien', 'Remove')

	expect(screen.getByText('Removed Alien')).toBeOnTheScreen()
})

test('a screen reader can undo a removal from any row', async () => {
	await renderLists()
	await performRowAction('Alien', 'Remove')

	await performRowAction('Heat', 'Undo last removal')

	expect(listRowNames()).toEqual(['Heat', 'Alien'])
})

test('Undo brings a removed title back', async () => {
	const { user } = await renderLists()
	await performRowAction('Alien', 'Remove')

	await user.press(screen.getByRole('button', { name: 'Undo' }))

	expect(listRowNames()).toEqual(['Heat', 'Alien'])
})

test('Undo disappears after five seconds', async () => {
	await renderLists()
	await performRowAction('Alien', 'Remove')

	await act(() => jest.advanceTimersByTimeAsync(5000))

	expect(screen.queryByText('Undo')).not.toBeOnTheScreen()
})

test('a change made on another screen shows on return', async () => {
	const { store, user } = await renderLists()
	await user.press(screen.getByRole('tab', { name: 'Settings' }))
	await act(async () => store.dispatch(toggleListEntry(alien, 'favorite')))

	await user.press(screen.getByRole('tab', { name: 'My Lists' }))

	expect(listRowNames()).toEqual(['Heat'])
})

test('"Pick another" never repeats the current pick', async () => {
	const { user } = await renderLists({ listTab: 'Watch Later' })
	await user.press(screen.getByRole('button', { name: 'Pick for me' }))
	const findPickedName = () =>
		['Heat', 'Alien'].find(name => screen.getAllByText(name).length === 2)
	const firstName = findPickedName()

	await user.press(screen.getByRole('button', { name: 'Pick another' }))

	expect([firstName, findPickedName()].sort()).toEqual(['Alien', 'Heat'])
})

test('a screen reader hears the picked title', async () => {
	const { user } = await renderLists({ listTab: 'Watch Later' })

	await user.press(screen.getByRole('button', { name: 'Pick for me' }))

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
		expect.stringMatching(/^Picked (Heat|Alien)$/)
	)
})

test('the lists request no poster', async () => {
	const { adapters } = await renderLists()

	expect(listRowNames()).toContain('Heat')
	expect(adapters.files.downloadedPaths).toEqual([])
})

test('lists that are still loading are not presented as empty', async () => {
	const storage = createMemoryStorage(storedValues)
	const getMany = keys =>
		keys[0].startsWith('snapshot:') ? new Promise(() => {}) : storage.getMany(keys)

	await renderLists({ storage: { ...storage, getMany } })

	expect(screen.getByLabelText('Loading your lists')).toBeOnTheScreen()
})

test('lists of a newer format are not presented as empty', async () => {
	await renderLists({ storage: createMemoryStorage({ ...storedValues, formatVersion: '2' }) })

	expect(screen.getByText("Your lists can't be shown")).toBeOnTheScreen()
})

test('a failed write does not hide a failed read behind the loading state', async () => {
	const storage = createMemoryStorage(storedValues)
	const getMany = keys =>
		keys[0].startsWith('snapshot:') ? Promise.reject(new Error('I/O error')) : storage.getMany(keys)
	const setMany = () => Promise.reject(new Error('Disk full'))
	const { store } = await renderLists({ storage: { ...storage, getMany, setMany } })

	await act(async () => store.dispatch(toggleListEntry(alien, 'favorite')))

	expect(screen.getByText("Your lists can't be shown")).toBeOnTheScreen()
})

test('Retry shows the lists after a failed read', async () => {
	const storage = createMemoryStorage(storedValues)
	jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database locked'))
	const { user } = await renderLists({ storage })

	await user.press(screen.getByRole('button', { name: 'Retry' }))

	expect(listRowNames()).toEqual(['Heat', 'Alien'])
})
