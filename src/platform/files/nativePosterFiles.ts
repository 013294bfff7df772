import BlobUtil, { type ReactNativeBlobUtilStat } from 'react-native-blob-util'

import { ensureDirectory, removePath } from './directories'
import type { PosterFile } from './files'

export const DOWNLOAD_TIMEOUT_MS = 30_000

// Keeps a second copy out of the system's HTTP cache, which "Delete all my data" cannot clear.
const REQUEST_HEADERS = { 'Cache-Control': 'no-store' }

// The system may purge the cache directory, and posters of saved titles must stay available offline.
// AppDelegate.swift excludes the document directory from backups.
const getPosterDirectory = (): string => `${BlobUtil.fs.dirs.DocumentDir}/posters`
const getDownloadDirectory = (): string => `${BlobUtil.fs.dirs.CacheDir}/poster-downloads`

function toPosterFile({ filename, size, lastModified }: ReactNativeBlobUtilStat): PosterFile {
	return {
		name: filename,
		uri: `file://${getPosterDirectory()}/${filename}`,
		// lstat returns these as strings, contrary to its declared type.
		byteCount: Number(size),
		modifiedAtMs: Number(lastModified)
	}
}

function isImageResponse(status: number, headers: Record<string, string>): boolean {
	const contentType = Object.entries(headers).find(([name]) => /^content-type$/i.test(name))?.[1]
	return status === 200 && contentType !== undefined && contentType.startsWith('image/')
}

export async function listPosters(): Promise<PosterFile[]> {
	await ensureDirectory(getPosterDirectory())
	return (await BlobUtil.fs.lstat(getPosterDirectory())).map(toPosterFile)
}

/** Downloads to a staging path first, so that an interrupted download is never listed. */
export async function downloadPoster(url: string, name: string): Promise<PosterFile> {
	const stagingPath = `${getDownloadDirectory()}/${name}`
	const posterPath = `${getPosterDirectory()}/${name}`
	await ensureDirectory(getDownloadDirectory())
	const request = BlobUtil.config({ path: stagingPath, followRedirect: false }).fetch(
		'GET',
		url,
		REQUEST_HEADERS
	)
	// On Android, blob-util's `timeout` option does not cover reading a response into a file.
	const timer = setTimeout(() => request.cancel(), DOWNLOAD_TIMEOUT_MS)
	try {
		const { status, headers } = (await request).info()
		if (!isImageResponse(status, headers as Record<string, string>)) {
			throw new Error(`Poster response is not an image (status ${status})`)
		}
		await ensureDirectory(getPosterDirectory())
		await BlobUtil.fs.mv(stagingPath, posterPath)
	} finally {
		clearTimeout(timer)
		await removePath(stagingPath)
	}
	return toPosterFile(await BlobUtil.fs.stat(posterPath))
}

export function removePoster(name: string): Promise<void> {
	return removePath(`${getPosterDirectory()}/${name}`)
}

export async function removeAllPosters(): Promise<void> {
	await removePath(getPosterDirectory())
	await removePath(getDownloadDirectory())
}
