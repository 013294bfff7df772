/** Raise it, and migrate in `readStoredData`, whenever the shape of a stored value changes. */
export const STORAGE_FORMAT_VERSION = 1

export const FORMAT_VERSION_KEY = 'formatVersion'
export const SETTINGS_KEY = 'settings'

const RECORD_PREFIX = 'record:'
const SNAPSHOT_PREFIX = 'snapshot:'

export const getRecordKey = (titleId: string): string => RECORD_PREFIX + titleId
export const getSnapshotKey = (titleId: string): string => SNAPSHOT_PREFIX + titleId

/** The timestamp keeps a later quarantine of `key` from overwriting this one. */
export const getQuarantineKey = (key: string, timestamp: string): string =>
	`quarantine:${timestamp}:${key}`

export const isRecordKey = (key: string): boolean => key.startsWith(RECORD_PREFIX)
export const isSnapshotKey = (key: string): boolean => key.startsWith(SNAPSHOT_PREFIX)

/** Returns the title id of a record key or a snapshot key. */
export const getTitleId = (key: string): string => key.slice(key.indexOf(':') + 1)

// Android's SQLite binds at most 999 variables in a statement before version 3.32.
const BATCH_SIZE = 250

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
	return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
		items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)
	)
}
