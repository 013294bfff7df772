import type { Page } from '@playwright/test'

import { buildStoredValues } from '../dev/storage/buildStoredValues'
import { expect, test } from './support/fixtures'
import {
	deleteAllData,
	getRow,
	openList,
	openTab,
	readStorage,
	searchByName,
	seedStorage,
	toggleSwitch,
	writeNote
} from './support/lists'
import { pressButton, selectRadio } from './support/search'
import { completeTitle, routePosterImage } from './support/titleDetail'

const TITLE_NAME = 'The Godfather'

/** Longer than any debounce or retry delay in the app, so a deferred request would be recorded. */
const REQUEST_OBSERVATION_MS = 2500

/** Records the path of every request that the browser sends over the network from now on. */
function recordRequests(page: Page): string[] {
	const paths: string[] = []
	page.context().on('request', request => {
		if (request.url().startsWith('http')) paths.push(new URL(request.url()).pathname)
	})
	page.on('websocket', socket => paths.push(socket.url()))
	return paths
}

async function openDetail(page: Page): Promise<void> {
	await searchByName(page, TITLE_NAME)
	await getRow(page, TITLE_NAME).click()
}

test('Watch Later persists across a restart', async ({ page, openApp }) => {
	await openApp()
	await openDetail(page)
	await toggleSwitch(page, 'Watch Later')

	await openApp()
	await openList(page, 'Watch Later')

	await expect(getRow(page, TITLE_NAME)).toBeVisible()
})

test('a rating, a note and the details show offline', async ({ page, openApp }) => {
	await openApp()
	await openDetail(page)
	await toggleSwitch(page, 'Favorite')
	await selectRadio(page, '4 stars')
	await writeNote(page, 'Leave the gun 🔫\nTake the cannoli')

	await openApp({ network: 'offline' })
	await openList(page, 'Favorites')
	await getRow(page, TITLE_NAME).click()

	const detail = page.getByTestId('title-detail')
	await expect(detail.getByRole('radio', { name: '4 stars' })).toBeChecked()
	await expect(detail.getByText('Leave the gun 🔫 Take the cannoli')).toBeVisible()
	await expect(detail.getByText('Marlon Brando')).toBeVisible()
	await expect(detail.getByText('Unavailable offline', { exact: true }).first()).toBeVisible()
	await expect(detail.getByText('Trailer unavailable offline')).toBeVisible()
})

test('"Delete all my data" empties every tab', async ({ page, openApp }) => {
	await openApp()
	await openDetail(page)
	await toggleSwitch(page, 'Favorite')
	await toggleSwitch(page, 'Watch Later')
	await selectRadio(page, '5 stars')
	await writeNote(page, 'An offer')
	await page.getByTestId('title-detail').getByRole('button', { name: 'Back' }).click()

	await deleteAllData(page)

	for (const [name, emptyText] of Object.entries({
		Favorites: 'No favorites yet',
		'Watch Later': 'Nothing to watch later yet',
		Rated: 'No ratings yet',
		Notes: 'No notes yet'
	})) {
		await openList(page, name)
		await expect(page.getByText(emptyText)).toBeInViewport()
	}
	await openTab(page, 'Search')
	await expect(page.getByRole('searchbox')).toHaveValue('')
	expect(await readStorage(page)).toEqual({})
})

test('saving, rating and annotating make no request', async ({ page, openApp }) => {
	await openApp()
	const requests = recordRequests(page)
	await searchByName(page, TITLE_NAME)
	await page.waitForTimeout(REQUEST_OBSERVATION_MS)
	expect(requests.splice(0), 'the recording includes the search').toContain('/search/exact')

	await getRow(page, TITLE_NAME).click({ delay: 900 })
	await getRow(page, TITLE_NAME).click()
	await toggleSwitch(page, 'Favorite')
	await selectRadio(page, '4 stars')
	await writeNote(page, 'Private')
	await page.waitForTimeout(REQUEST_OBSERVATION_MS)

	expect(requests).toEqual([])
	const records = Object.entries(await readStorage(page)).filter(([key]) => /^record:/.test(key))
	expect(records.map(([, text]) => Object.keys(JSON.parse(text)))).toEqual([
		['watchLater', 'favorite', 'rating', 'note']
	])
})

test.describe('a saved title that has a poster and has left the catalog', () => {
	const title = {
		...completeTitle,
		id: 'mv:removed',
		thumbnailUrl: '/posters/small.png',
		posterUrl: '/posters/large.png'
	}
	const getPosterImage = (page: Page) => getRow(page, 'Heat').locator('img[src^="blob:"]')

	test.beforeEach(async ({ page, openApp }) => {
		const record = { favorite: { savedAt: new Date().toISOString() } }
		await seedStorage(page, buildStoredValues([{ title, record }]))
		await routePosterImage(page)
		await openApp()
	})

	test('is listed without any request', async ({ page }) => {
		await page.waitForLoadState('networkidle')
		const requests = recordRequests(page)

		await openList(page, 'Favorites')
		await expect(getRow(page, 'Heat')).toBeVisible()
		await page.waitForTimeout(REQUEST_OBSERVATION_MS)

		expect(requests).toEqual([])
	})

	test('still opens', async ({ page }) => {
		await openList(page, 'Favorites')
		const response = page.waitForResponse('**/titles/*')

		await getRow(page, 'Heat').click()

		expect((await response).status()).toBe(404)
		await expect(page.getByText(title.synopsis)).toBeVisible()
	})

	test.describe('once opened', () => {
		test.beforeEach(async ({ page }) => {
			await openList(page, 'Favorites')
			await getRow(page, 'Heat').click()
			await pressButton(page, 'Back')
			await expect(getPosterImage(page)).toBeAttached()
		})

		test('keeps its poster after a restart offline', async ({ page, openApp }) => {
			await openApp({ network: 'offline' })
			await openList(page, 'Favorites')

			await expect(getPosterImage(page)).toHaveJSProperty('naturalWidth', 200)
		})

		test('leaves no poster file after "Delete all my data"', async ({ page }) => {
			await deleteAllData(page)

			const isEmpty = await page.evaluate(
				async () => (await (await navigator.storage.getDirectory()).keys().next()).done
			)
			expect(isEmpty).toBe(true)
		})
	})
})
