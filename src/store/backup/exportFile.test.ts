import { ImportError, parseExport } from './exportFile'

const savedAt = '2026-01-08T10:00:00.000Z'
const snapshot = { id: 'mv:949', kind: 'movie', name: 'Heat', fetchedAt: savedAt }
const favorite = { titleId: 'mv:949', list: 'favorite', addedAt: savedAt }
const note = { titleId: 'mv:949', text: 'Diner ☕\nscene', updatedAt: savedAt }

function buildFile(overrides = {}) {
	const document = {
		format: 'logline-export',
		version: 1,
		lists: [favorite],
		ratings: [{ titleId: 'mv:949', stars: 4, ratedAt: savedAt }],
		notes: [note],
		snapshots: [snapshot]
	}
	return JSON.stringify({ ...document, ...overrides }, null, 2)
}

test('reads a file of version 1', () => {
	expect(parseExport(buildFile())).toMatchObject([
		{
			title: snapshot,
			record: {
				favorite: { savedAt },
				rating: { savedAt, stars: 4 },
				note: { savedAt, text: 'Diner ☕\nscene' }
			}
		}
	])
})

test('a byte order mark, CRLF and blank lines make no difference', () => {
	const text = `\uFEFF\r\n${buildFile().replaceAll('\n', '\r\n')}\r\n\r\n`

	expect(parseExport(text)).toEqual(parseExport(buildFile()))
})

test('a timestamp with an offset is converted to UTC', () => {
	const text = buildFile({ lists: [{ ...favorite, addedAt: '2026-01-08T12:00:00+02:00' }] })

	expect(parseExport(text)[0].record.favorite).toEqual({ savedAt })
})

test('of two notes on one title, the newer is kept', () => {
	const text = buildFile({
		notes: [note, { ...note, text: 'Old', updatedAt: '2020-01-01T00:00:00Z' }]
	})

	expect(parseExport(text)[0].record.note.text).toBe(note.text)
})

test('a blank note is left out', () => {
	const text = buildFile({ notes: [{ ...note, text: ' \n' }] })

	expect(parseExport(text)[0].record.note).toBeUndefined()
})

test('the largest title that the server accepts can be imported', () => {
	const label = 'a'.repeat(500)
	const url = 'https://example.com/'.padEnd(2000, 'a')
	const largestTitle = {
		...snapshot,
		synopsis: 'a'.repeat(10_000),
		cast: Array(200).fill({ person: label, role: 'cast', character: label }),
		streaming: Array(100).fill({ label, url, kind: 'store' }),
		attribution: Array(20).fill({ text: label, url })
	}

	expect(parseExport(buildFile({ snapshots: [largestTitle] }))[0].title).toMatchObject(largestTitle)
})

test('a snapshot without a record is left out', () => {
	expect(parseExport(buildFile({ lists: [], ratings: [], notes: [] }))).toEqual([])
})

test.each([
	'https://tracker.example/pixel.png',
	'//tracker.example/posters/a.png',
	'@tracker.example/posters/a.png',
	'/posters/../titles/mv:1',
	'file:///data/secret.png'
])('the poster address %s is dropped', url => {
	const text = buildFile({ snapshots: [{ ...snapshot, posterUrl: url, thumbnailUrl: url }] })

	expect(parseExport(text)[0].title).toMatchObject({ posterUrl: null, thumbnailUrl: null })
})

test('links other than http and https are dropped', () => {
	const streaming = [{ label: 'Store', kind: 'store', url: 'intent://store' }]
	const text = buildFile({
		snapshots: [{ ...snapshot, trailerUrl: 'javascript:run()', streaming }]
	})

	expect(parseExport(text)[0].title).toMatchObject({ trailerUrl: null, streaming: [{ url: null }] })
})

test.each([
	['an empty file', '', "isn't a Logline export"],
	['a CSV file', 'name,year\nHeat,1995', "isn't a Logline export"],
	['other JSON', '{"lists":[]}', "isn't a Logline export"],
	['a truncated export', buildFile().slice(0, -20), 'incomplete or damaged'],
	['a newer version', buildFile({ version: 2, lists: {} }), 'newer Logline'],
	['a missing section', buildFile({ notes: undefined }), 'notes is missing'],
	['a missing snapshot', buildFile({ snapshots: [] }), 'mv:949 has no title details'],
	['an unknown list', buildFile({ lists: [{ ...favorite, list: 'seen' }] }), 'lists[0].list'],
	[
		'an invalid date',
		buildFile({ lists: [{ ...favorite, addedAt: '8/1/26' }] }),
		'lists[0].addedAt'
	],
	['a long note', buildFile({ notes: [{ ...note, text: 'a'.repeat(2001) }] }), 'notes[0].text'],
	[
		'an invalid id',
		buildFile({ snapshots: [{ ...snapshot, id: '__proto__' }] }),
		'snapshots[0].id'
	],
	[
		'a huge snapshot',
		buildFile({ snapshots: [{ ...snapshot, synopsis: 'a'.repeat(600_000) }] }),
		'snapshots[0]'
	]
])('%s is refused with its cause', (_name, text, expectedMessage) => {
	expect(() => parseExport(text)).toThrow(ImportError)
	expect(() => parseExport(text)).toThrow(expectedMessage)
})
