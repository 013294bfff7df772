import type { Page } from '@playwright/test'
import type { MeaningResponse } from '@/api/searchApi'
import type { Title } from '@/api/title'
import { buildTitle } from '@/test/buildTitle'
import { getResultRows, submitQuery } from './search'

/** A title with data for every section of Title Detail. */
export const completeTitle = buildTitle({
	synopsis:
		'A disciplined crew robs its way across Los Angeles, trailed by a lieutenant who is better at his work than at his marriage. The two leaders meet once, over coffee.',
	genres: ['Crime', 'Drama', 'Action'],
	moods: ['tense'],
	vibes: ['heist', 'cat and mouse', 'one last job'],
	posterIconName: 'account_balance',
	trailerUrl: 'https://www.youtube.com/watch?v=14oNcFxiVaQ',
	cast: [
		{ person: 'Al Pacino', role: 'cast', character: 'Vincent Hanna' },
		{ person: 'Robert De Niro', role: 'cast', character: 'Neil McCauley' },
		{ person: 'Mykelti Williamson', role: 'cast', character: 'Sergeant Drucker' },
		{ person: 'Val Kilmer', role: 'cast', character: 'Chris Shiherlis' },
		{ person: 'Michael Mann', role: 'director', character: null }
	],
	streaming: [
		{ label: 'Search Apple TV', kind: 'store', url: 'https://tv.apple.com/search?term=Heat' },
		{ label: 'Search Prime Video', kind: 'store', url: 'https://www.amazon.com/s?k=Heat' }
	],
	attribution: [
		{ text: 'Facts from Wikipedia', url: 'https://en.wikipedia.org/wiki/Heat_(1995_film)' }
	]
})

/** Makes `title` the only search result and opens it. The app must use `api: 'server'`. */
export async function openTitleDetail(page: Page, title: Title): Promise<void> {
	const response: MeaningResponse = {
		results: [{ titleId: title.id, score: 1, rank: 1, matchReasons: [], title }],
		next: null,
		totalCount: 1,
		catalogVersion: 1,
		titleMatches: [],
		inferredFilters: []
	}
	await page.route('**/search/meaning', route => route.fulfill({ json: response }), { times: 1 })
	await submitQuery(page, 'something to watch')
	await getResultRows(page).click()
	await page.getByTestId('title-detail').waitFor()
}

/** Answers every poster request with an image that differs clearly from the generated art. */
export async function routePosterImage(page: Page): Promise<void> {
	const image = await page.evaluate(() => {
		const canvas = Object.assign(document.createElement('canvas'), { width: 200, height: 300 })
		const context = canvas.getContext('2d')!
		;['#F4F1DE', '#E07A5F', '#3D405B', '#81B29A', '#F2CC8F'].forEach((color, index) => {
			context.fillStyle = color
			context.fillRect(index * 40, 0, 40, 300)
		})
		return canvas.toDataURL().replace(/^.*,/, '')
	})
	await page.route('**/posters/*', route =>
		route.fulfill({ contentType: 'image/png', body: Buffer.from(image, 'base64') })
	)
}
