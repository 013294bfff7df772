import type { Files, PosterFile } from '@/platform/files/files'

interface MemoryFiles extends Files {
	posters: Map<string, PosterFile>
	downloadedPaths: string[]
	/** The text of each temporary export, by file name. */
	exports: Map<string, string>
	/** The text of the file that the user picks next; null cancels the picker. */
	textToPick: string | null
}

export const MEMORY_POSTER_BYTE_COUNT = 1000

export function createMemoryFiles(): MemoryFiles {
	const files: MemoryFiles = {
		posters: new Map(),
		downloadedPaths: [],
		exports: new Map(),
		textToPick: null,
		listPosters: async () => [...files.posters.values()],
		downloadPoster: async (serverPath, name) => {
			const poster = {
				name,
				uri: `file:///posters/${name}`,
				byteCount: MEMORY_POSTER_BYTE_COUNT,
				modifiedAtMs: Date.now()
			}
			files.downloadedPaths.push(serverPath)
			files.posters.set(name, poster)
			return poster
		},
		removePoster: async name => void files.posters.delete(name),
		removeAllPosters: async () => files.posters.clear(),
		shareExport: async parts => parts.forEach(({ name, text }) => files.exports.set(name, text)),
		removeExports: async () => files.exports.clear(),
		pickTextFile: async maxByteCount => {
			if (files.textToPick === null) return { status: 'cancelled' }
			if (new TextEncoder().encode(files.textToPick).length > maxByteCount)
				return { status: 'tooLarge' }
			return { status: 'picked', text: files.textToPick }
		}
	}
	return files
}
