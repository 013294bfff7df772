import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker'
import BlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'

import { ensureDirectory, removePath } from './directories'
import type { PickedFile, TextFile } from './files'

const IMPORT_FILE_NAME = 'import.json'

// react-native-share's Android file provider exposes only the cache and download directories.
const getExportDirectory = (): string => `${BlobUtil.fs.dirs.CacheDir}/exports`

export function removeExports(): Promise<void> {
	return removePath(getExportDirectory())
}

/** The files outlive the call, because on Android the receiving app reads them afterwards. */
export async function shareExport(files: TextFile[]): Promise<void> {
	await removeExports()
	await ensureDirectory(getExportDirectory())
	const urls: string[] = []
	for (const { name, text } of files) {
		const path = `${getExportDirectory()}/${name}`
		await BlobUtil.fs.writeFile(path, text, 'utf8')
		urls.push(`file://${path}`)
	}
	// On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
	const content = urls.length === 1 ? { url: urls[0] } : { urls }
	await Share.open({ ...content, type: 'application/json', failOnCancel: false })
}

async function readDocument(uri: string, maxByteCount: number): Promise<PickedFile> {
	const [copy] = await keepLocalCopy({
		files: [{ uri, fileName: IMPORT_FILE_NAME }],
		destination: 'cachesDirectory'
	})
	if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`)

	const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''))
	try {
		// Some Android document providers report no size before the copy.
		if ((await BlobUtil.fs.stat(path)).size > maxByteCount) return { status: 'tooLarge' }
		// On iOS, readFile resolves to no value for a file that is not valid UTF-8.
		const text = (await BlobUtil.fs.readFile(path, 'utf8')) as string | null | undefined
		return { status: 'picked', text: text ?? '' }
	} finally {
		// keepLocalCopy creates a directory for each call.
		await removePath(path.slice(0, path.lastIndexOf('/')))
	}
}

export async function pickTextFile(maxByteCount: number): Promise<PickedFile> {
	try {
		// No type filter: mail and cloud apps often label a JSON file application/octet-stream.
		const [{ uri, size }] = await pick()
		if (size !== null && size > maxByteCount) return { status: 'tooLarge' }
		if (size === 0) return { status: 'picked', text: '' }
		return await readDocument(uri, maxByteCount)
	} catch (error) {
		if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
			return { status: 'cancelled' }
		}
		throw error
	}
}
