import path from 'node:path'
import type { Page } from '@playwright/test'
import sharp from 'sharp'

import { ROOT_DIRECTORY } from '../../scripts/lib/environment'
import { test, TRANSITION_SETTLE_MS } from '../support/fixtures'
import { getRow, openList, searchByName, toggleSwitch } from '../support/lists'
import { getResultRows, pressButton, submitQuery } from '../support/search'

const WATCH_LATER_NAMES = ['Knives Out', 'Spirited Away', 'Severance', 'Arrival', 'Paddington 2']

/** A palette makes the file about a third of the size of a true-color one. */
async function saveImage(page: Page, name: string): Promise<void> {
	await page.waitForTimeout(TRANSITION_SETTLE_MS)
	await sharp(await page.screenshot())
		.png({ palette: true })
		.toFile(path.join(ROOT_DIRECTORY, 'docs/images', `${name}.png`))
}

test.beforeEach(({ openApp }) => openApp({ api: 'server' }))

test('Search and Results', async ({ page }) => {
	await saveImage(page, 'search')

	await pressButton(page, 'heist gone wrong')
	await getResultRows(page).first().waitFor()
	await saveImage(page, 'results')
})

test('Title Detail', async ({ page }) => {
	await searchByName(page, 'Heat')
	await getRow(page, 'Heat').click()
	await toggleSwitch(page, 'Watch Later')
	await page.getByLabel(/4 stars/).click()
	await saveImage(page, 'detail')
})

test('Quick Picks', async ({ page }) => {
	await pressButton(page, 'Cozy')
	await page.getByRole('tab', { name: 'Moods' }).click()
	await saveImage(page, 'quick-picks')
})

test('My Lists', async ({ page }) => {
	await searchByName(page, 'Heat')
	for (const name of WATCH_LATER_NAMES) {
		await submitQuery(page, name)
		await getRow(page, name).first().click({ delay: 800 })
	}
	await page.getByText(/to Watch Later/).waitFor({ state: 'hidden' })
	await openList(page, 'Watch Later')
	await saveImage(page, 'my-lists')
})
