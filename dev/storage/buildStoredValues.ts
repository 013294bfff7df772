import type { SavedTitle } from '@/store/savedTitles/savedTitles.slice'
import {
	FORMAT_VERSION_KEY,
	getRecordKey,
	getSnapshotKey,
	STORAGE_FORMAT_VERSION
} from '@/store/storage/storageKeys'

/** Returns the storage contents of a device on which `savedTitles` are saved. */
export function buildStoredValues(savedTitles: SavedTitle[]): Record<string, string> {
	return Object.fromEntries([
		[FORMAT_VERSION_KEY, JSON.stringify(STORAGE_FORMAT_VERSION)],
		...savedTitles.flatMap(({ title, record }) => [
			[getRecordKey(title.id), JSON.stringify(record)],
			[getSnapshotKey(title.id), JSON.stringify(title)]
		])
	])
}
