import type { Page } from '@playwright/test'
import type { MeaningResponse } from '@/api/searchApi'
import type { Title } from '@/api/title'
import { expect, test } from './support/fixtures'
import { getQueryField, getResultRows, pressButton, submitQuery } from './support/search'
import { completeTitle, openTitleDetail, routePosterImage } from './support/titleDetail'

/** Searches the real server and opens the first result, which it returns. */
async function openFirstResult(page: Page, query: string): Promise<Title> {
	const responsePromise = page.waitForResponse('**/search/meaning')
	await submitQuery(page, query)
	const { results } = (await (await responsePromise).json()) as MeaningResponse
	const { title } = results[0]!
	await getResultRows(page).filter({ hasText: title.synopsis }).click()
	return title
}

test.beforeEach(({ openApp }) => openApp())

test('a search leads to a result and its details', async ({ page }) => {
	const title = await openFirstResult(page, 'heist gone wrong')

	const detail = page.getByTestId('title-detail')
	await expect(detail.getByRole('heading', { name: title.name, exact: true })).toBeVisible()
	await expect(detail.getByText(title.synopsis)).toBeVisible()
	await expect(detail.getByRole('button', { name: 'Search for heist' })).toBeVisible()
	await expect(detail.getByTestId('credit')).toHaveCount(title.cast.length)
})

test('Back returns to the results', async ({ page }) => {
	await openFirstResult(page, 'heist gone wrong')

	await page.getByTestId('title-detail').getByRole('button', { name: 'Back' }).click()

	await expect(page.getByTestId('title-detail')).toBeHidden()
	await expect(getQueryField(page)).toHaveValue('heist gone wrong')
})

test('"More like this" lists other titles', async ({ page }) => {
	const title = await openFirstResult(page, 'heist gone wrong')

	await pressButton(page, 'More like this')

	const rows = getResultRows(page)
	await expect(rows.first()).toBeVisible()
	await expect(rows.filter({ hasText: title.synopsis })).toHaveCount(0)
})

test('the trailer confirmation is remembered after a restart', async ({ page, openApp }) => {
	await openTitleDetail(page, completeTitle)
	await pressButton(page, 'Play trailer')
	await pressButton(page, 'Play')
	await expect(page.getByTestId('trailer-player')).toBeVisible()

	await openApp()
	await openTitleDetail(page, completeTitle)
	await pressButton(page, 'Play trailer')

	await expect(page.getByTestId('trailer-player')).toBeVisible()
})

test('a stream link opens outside the app after a confirmation', async ({ page, context }) => {
	const url = new URL('/health', page.url()).href
	await openTitleDetail(page, {
		...completeTitle,
		streaming: [{ label: 'Shop', kind: 'store', url }]
	})
	await page.getByRole('link', { name: 'Shop' }).click()

	const newPagePromise = context.waitForEvent('page')
	await pressButton(page, 'Open')

	await expect(await newPagePromise).toHaveURL(url)
})

test('going offline makes the trailer and the stream links unavailable', async ({
	page,
	context
}) => {
	await openTitleDetail(page, completeTitle)

	await context.setOffline(true)

	await expect(page.getByText('Trailer unavailable offline')).toBeVisible()
	await expect(page.getByText('Unavailable offline', { exact: true })).toHaveCount(2)
	await expect(page.getByRole('link')).toHaveCount(0)
})

test('a real poster fades in over the generated art', async ({ page }) => {
	await routePosterImage(page)

	await openTitleDetail(page, { ...completeTitle, thumbnailUrl: '/posters/heat.png' })

	const image = page.getByTestId('title-detail').getByTestId('poster-image').last()
	await expect(image).toHaveCSS('opacity', '1')
})

test('the trailer keeps playing when the layout changes to two columns', async ({ page }) => {
	await openTitleDetail(page, completeTitle)
	await pressButton(page, 'Play trailer')
	await pressButton(page, 'Play')

	await page.setViewportSize({ width: 844, height: 390 })

	await expect(page.getByTestId('side-column')).toBeVisible()
	await expect(page.getByTestId('trailer-player')).toBeVisible()
})
