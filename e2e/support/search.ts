import { expect, type Locator, type Page } from '@playwright/test'

import type { MeaningRequest } from '@/api/searchApi'
import { buildHeistCatalog } from '@/test/buildTitle'

import { createFakeSearchApi } from '../../dev/fakeSearchApi'

export function getQueryField(page: Page): Locator {
	return page.getByRole('searchbox', { name: 'Search query' })
}

/** The mounted rows of the visible list. FlashList recycles rows, so their order is arbitrary. */
export function getResultRows(page: Page): Locator {
	return page.getByTestId('title-row').filter({ visible: true })
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
	await page.getByRole('button', { name, exact: true }).click()
}

export async function selectRadio(page: Page, name: string): Promise<void> {
	await page.getByRole('radio', { name, exact: true }).click()
}

export async function submitQuery(page: Page, text: string): Promise<void> {
	await getQueryField(page).fill(text)
	await getQueryField(page).press('Enter')
}

export async function openFilters(page: Page): Promise<void> {
	await pressButton(page, /^Filters/)
	await expect(page.getByRole('dialog', { name: 'Filters' })).toBeVisible()
}

/** Opens the Filters sheet, runs `editDraft`, applies the draft and waits for the sheet to close. */
export async function applyFilters(page: Page, editDraft: () => Promise<void>): Promise<void> {
	await openFilters(page)
	await editDraft()
	await pressButton(page, 'Apply')
	await expect(page.getByRole('dialog', { name: 'Filters' })).toBeHidden()
}

export async function excludeGenre(page: Page, genre: string): Promise<void> {
	await pressButton(page, genre)
	await pressButton(page, `${genre}, included`)
}

/** Scrolls the results by `distance` pixels. Returns whether the list is then at its end. */
export function scrollResults(page: Page, distance: number): Promise<boolean> {
	return page
		.getByTestId('results-list')
		.filter({ visible: true })
		.evaluate(async (list, offset) => {
			list.scrollTop += offset
			await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))
			return list.scrollTop + list.clientHeight >= list.scrollHeight - 1
		}, distance)
}

/** Scrolls through all pages and returns the accessibility label of each row. */
export async function collectRowLabels(page: Page): Promise<string[]> {
	await getResultRows(page).first().waitFor()
	const labels = new Set<string>()
	let isComplete = false
	while (!isComplete) {
		const isAtEnd = await scrollResults(page, 300)
		isComplete = isAtEnd && !(await page.getByRole('progressbar').isVisible())
		const mountedLabels = await getResultRows(page).evaluateAll(rows =>
			rows.map(row => row.ariaLabel ?? '')
		)
		mountedLabels.forEach(label => labels.add(label))
	}
	return [...labels]
}

/** Answers the app's HTTP requests from a generated catalog of `titleCount` heists. */
export async function routeHeistCatalog(page: Page, titleCount: number): Promise<void> {
	const searchApi = createFakeSearchApi({ catalog: buildHeistCatalog(titleCount) })
	await page.route('**/search/meaning', async route => {
		const request: MeaningRequest = route.request().postDataJSON()
		await route.fulfill({ json: await searchApi.searchMeaning(request) })
	})
}
