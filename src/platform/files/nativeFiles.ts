import type { Files } from './files'
import { pickTextFile, removeExports, shareExport } from './nativeDocuments'
import { downloadPoster, listPosters, removeAllPosters, removePoster } from './nativePosterFiles'

/** `baseUrl` is the server's origin, without a trailing slash. */
export function createNativeFiles(baseUrl: string): Files {
	return {
		listPosters,
		downloadPoster: (serverPath, name) => downloadPoster(baseUrl + serverPath, name),
		removePoster,
		removeAllPosters,
		shareExport,
		removeExports,
		pickTextFile
	}
}
