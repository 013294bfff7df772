import type { Files, PickedFile, PosterFile } from '@/platform/files/files'

const POSTER_DIRECTORY_NAME = 'posters'

/** The origin private file system survives a reload, like the phone's document directory. */
async function openPosterDirectory(): Promise<FileSystemDirectoryHandle> {
	const root = await navigator.storage.getDirectory()
	return root.getDirectoryHandle(POSTER_DIRECTORY_NAME, { create: true })
}

async function toPosterFile(handle: FileSystemFileHandle): Promise<PosterFile> {
	const file = await handle.getFile()
	return {
		name: file.name,
		uri: URL.createObjectURL(file),
		byteCount: file.size,
		modifiedAtMs: file.lastModified
	}
}

async function listPosters(): Promise<PosterFile[]> {
	const posters: PosterFile[] = []
	for await (const handle of (await openPosterDirectory()).values()) {
		if (handle instanceof FileSystemFileHandle) posters.push(await toPosterFile(handle))
	}
	// A reload during a download leaves an empty file.
	return posters.filter(poster => poster.byteCount > 0)
}

async function downloadPoster(serverPath: string, name: string): Promise<PosterFile> {
	const response = await fetch(serverPath, { credentials: 'omit', redirect: 'error' })
	const image = await response.blob()
	if (!response.ok || !image.type.startsWith('image/')) {
		throw new Error(`Poster response is not an image (status ${response.status})`)
	}
	const handle = await (await openPosterDirectory()).getFileHandle(name, { create: true })
	await image.stream().pipeTo(await handle.createWritable())
	return toPosterFile(handle)
}

async function removePoster(name: string): Promise<void> {
	await (await openPosterDirectory()).removeEntry(name)
}

async function removeAllPosters(): Promise<void> {
	const directory = await openPosterDirectory()
	const root = await navigator.storage.getDirectory()
	await root.removeEntry(directory.name, { recursive: true })
}

function chooseFile(): Promise<File | undefined> {
	return new Promise(resolve => {
		const input = document.createElement('input')
		input.type = 'file'
		input.onchange = () => resolve(input.files?.[0])
		input.oncancel = () => resolve(undefined)
		input.click()
	})
}

async function pickTextFile(maxByteCount: number): Promise<PickedFile> {
	const file = await chooseFile()
	if (!file) return { status: 'cancelled' }
	if (file.size > maxByteCount) return { status: 'tooLarge' }
	return { status: 'picked', text: await file.text() }
}

export function createBrowserFiles(): Files {
	const exportUrls: string[] = []
	return {
		listPosters,
		downloadPoster,
		removePoster,
		removeAllPosters,
		pickTextFile,
		shareExport: async files => {
			for (const { name, text } of files) {
				const link = document.createElement('a')
				link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
				link.download = name
				exportUrls.push(link.href)
				link.click()
			}
		},
		removeExports: async () => exportUrls.splice(0).forEach(url => URL.revokeObjectURL(url))
	}
}
