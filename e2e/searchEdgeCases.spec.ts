import { expect, test } from './support/fixtures'
import { getResultRows, pressButton, selectRadio, submitQuery } from './support/search'

const MEANING_URL = '**/search/meaning'
const UNAVAILABLE_MESSAGE = 'Search is unavailable, try again'

test.beforeEach(({ openApp }) => openApp())

for (const [description, response] of Object.entries({
	'a server error': { status: 500, body: 'Internal Server Error' },
	'a repeated rate limit': { status: 429 },
	'an HTML page': { contentType: 'text/html', body: '<h1>Sign in to this network</h1>' },
	'JSON of another shape': { json: { results: [{ title: null }] } },
	'an empty body': { body: '' }
})) {
	test(`${description} gives the error state`, async ({ page }) => {
		await page.route(MEANING_URL, route => route.fulfill(response))

		await submitQuery(page, 'heist')

		await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible()
	})
}

test('a single rate limit only delays the results', async ({ page }) => {
	await page.route(MEANING_URL, route => route.fulfill({ status: 429 }), { times: 1 })

	await submitQuery(page, 'heist')

	await expect(getResultRows(page).first()).toBeVisible()
})

test('Exact mode works while Meaning mode fails', async ({ page }) => {
	await page.route(MEANING_URL, route => route.fulfill({ status: 500 }))
	await submitQuery(page, 'godfater')

	await pressButton(page, 'Switch to Exact mode')

	await expect(page.getByRole('button', { name: /^The Godfather,/ })).toBeVisible()
})

test('a search that loses the connection runs again when it returns', async ({ page, context }) => {
	await page.route(
		MEANING_URL,
		async route => {
			await context.setOffline(true)
			await route.abort('internetdisconnected')
		},
		{ times: 1 }
	)
	await submitQuery(page, 'heist')
	await page.getByText('Waiting for a connection').waitFor()

	await context.setOffline(false)

	await expect(getResultRows(page).first()).toBeVisible()
})

for (const mode of ['Exact', 'Meaning']) {
	for (const [description, text] of Object.entries({
		emoji: '👨‍👩‍👧🎬',
		'URL syntax': '50% & more?=#/+',
		'the maximum length': 'a robbery 🎬 '.repeat(20)
	})) {
		test(`${mode} mode answers a query with ${description}`, async ({ page }) => {
			await selectRadio(page, mode)

			await submitQuery(page, text)

			await expect(page.getByText(/^(No|No other|[\d,]+\+?) match(es)?$/)).toBeVisible()
		})
	}
}
