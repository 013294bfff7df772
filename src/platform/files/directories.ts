import BlobUtil from 'react-native-blob-util'

export async function ensureDirectory(path: string): Promise<void> {
	try {
		await BlobUtil.fs.mkdir(path)
	} catch (error) {
		// mkdir rejects when the directory exists, and a concurrent call may have just created it.
		if (!(await BlobUtil.fs.isDir(path))) throw error
	}
}

/** Removes a file, or a directory with its contents. */
export async function removePath(path: string): Promise<void> {
	if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path)
}
