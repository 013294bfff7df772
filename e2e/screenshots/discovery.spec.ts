import { expect, test } from '../support/fixtures'
import {
	applyFilters,
	excludeGenre,
	getQueryField,
	getResultRows,
	openFilters,
	pressButton,
	routeHeistCatalog,
	scrollResults,
	selectRadio,
	submitQuery
} from '../support/search'

test('Search', async ({ page, context, openApp, captureScreen }) => {
	await openApp()
	await captureScreen('search-first-launch')

	await submitQuery(page, 'a')
	await captureScreen('search-too-short')

	await selectRadio(page, 'Exact')
	await getQueryField(page).fill('godfater')
	await page
		.getByRole('button', { name: /The Godfather/ })
		.first()
		.waitFor()
	await captureScreen('search-suggestions')

	await selectRadio(page, 'Meaning')
	for (const text of [
		'90s slow-burn romance',
		'lonely robot cleans up earth',
		'heist gone wrong'
	]) {
		await submitQuery(page, text)
		await pressButton(page, 'Back')
	}
	await pressButton(page, 'Cozy')
	await page.getByRole('checkbox', { name: 'Comedy' }).click()
	await pressButton(page, 'Show results')
	await page.getByTestId('results-screen').getByRole('button', { name: 'Back' }).click()
	await applyFilters(page, () => excludeGenre(page, 'Horror'))
	await captureScreen('search-history')

	await context.setOffline(true)
	await page.getByText("You're offline").waitFor()
	await captureScreen('search-offline')
})

test('Quick Picks', async ({ page, openApp, captureScreen }) => {
	await openApp()
	await pressButton(page, /^Quick Picks/)
	await captureScreen('quick-picks-moods')

	await page.getByRole('checkbox', { name: 'Cozy' }).click()
	await page.getByRole('checkbox', { name: 'Comedy', exact: true }).click()
	await captureScreen('quick-picks-genres')

	await pressButton(page, 'Vibes')
	await page.getByRole('checkbox', { name: 'Whodunit' }).click()
	await captureScreen('quick-picks-vibes')

	await pressButton(page, 'Show results')
	await getResultRows(page).first().waitFor()
	await captureScreen('results-quick-picks')

	for (const label of ['Cozy', 'Comedy', 'Whodunit']) await pressButton(page, `Remove ${label}`)
	await captureScreen('results-no-query')
})

test('Filters', async ({ page, openApp, captureScreen }) => {
	await openApp()
	await openFilters(page)
	await page.getByRole('checkbox', { name: 'Heist' }).click()
	await pressButton(page, 'Crime')
	await excludeGenre(page, 'Horror')
	await page.getByRole('radio', { name: 'Movies' }).scrollIntoViewIfNeeded()
	await captureScreen('filters')

	await page.getByRole('searchbox', { name: 'Search vibes' }).fill('love')
	await page.getByLabel('From year').fill('2020')
	await page.getByLabel('To year').fill('2010')
	await page.getByRole('checkbox', { name: 'PG-13' }).click()
	await captureScreen('filters-invalid-years')

	await page.getByLabel('To year').fill('')
	await page.getByRole('checkbox', { name: 'Hidden gems' }).click()
	await page.getByRole('checkbox', { name: "Hide titles I've rated" }).scrollIntoViewIfNeeded()
	await captureScreen('filters-end')
})

