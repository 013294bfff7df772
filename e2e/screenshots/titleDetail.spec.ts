import { buildTitle } from '@/test/buildTitle'
import { test } from '../support/fixtures'
import { pressButton } from '../support/search'
import { completeTitle, openTitleDetail, routePosterImage } from '../support/titleDetail'

const longNameTitle = buildTitle({
	id: 'mv:935',
	name: 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb',
	year: 1964,
	synopsis:
		'A deranged general orders a nuclear strike, and a room of politicians tries to recall it.',
	genres: ['Comedy', 'War'],
	moods: ['funny'],
	vibes: ['satire', 'cold war'],
	certification: 'PG',
	runtimeMin: 95,
	posterIconName: 'bomb'
})

const show = buildTitle({
	id: 'tv:61828',
	kind: 'tv',
	name: 'Detectorists',
	year: 2014,
	synopsis: 'Two friends sweep the fields of Essex for Saxon gold and mostly find ring pulls.',
	genres: ['Comedy', 'Drama'],
	moods: ['cozy'],
	vibes: ['small town'],
	certification: 'TV-14',
	seasons: 3,
	isHiddenGem: true,
	posterIconName: 'map',
	streaming: [{ label: 'BBC Four', kind: 'network', url: null }],
	cast: [{ person: 'Mackenzie Crook', role: 'creator', character: null }]
})

const sparseTitle = buildTitle({
	id: 'mv:1',
	name: 'Untitled',
	year: null,
	synopsis: '',
	genres: [],
	vibes: [],
	certification: null,
	rating: null,
	runtimeMin: null
})

test.beforeEach(({ openApp }) => openApp({ api: 'server' }))

test('a movie', async ({ page, captureScreen }) => {
	await openTitleDetail(page, completeTitle)
	await captureScreen('detail')

	await page.getByRole('switch', { name: 'Watch Later' }).click()
	await page.getByText('Facts from Wikipedia').scrollIntoViewIfNeeded()
	await captureScreen('detail-scrolled')

	await page.getByRole('link', { name: 'Search Apple TV' }).click()
	await captureScreen('detail-link-confirmation')
})

test('the trailer', async ({ page, captureScreen }) => {
	await openTitleDetail(page, completeTitle)

	await pressButton(page, 'Play trailer')
	await captureScreen('detail-trailer-confirmation')
	await pressButton(page, 'Play')
	await captureScreen('detail-trailer-playing')
	await pressButton(page, 'Fail to load')
	await captureScreen('detail-trailer-failed')
	await pressButton(page, 'Try again')
	await pressButton(page, 'Refuse embedding')
	await captureScreen('detail-trailer-refused')
})

test('offline', async ({ page, context, captureScreen }) => {
	await openTitleDetail(page, completeTitle)
	await context.setOffline(true)
	await captureScreen('detail-offline')

	await page.getByText('Facts from Wikipedia').scrollIntoViewIfNeeded()
	await captureScreen('detail-offline-scrolled')
})

test('a real poster', async ({ page, captureScreen }) => {
	await routePosterImage(page)
	await openTitleDetail(page, { ...completeTitle, thumbnailUrl: '/posters/heat.png' })
	await captureScreen('detail-poster')
})

test('two columns', async ({ page, captureScreen }) => {
	await openTitleDetail(page, completeTitle)
	await page.setViewportSize({ width: 820, height: 1180 })
	await captureScreen('detail-tablet')
	await page.setViewportSize({ width: 576, height: 390 })
	await captureScreen('detail-landscape')
})

for (const [name, title] of Object.entries({
	'long-name': longNameTitle,
	show,
	sparse: sparseTitle
})) {
	test(name, async ({ page, captureScreen }) => {
		await openTitleDetail(page, title)
		await captureScreen(`detail-${name}`)
	})
}
