import type { Page } from '@playwright/test'

import type { MeaningResponse } from '@/api/searchApi'
import type { Title } from '@/api/title'

import { expect, test } from './support/fixtures'
import {
	applyFilters,
	collectRowLabels,
	excludeGenre,
	getQueryField,
	getResultRows,
	openFilters,
	pressButton,
	selectRadio,
	submitQuery
} from './support/search'

/** Returns an array that receives the titles of each page that the server sends. */
async function recordPages(page: Page): Promise<Title[][]> {
	const pages: Title[][] = []
	await page.route('**/search/meaning', async route => {
		const response = await route.fetch()
		const { results }: MeaningResponse = await response.json()
		pages.push(results.map(result => result.title))
		await route.fulfill({ response })
	})
	return pages
}

test.beforeEach(({ openApp }) => openApp())

test('a misspelled exact search has The Godfather in the top 3', async ({ page }) => {
	await selectRadio(page, 'Exact')

	await submitQuery(page, 'godfater')

	const row = page.getByRole('button', { name: /^The Godfather, Movie/ })
	await expect(row).toBeVisible()
	const rowTop = (await row.boundingBox())!.y
	const rowTops = await getResultRows(page).evaluateAll(rows =>
		rows.map(element => element.getBoundingClientRect().y)
	)
	expect(rowTops.filter(top => top < rowTop - 1).length).toBeLessThan(3)
})

test('"heist gone wrong" finds at least 5 titles, all about a heist or robbery', async ({
	page
}) => {
	const pages = await recordPages(page)

	await submitQuery(page, 'heist gone wrong')

	const labels = await collectRowLabels(page)
	const unrelatedTitles = pages
		.flat()
		.filter(title => !title.vibes.includes('heist') && !/\brob(s|b\w+)?\b/i.test(title.synopsis))
	expect(labels.length).toBeGreaterThanOrEqual(5)
	expect(labels).toHaveLength(pages.flat().length)
	expect(unrelatedTitles.map(title => title.name)).toEqual([])
})

test('excluding Horror leaves no horror title in the results', async ({ page }) => {
	const pages = await recordPages(page)
	await applyFilters(page, () => excludeGenre(page, 'Horror'))

	await submitQuery(page, 'scary night')

	expect(await collectRowLabels(page)).toHaveLength(pages.flat().length)
	expect(pages.flat().filter(title => title.genres.includes('Horror'))).toEqual([])
})

test('the depth Top 10 shows at most 10 results and loads no further page', async ({ page }) => {
	const pages = await recordPages(page)
	await applyFilters(page, () => selectRadio(page, 'Top 10'))

	await submitQuery(page, 'funny')

	expect(await collectRowLabels(page)).toHaveLength(10)
	expect(pages).toHaveLength(1)
})

test('the type TV shows the TV badge on every card', async ({ page }) => {
	await applyFilters(page, () => selectRadio(page, 'TV'))

	await submitQuery(page, 'detective')

	const labels = await collectRowLabels(page)
	const rowsWithoutBadge = getResultRows(page).filter({
		hasNot: page.getByText('TV', { exact: true })
	})
	expect(labels.filter(label => !label.includes(', TV'))).toEqual([])
	await expect(rowsWithoutBadge).toHaveCount(0)
})

test('Quick Picks shows results and leaves the query field empty', async ({ page }) => {
	await pressButton(page, /^Quick Picks/)
	await page.getByRole('checkbox', { name: 'Cozy' }).click()
	await page.getByRole('checkbox', { name: 'Comedy', exact: true }).click()
	await pressButton(page, 'Show results')

	await expect(getResultRows(page).first()).toBeVisible()
	await expect(getQueryField(page)).toHaveValue('')
})

test('a reversed year range disables Apply and shows a message', async ({ page }) => {
	await openFilters(page)

	await page.getByLabel('From year').fill('2020')
	await page.getByLabel('To year').fill('2010')

	await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled()
	await expect(page.getByText("The start year can't be after the end year")).toBeInViewport({
		ratio: 1
	})
})

test('a server that refuses connections gives the error state, and Retry recovers', async ({
	page
}) => {
	await page.route('**/search/meaning', route => route.abort('connectionrefused'), { times: 1 })

	await submitQuery(page, 'heist gone wrong')

	await expect(page.getByText('Search is unavailable, try again')).toBeVisible()
	await pressButton(page, 'Retry')
	await expect(getResultRows(page).first()).toBeVisible()
})

test('a server that never answers gives the error state within 8 seconds', async ({ page }) => {
	await page.route('**/search/meaning', () => {})
	await page.clock.install()
	await getQueryField(page).fill('heist gone wrong')
	await page.clock.pauseAt(Date.now() + 60_000)

	await Promise.all([page.waitForRequest('**/search/meaning'), getQueryField(page).press('Enter')])
	await page.clock.fastForward(7900)
	await page.clock.runFor(100)

	await expect(page.getByText('Search is unavailable, try again')).toBeVisible()
	await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
})
