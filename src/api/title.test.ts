import { buildTitle } from '@/test/buildTitle'

import { titleSchema } from './title'

test('fills the optional fields of a minimal title', () => {
	const title = titleSchema.parse({
		id: 'tv:1',
		kind: 'tv',
		name: 'Luther',
		fetchedAt: '2026-01-01'
	})

	expect(title).toMatchObject({ year: null, synopsis: '', genres: [], cast: [], posterUrl: null })
})

test('keeps a genre that the taxonomy does not have', () => {
	expect(titleSchema.parse(buildTitle({ genres: ['Opera'] })).genres).toEqual(['Opera'])
})

test('returns a parsed title unchanged', () => {
	const title = titleSchema.parse(
		buildTitle({ posterUrl: '/posters/a.jpg', trailerUrl: 'file:///a' })
	)

	expect(titleSchema.parse(title)).toEqual(title)
})

test.each([{ id: '../mv:1' }, { kind: 'book' }, { name: '' }, { rating: 11 }, { genres: 'Crime' }])(
	'rejects a title with %j',
	fields => {
		expect(titleSchema.safeParse({ ...buildTitle(), ...fields }).success).toBe(false)
	}
)

describe('links', () => {
	function parseLinks(url) {
		const title = titleSchema.parse(
			buildTitle({
				trailerUrl: url,
				streaming: [{ label: 'Store', kind: 'store', url }],
				attribution: [{ text: 'Source', url }]
			})
		)
		return [title.trailerUrl, title.streaming[0].url, title.attribution[0].url]
	}

	test.each([
		'https://example.test/watch?v=1#t',
		'http://example.test:8080',
		'HTTPS://EXAMPLE.TEST/é'
	])('keeps %s', url => {
		expect(parseLinks(url)).toEqual([url, url, url])
	})

	test.each([
		'javascript:alert(1)',
		'file:///notes.txt',
		'tel:5550100',
		'//example.test',
		' https://example.test',
		'https://store.test@other.test',
		'https://store.test\\.other.test',
		'https://'
	])('replaces %s with null', url => {
		expect(parseLinks(url)).toEqual([null, null, null])
	})
})

describe('poster paths', () => {
	function parsePaths(path) {
		const title = titleSchema.parse(buildTitle({ posterUrl: path, thumbnailUrl: path }))
		return [title.posterUrl, title.thumbnailUrl]
	}

	test('keeps a path in the poster directory', () => {
		const path = '/posters/mv_949-small.webp'

		expect(parsePaths(path)).toEqual([path, path])
	})

	test.each([
		'https://other.test/posters/a.jpg',
		'//other.test/posters/a.jpg',
		'@other.test/posters/a.jpg',
		'/posters/../titles/mv:1',
		'/posters/a.jpg?user=1',
		'/titles/mv:1'
	])('replaces %s with null', path => {
		expect(parsePaths(path)).toEqual([null, null])
	})
})