test('Results', async ({ page, openApp, captureScreen }) => {
	await openApp()
	await applyFilters(page, () => excludeGenre(page, 'Horror'))
	await submitQuery(page, 'heist gone wrong')
	await getResultRows(page).first().click()
	await page.getByLabel('Favorite', { exact: true }).click()
	await pressButton(page, 'Back')
	await getResultRows(page).nth(1).click({ delay: 800 })
	await captureScreen('results-toast')
	await expect(page.getByText(/to Watch Later/)).toBeHidden()
	await captureScreen('results')

	await pressButton(page, 'Sort by relevance')
	await captureScreen('results-sort-menu')
	await pressButton(page, 'Cancel')
	await expect(page.getByRole('heading', { name: 'Sort by' })).toBeHidden()

	await submitQuery(page, '90s romance')
	await page.getByRole('button', { name: 'Remove 1990s' }).waitFor()
	await captureScreen('results-inferred-filters')

	await submitQuery(page, 'the godfater')
	await page.getByText('Looking for The Godfather?').waitFor()
	await captureScreen('results-title-match')

	await submitQuery(page, 'qzxv wkjj')
	await page.getByText('No matches').waitFor()
	await captureScreen('results-no-match')

	await pressButton(page, 'Switch to Exact mode')
	await submitQuery(page, 'godfather')
	await getResultRows(page).first().waitFor()
	await captureScreen('results-exact')

	await getResultRows(page).first().click()
	await pressButton(page, 'More like this')
	await page.getByRole('heading', { name: /^More like/ }).waitFor()
	await getResultRows(page).first().waitFor()
	await captureScreen('results-similar')
})

test('Results without a match for the picks or the inferred filters', async ({
	page,
	openApp,
	captureScreen
}) => {
	await openApp()
	await pressButton(page, 'Cozy')
	for (const name of ['Documentary', 'Western']) await page.getByRole('checkbox', { name }).click()
	await pressButton(page, 'Show results')
	await page.getByText('No matches').waitFor()
	await captureScreen('results-no-match-picks')

	await submitQuery(page, 'qzxv wkjj, not horror')
	await page.getByText('Search more widely').waitFor()
	await captureScreen('results-no-match-inferred')
})

test('Results while loading', async ({ page, openApp, captureScreen }) => {
	await openApp({ failure: 'timeout' })
	await submitQuery(page, 'heist gone wrong')
	await captureScreen('results-loading')
})

test('Results after a failure', async ({ page, context, openApp, captureScreen }) => {
	await openApp({ failure: '500' })
	await submitQuery(page, 'heist gone wrong')
	await page.getByText('Search is unavailable, try again').waitFor()
	await captureScreen('results-unavailable')

	await context.setOffline(true)
	await page.getByText('Waiting for a connection').waitFor()
	await captureScreen('results-offline')
})

test('Results after a failed later page', async ({ page, openApp, captureScreen }) => {
	await routeHeistCatalog(page, 50)
	await openApp({ api: 'server' })
	await submitQuery(page, 'heist')
	await getResultRows(page).first().waitFor()
	await page.route('**/search/meaning', route => route.abort())
	await scrollResults(page, 10_000)
	await page.getByRole('button', { name: 'Retry' }).waitFor()
	await scrollResults(page, 10_000)
	await captureScreen('results-page-failed')
})

test('Results when every match is rated', async ({ page, openApp, captureScreen }) => {
	await routeHeistCatalog(page, 1)
	await openApp({ api: 'server' })
	await applyFilters(page, () => page.getByRole('checkbox', { name: /^Hide titles/ }).click())
	await submitQuery(page, 'heist')
	await getResultRows(page).click()
	await page.getByLabel(/4 stars/).click()
	await pressButton(page, 'Back')
	await page.getByText("You've rated every match").waitFor()
	await captureScreen('results-all-rated')
})

test('The error boundary', async ({ page, openApp, captureScreen }) => {
	await openApp()
	// Every result row formats its rating with this method.
	await page.evaluate(() => Reflect.deleteProperty(Number.prototype, 'toFixed'))
	await submitQuery(page, 'heist gone wrong')
	await page.getByText('Something went wrong').waitFor()
	await captureScreen('crash')
})

test.describe('on a tablet', () => {
	test.use({ viewport: { width: 834, height: 1112 }, deviceScaleFactor: 1 })

	test('the discovery screens', async ({ page, openApp, captureScreen }) => {
		await openApp()
		await captureScreen('tablet-search')
		await pressButton(page, 'Tense')
		await captureScreen('tablet-quick-picks')
		await pressButton(page, 'Show results')
		await getResultRows(page).first().waitFor()
		await captureScreen('tablet-results')
		await openFilters(page)
		await captureScreen('tablet-filters')
	})
})
