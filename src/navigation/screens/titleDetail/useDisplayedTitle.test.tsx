import { screen } from '@testing-library/react-native'
import { buildTitle } from '@/test/buildTitle'
import { renderApp } from '@/test/renderApp'
import { renderTitleDetail } from '@/test/renderTitleDetail'
import { createFakeSearchApi } from '../../../../dev/fakeSearchApi'
import { createFakeNetwork } from '../../../../dev/network/fakeNetwork'

const savedTitle = buildTitle({ synopsis: 'The saved synopsis.' })
const currentTitle = buildTitle({ synopsis: 'The current synopsis.' })

function createSearchApi(catalog = [currentTitle]) {
	const searchApi = createFakeSearchApi({ catalog })
	jest.spyOn(searchApi, 'getTitle')
	return searchApi
}

/** Saves `savedTitle` as a favorite, restarts the app and opens the title from My Lists. */
async function openFromLists(adapters) {
	const firstLaunch = await renderTitleDetail(savedTitle)
	await firstLaunch.user.press(screen.getByRole('switch', { name: 'Favorite' }))
	screen.unmount()
	const { user } = await renderApp({
		adapters: { ...adapters, storage: firstLaunch.adapters.storage },
		tab: 'MyLists'
	})
	await user.press(await screen.findByTestId('title-row'))
	return user
}

beforeEach(() => jest.useFakeTimers())

test('makes no request when opened from search results', async () => {
	const searchApi = createSearchApi()

	await renderTitleDetail(savedTitle, { searchApi })

	expect(searchApi.getTitle).not.toHaveBeenCalled()
})

test('refreshes the snapshot when opened from My Lists', async () => {
	await openFromLists({ searchApi: createSearchApi() })

	expect(await screen.findByText(currentTitle.synopsis)).toBeOnTheScreen()
})

test('keeps the snapshot of a title that left the catalog', async () => {
	const searchApi = createSearchApi([])

	await openFromLists({ searchApi })

	expect(searchApi.getTitle).toHaveBeenCalledTimes(1)
	expect(screen.getByText(savedTitle.synopsis)).toBeOnTheScreen()
})

test('shows the snapshot without a request while offline', async () => {
	const searchApi = createSearchApi()

	await openFromLists({ searchApi, network: createFakeNetwork(false) })

	expect(screen.getByText(savedTitle.synopsis)).toBeOnTheScreen()
	expect(searchApi.getTitle).not.toHaveBeenCalled()
})

test('keeps the refreshed record on screen after the title is unsaved', async () => {
	const user = await openFromLists({ searchApi: createSearchApi() })
	await screen.findByText(currentTitle.synopsis)

	await user.press(screen.getByRole('switch', { name: 'Favorite' }))

	expect(screen.getByText(currentTitle.synopsis)).toBeOnTheScreen()
})
