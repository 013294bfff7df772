import { createMemoryFiles, MEMORY_POSTER_BYTE_COUNT } from '../../../dev/files/memoryFiles'
import { PosterCache } from './posterCache'

const getPath = name => `/posters/${name}.webp`

function createCache({ files = createMemoryFiles(), savedNames = [] } = {}) {
	const getSavedPaths = () => savedNames?.map(getPath) ?? null
	return { files, cache: new PosterCache(files, getSavedPaths, 3 * MEMORY_POSTER_BYTE_COUNT) }
}

async function loadPosters(cache, names) {
	for (const name of names) await cache.load(getPath(name))
}

const listCachedNames = (cache, names) => [...names].filter(name => cache.getUri(getPath(name)))

test('concurrent and repeated loads download a poster once', async () => {
	const { cache, files } = createCache()

	await Promise.all([cache.load(getPath('a')), cache.load(getPath('a'))])
	await cache.load(getPath('a'))

	expect(files.downloadedPaths).toEqual([getPath('a')])
})

test('a poster is still cached after a restart', async () => {
	const { cache, files } = createCache()
	await loadPosters(cache, 'a')

	await loadPosters(createCache({ files }).cache, 'a')

	expect(files.downloadedPaths).toHaveLength(1)
})

test('paths that differ only in their separators get different files', async () => {
	const { cache, files } = createCache()

	await loadPosters(cache, ['a/b', 'a_b', 'a-b'])

	expect(files.posters.size).toBe(3)
})

test('exceeding the limit evicts the least recently used posters', async () => {
	const { cache, files } = createCache()

	await loadPosters(cache, 'abcad')

	expect(listCachedNames(cache, 'abcd')).toEqual(['a', 'd'])
	expect(files.posters.size).toBe(2)
})

test('posters of saved titles are never evicted', async () => {
	const { cache } = createCache({ savedNames: ['a', 'b'] })

	await loadPosters(cache, 'abcdef')

	expect(listCachedNames(cache, 'abcdef')).toEqual(['a', 'b', 'e', 'f'])
})

test('nothing is evicted while the saved titles are unknown', async () => {
	const { cache, files } = createCache({ savedNames: null })

	await loadPosters(cache, 'abcde')

	expect(files.posters.size).toBe(5)
})

test('a failed download is repeated by the next load', async () => {
	const { cache, files } = createCache()
	jest.spyOn(files, 'downloadPoster').mockRejectedValueOnce(new Error('Offline'))
	await loadPosters(cache, 'a')
	expect(cache.getUri(getPath('a'))).toBeNull()

	await loadPosters(cache, 'a')

	expect(cache.getUri(getPath('a'))).not.toBeNull()
})

test('a download that finishes after a clear leaves no file', async () => {
	const { cache, files } = createCache()
	const { downloadPoster } = files
	files.downloadPoster = async (...parameters) => {
		await cache.clear()
		return downloadPoster(...parameters)
	}

	await loadPosters(cache, 'a')

	expect(files.posters.size).toBe(0)
	expect(cache.getUri(getPath('a'))).toBeNull()
})
