import type { Files } from './files'
import { pickTextFile, removeExports, shareExport } from './nativeDocuments'
import { downloadPoster, listPosters, removeAllPosters, removePoster } from './nativePosterFiles'

export function createNativeFiles(serverUrl: string): Files {
	const baseUrl = serverUrl.replace(/\/$/, '')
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
