import { keepLocalCopy, pick } from '@react-native-documents/picker'
import BlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'

import { createNativeFiles } from './nativeFiles'
import { DOWNLOAD_TIMEOUT_MS } from './nativePosterFiles'

const mockFiles = new Map()
const mockDirectories = new Set()
const mockFetch = jest.fn()

// Follows the library's native code: mkdir rejects an existing directory, a download writes the
// body whatever the status, and lstat returns sizes as strings.
jest.mock('react-native-blob-util', () => {
	const describeFile = path => ({
		filename: path.split('/').pop(),
		size: mockFiles.get(path).length,
		lastModified: 1000
	})
	const listPaths = root =>
		[...mockFiles.keys(), ...mockDirectories].filter(path => path.startsWith(root))
	return {
		config: jest.fn(({ path }) => ({
			fetch: (...parameters) => {
				mockFiles.set(path, 'body')
				let cancel
				const request = new Promise((resolve, reject) => {
					cancel = () => reject(new Error('canceled'))
					Promise.resolve(mockFetch(...parameters)).then(
						info => resolve({ info: () => info }),
						reject
					)
				})
				return Object.assign(request, { cancel })
			}
		})),
		fs: {
			dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
			isDir: async path => mockDirectories.has(path),
			exists: async path => listPaths(path).length > 0,
			mkdir: async path => {
				if (mockDirectories.has(path)) throw new Error('EEXIST')
				mockDirectories.add(path)
			},
			unlink: async root =>
				listPaths(root).forEach(path => mockFiles.delete(path) || mockDirectories.delete(path)),
			mv: async (source, target) => mockFiles.set(target, mockFiles.get(source)).delete(source),
			stat: async path => describeFile(path),
			lstat: async root =>
				listPaths(`${root}/`)
					.map(describeFile)
					.map(file => ({ ...file, size: `${file.size}`, lastModified: `${file.lastModified}` })),
			writeFile: async (path, text) => mockFiles.set(path, text),
			readFile: async path => mockFiles.get(path)
		}
	}
})
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({
	errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
	isErrorWithCode: error => 'code' in error,
	pick: jest.fn(),
	keepLocalCopy: jest.fn()
}))

const files = createNativeFiles('https://api.logline.test')

beforeEach(() => {
	mockFiles.clear()
	mockDirectories.clear()
	mockFetch.mockResolvedValue({ status: 200, headers: { 'Content-Type': 'image/webp' } })
})

afterEach(() => jest.useRealTimers())

describe('posters', () => {
	test('are requested from the own server without redirects or HTTP caching', async () => {
		await files.downloadPoster('/posters/a.webp', 'a.webp')

		expect(mockFetch).toHaveBeenCalledWith('GET', 'https://api.logline.test/posters/a.webp', {
			'Cache-Control': 'no-store'
		})
		expect(BlobUtil.config).toHaveBeenCalledWith(expect.objectContaining({ followRedirect: false }))
	})

	test('are listed after a download', async () => {
		const poster = await files.downloadPoster('/posters/a.webp', 'a.webp')

		expect(poster).toMatchObject({ uri: 'file:///documents/posters/a.webp', byteCount: 4 })
		expect(await files.listPosters()).toEqual([poster])
	})

	test('are cancelled when the response stalls', async () => {
		jest.useFakeTimers()
		mockFetch.mockReturnValue(new Promise(() => {}))

		const result = files.downloadPoster('/posters/a.webp', 'a.webp').catch(error => error.message)
		await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS)

		expect(await result).toBe('canceled')
	})

	test.each([
		['a 404', () => ({ status: 404, headers: { 'content-type': 'application/json' } })],
		['a captive portal page', () => ({ status: 200, headers: { 'content-type': 'text/html' } })],
		['a lost connection', () => Promise.reject(new Error('Download interrupted'))]
	])('leave no file after %s', async (_name, respond) => {
		mockFetch.mockImplementation(respond)

		await expect(files.downloadPoster('/posters/a.webp', 'a.webp')).rejects.toThrow()

		expect(mockFiles.size).toBe(0)
	})

	test('can all be removed', async () => {
		await files.downloadPoster('/posters/a.webp', 'a.webp')

		await files.removeAllPosters()

		expect(await files.listPosters()).toEqual([])
	})
})

describe('an export', () => {
	test('is shared as a file, and a dismissed share sheet is no error', async () => {
		await files.shareExport([{ name: 'logline.json', text: '{}' }])

		expect(mockFiles.get('/cache/exports/logline.json')).toBe('{}')
		expect(Share.open).toHaveBeenCalledWith({
			url: 'file:///cache/exports/logline.json',
			type: 'application/json',
			failOnCancel: false
		})
	})

	test('of several files is shared in one sheet', async () => {
		await files.shareExport(['1.json', '2.json'].map(name => ({ name, text: '{}' })))

		expect(Share.open.mock.calls).toMatchObject([
			[{ urls: ['file:///cache/exports/1.json', 'file:///cache/exports/2.json'] }]
		])
	})

	test('replaces the previous one', async () => {
		await files.shareExport([{ name: 'first.json', text: '{}' }])

		await files.shareExport([{ name: 'second.json', text: '{}' }])

		expect([...mockFiles.keys()]).toEqual(['/cache/exports/second.json'])
	})
})

describe('picking a file', () => {
	function offerDocument(text, size) {
		pick.mockResolvedValue([{ uri: 'content://documents/1', size }])
		keepLocalCopy.mockImplementation(async () => {
			mockFiles.set('/cache/copy 1/import.json', text)
			return [{ status: 'success', localUri: 'file:///cache/copy%201/import.json' }]
		})
	}

	test('returns its text and removes the local copy', async () => {
		offerDocument('{}', 2)

		expect(await files.pickTextFile(10)).toEqual({ status: 'picked', text: '{}' })
		expect(mockFiles.size).toBe(0)
	})

	test('returns empty text for a file that iOS cannot decode', async () => {
		offerDocument('ÿØ', 2)
		jest.spyOn(BlobUtil.fs, 'readFile').mockResolvedValueOnce(null)

		expect(await files.pickTextFile(10)).toEqual({ status: 'picked', text: '' })
	})

	test('refuses an oversized file without copying it', async () => {
		offerDocument('a'.repeat(11), 11)

		expect(await files.pickTextFile(10)).toEqual({ status: 'tooLarge' })
		expect(keepLocalCopy).not.toHaveBeenCalled()
	})

	test('refuses an oversized file whose provider reports no size', async () => {
		offerDocument('a'.repeat(11), null)

		expect(await files.pickTextFile(10)).toEqual({ status: 'tooLarge' })
	})

	test('reports a cancelled picker', async () => {
		pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })

		expect(await files.pickTextFile(10)).toEqual({ status: 'cancelled' })
	})

	test('rejects when the copy fails', async () => {
		offerDocument('{}', 2)
		keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }])

		await expect(files.pickTextFile(10)).rejects.toThrow('No space left')
	})
})
