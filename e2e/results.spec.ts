import { expect, test } from './support/fixtures'
import { getRow } from './support/lists'
import {
	applyFilters,
	collectRowLabels,
	getQueryField,
	getResultRows,
	openFilters,
	pressButton,
	routeHeistCatalog,
	scrollResults,
	selectRadio,
	submitQuery
} from './support/search'

const MAX_MOUNTED_ROW_COUNT = 30

test('scrolling through 1,000 results keeps the mounted rows bounded', async ({
	page,
	openApp
}) => {
	test.slow()
	await routeHeistCatalog(page, 1000)
	await openApp({ api: 'server' })
	await applyFilters(page, () => selectRadio(page, 'All'))
	await submitQuery(page, 'heist')
	await getResultRows(page).first().waitFor()

	const mountedRowCounts: number[] = []
	while (!(await getRow(page, 'Heist 1000').isVisible())) {
		await scrollResults(page, 2000)
		mountedRowCounts.push(await page.getByTestId('title-row').count())
	}

	expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT)
})

test('returning from a title keeps the scroll offset', async ({ page, openApp }) => {
	await routeHeistCatalog(page, 20)
	await openApp({ api: 'server' })
	await submitQuery(page, 'heist')
	await getResultRows(page).first().waitFor()
	await scrollResults(page, 1200)
	await expect(getRow(page, 'Heist 12')).toBeInViewport()

	await getRow(page, 'Heist 12').click()
	await pressButton(page, 'Back')

	await expect(getRow(page, 'Heist 12')).toBeInViewport()
})

test('Back retraces Search, Results, a title and its similar titles', async ({ page, openApp }) => {
	await openApp()
	await selectRadio(page, 'Exact')
	await submitQuery(page, 'the godfather')
	await getRow(page, 'The Godfather').click()
	await pressButton(page, 'More like this')
	await getResultRows(page).first().click()

	await pressButton(page, 'Back')
	await expect(page.getByRole('heading', { name: 'More like The Godfather' })).toBeVisible()
	await pressButton(page, 'Back')
	await expect(page.getByRole('heading', { name: 'The Godfather', exact: true })).toBeVisible()
	await pressButton(page, 'Back')
	await expect(getQueryField(page)).toHaveValue('the godfather')
	await pressButton(page, 'Back')
	await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible()
})

test('dragging the Filters sheet down closes it', async ({ page, openApp }) => {
	await openApp()
	await openFilters(page)

	await page.getByRole('heading', { name: 'Filters' }).hover()
	await page.mouse.down()
	await page.mouse.move(60, 500, { steps: 10 })
	await page.mouse.up()

	await expect(page.getByRole('dialog', { name: 'Filters' })).toBeHidden()
})

test('the Filters sheet applies its draft with reduced motion', async ({ page, openApp }) => {
	await page.emulateMedia({ reducedMotion: 'reduce' })
	await openApp()

	await applyFilters(page, () => selectRadio(page, 'TV'))

	await expect(page.getByRole('button', { name: 'Remove TV only' })).toBeVisible()
})

test('Exact mode pages through filtered names up to the depth', async ({ page, openApp }) => {
	await openApp()
	await selectRadio(page, 'Exact')
	await applyFilters(page, async () => {
		await selectRadio(page, 'Movies')
		await selectRadio(page, 'Top 25')
	})

	await submitQuery(page, 'man')

	const labels = await collectRowLabels(page)
	expect(labels.filter(label => label.includes(', Movie'))).toHaveLength(25)
})
