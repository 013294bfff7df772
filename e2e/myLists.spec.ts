import { readFile } from 'node:fs/promises'

import { fakeCatalog } from '../dev/fakeCatalog'
import { buildStoredValues } from '../dev/storage/buildStoredValues'
import { expect, test } from './support/fixtures'
import {
	deleteAllData,
	dragRow,
	getRow,
	openList,
	openTab,
	pickImportFile,
	readStorage,
	seedStorage,
	swipeRow,
	toggleSwitch
} from './support/lists'
import { pressButton, selectRadio } from './support/search'

const storedValues = buildStoredValues(
	fakeCatalog.map((title, index) => {
		const savedAt = new Date(Date.UTC(2026, 0, 30 - index)).toISOString()
		const note = { savedAt, text: `👩‍👩‍👧 "${title.name}"\n\nSecond paragraph` }
		return { title, record: { favorite: { savedAt }, rating: { savedAt, stars: 4 }, note } }
	})
)

test.beforeEach(async ({ page, openApp }) => {
	await seedStorage(page, storedValues)
	await openApp({ network: 'offline' })
})

test('a swipe removes a row, and Undo restores its record', async ({ page }) => {
	await openList(page, 'Favorites')
	const initialBox = await getRow(page, 'Heat').boundingBox()

	await swipeRow(page, getRow(page, 'Heat'))
	await expect(getRow(page, 'Heat')).toBeHidden()
	await pressButton(page, 'Undo')

	await expect.poll(() => getRow(page, 'Heat').boundingBox()).toEqual(initialBox)
	expect(JSON.parse((await readStorage(page))['record:mv:949']!)).toEqual(
		JSON.parse(storedValues['record:mv:949']!)
	)
})

test('a swipe leaves the other rows closed', async ({ page }) => {
	await openList(page, 'Favorites')

	await swipeRow(page, getRow(page, 'Heat'))
	await expect(page.getByText('Removed Heat')).toBeVisible()

	const getOffsets = () =>
		page
			.getByTestId('title-row')
			.evaluateAll(rows => rows.map(row => row.getBoundingClientRect().x))
	await expect.poll(async () => new Set(await getOffsets())).toEqual(new Set([0]))
})

test('searching a scrolled list shows its first match', async ({ page }) => {
	await openList(page, 'Favorites')
	await getRow(page, 'Heat').hover()
	await page.mouse.wheel(0, 1500)
	await expect(getRow(page, 'Heat')).not.toBeInViewport()

	await page.getByRole('searchbox').fill('e')

	await expect(getRow(page, 'Heat')).toBeInViewport()
})

test('a short drag removes nothing', async ({ page }) => {
	await openList(page, 'Favorites')

	await dragRow(page, getRow(page, 'Heat'), 50)
	await page.mouse.up()

	await expect.poll(async () => (await getRow(page, 'Heat').boundingBox())?.x).toBe(0)
	expect(await readStorage(page)).toEqual(storedValues)
})

test('a row opens on a tap that follows a short drag', async ({ page }) => {
	await openList(page, 'Favorites')
	await dragRow(page, getRow(page, 'Heat'), 50)
	await page.mouse.up()

	await getRow(page, 'Heat').click()

	await expect(page.getByTestId('title-detail')).toBeVisible()
})

test.describe('with large text', () => {
	test.use({ fontScale: 2 })

	test('"Pick for me" does not move the tabs', async ({ page }) => {
		const tab = page.getByRole('tab', { name: 'Watch Later' })
		await openList(page, 'Favorites')
		await getRow(page, 'Heat').click()
		await toggleSwitch(page, 'Watch Later')
		await pressButton(page, 'Back')
		const initialBox = await tab.boundingBox()

		await tab.click()
		await page.getByRole('button', { name: 'Pick for me' }).waitFor()

		expect(await tab.boundingBox()).toEqual(initialBox)
	})
})

test('export, delete all and import restore every record offline', async ({ page }) => {
	const parseValues = (values: Record<string, string>) =>
		Object.fromEntries(Object.entries(values).map(([key, text]) => [key, JSON.parse(text)]))
	await openTab(page, 'Settings')
	const download = page.waitForEvent('download')
	await pressButton(page, 'Export lists')
	const exportFile = await readFile(await (await download).path())
	await deleteAllData(page)

	await pickImportFile(page, exportFile)
	await pressButton(page, 'Import')

	await expect(page.getByText('Lists imported')).toBeVisible()
	expect(parseValues(await readStorage(page))).toEqual(parseValues(storedValues))
})

test('the chosen theme applies after a restart', async ({ page, openApp }) => {
	await openTab(page, 'Settings')
	await pressButton(page, 'Theme: System')
	await selectRadio(page, 'Dark')

	await openApp()
	await openTab(page, 'Settings')

	await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
		'color',
		'rgb(255, 255, 255)'
	)
})
