import { selectSnapshot } from '../savedTitles/savedTitles.selectors'
import type { AppThunk, RootState } from '../store'
import { selectUnreadableKeys, unreadableValuesQuarantined } from './storage.slice'
import { flushWrites } from './storage.thunks'
import {
	getQuarantineKey,
	getSnapshotKey,
	getTitleId,
	isRecordKey,
	isSnapshotKey,
	SETTINGS_KEY
} from './storageKeys'
import { readTexts } from './storageReader'

/** A snapshot is quarantined with its record, because it would otherwise be an orphan. */
function listAffectedKeys(unreadableKeys: string[]): string[] {
	return unreadableKeys.flatMap(key =>
		isRecordKey(key) ? [key, getSnapshotKey(getTitleId(key))] : [key]
	)
}

/** Returns what the app has been using in place of the unreadable value of `key`. */
function selectReplacement(state: RootState, key: string): object | undefined {
	if (key === SETTINGS_KEY) return state.settings
	return isSnapshotKey(key) ? selectSnapshot(state, getTitleId(key)) : undefined
}

/**
 * Copies each unreadable value to a quarantine key and, once the copies are stored, makes the
 * original keys writable. Resolves to whether every write succeeded.
 */
export const quarantineUnreadableValues =
	(): AppThunk<Promise<boolean>> =>
	async (dispatch, getState, { adapters, writeQueue }) => {
		const unreadableKeys = selectUnreadableKeys(getState())
		// "Delete all my data" replaces the list, and the deleted values must not be written back.
		const isSuperseded = (): boolean => selectUnreadableKeys(getState()) !== unreadableKeys
		const keys = listAffectedKeys(unreadableKeys)
		const entries = await readTexts(adapters.storage, keys).catch(() => null)
		if (entries === null || isSuperseded()) return false

		const timestamp = new Date().toISOString()
		for (const [key, text] of entries) writeQueue.set(getQuarantineKey(key, timestamp), { text })
		if (!(await dispatch(flushWrites())) || isSuperseded()) return false

		for (const key of keys) {
			const replacement = selectReplacement(getState(), key)
			if (replacement) writeQueue.set(key, replacement)
			else writeQueue.remove(key)
		}
		dispatch(unreadableValuesQuarantined())
		return dispatch(flushWrites())
	}
