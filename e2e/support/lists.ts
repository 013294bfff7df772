import { expect, type Locator, type Page } from '@playwright/test'

import { getResultRows, pressButton, selectRadio, submitQuery } from './search'

export async function openTab(page: Page, name: string): Promise<void> {
	await page.getByRole('tab', { name, exact: true }).click()
}

export async function openList(page: Page, name: string): Promise<void> {
	await openTab(page, 'My Lists')
	await openTab(page, name)
}

/** Rows of inactive top tabs stay mounted, but are hidden from the accessibility tree. */
export function getRow(page: Page, titleName: string): Locator {
	return page.getByRole('button', { name: new RegExp(`^${titleName}, (Movie|TV)`) })
}

export async function searchByName(page: Page, titleName: string): Promise<void> {
	await selectRadio(page, 'Exact')
	await submitQuery(page, titleName)
	await expect(getResultRows(page).first()).toBeVisible()
}

export async function toggleSwitch(page: Page, name: string): Promise<void> {
	await page.getByRole('switch', { name }).click()
}

export function getNoteField(page: Page): Locator {
	return page.getByRole('textbox', { name: 'Note' })
}

/** Starts and ends on Title Detail. */
export async function writeNote(page: Page, text: string): Promise<void> {
	await pressButton(page, 'Note')
	await getNoteField(page).fill(text)
	await pressButton(page, 'Save')
	await expect(getNoteField(page)).toBeHidden()
}

/** Drags `row` to the left by `distance` pixels and keeps the pointer down. */
export async function dragRow(page: Page, row: Locator, distance: number): Promise<void> {
	await row.hover()
	const { x, y, width, height } = (await row.boundingBox())!
	await page.mouse.move(x + width - 20, y + height / 2)
	await page.mouse.down()
	await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 })
}

export async function swipeRow(page: Page, row: Locator): Promise<void> {
	await dragRow(page, row, 220)
	await page.mouse.up()
}

export async function deleteAllData(page: Page): Promise<void> {
	await openTab(page, 'Settings')
	await pressButton(page, 'Delete all my data')
	await page.getByLabel('Type DELETE to confirm').fill('DELETE')
	await pressButton(page, 'Delete everything')
	await expect(page.getByText('All your data has been deleted')).toBeVisible()
}

export async function pickImportFile(page: Page, contents: string | Buffer): Promise<void> {
	const chooser = page.waitForEvent('filechooser')
	await pressButton(page, 'Import lists')
	const file = { name: 'lists.json', mimeType: 'application/json', buffer: Buffer.from(contents) }
	await (await chooser).setFiles(file)
}

/** Writes `values` to the device's storage, for the next `openApp` to read. */
export async function seedStorage(page: Page, values: Record<string, string>): Promise<void> {
	await page.route('**/seed', route => route.fulfill({ contentType: 'text/html', body: '' }))
	await page.goto('/seed')
	await page.evaluate(entries => void Object.assign(localStorage, entries), values)
}

export function readStorage(page: Page): Promise<Record<string, string>> {
	return page.evaluate(() => Object.fromEntries(Object.entries(localStorage)))
}

/** Makes every write fail until the next `openApp`. */
export async function fillStorage(page: Page): Promise<void> {
	await page.evaluate(() => {
		Storage.prototype.setItem = () => {
			throw new DOMException('Storage is full', 'QuotaExceededError')
		}
	})
}
