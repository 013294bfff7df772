import { listEntries } from '../savedTitles/shardedMap'
import { searchApiSlice } from '../search/search.api'
import type { AppThunk } from '../store'
import {
	allDataDeleted,
	flushFinished,
	selectSnapshotStatus,
	selectStorageStatus,
	snapshotLoadFailed,
	snapshotsLoaded,
	storageLoaded,
	storageLoadFailed
} from './storage.slice'
import { NewerFormatError, readSnapshots, readStoredData } from './storageReader'

/** Resolves to whether every change made so far is stored. */
export const flushWrites =
	(): AppThunk<Promise<boolean>> =>
	async (dispatch, _getState, { writeQueue }) => {
		const isStored = await writeQueue.flush().then(
			() => true,
			() => false
		)
		dispatch(flushFinished({ isStored }))
		return isStored
	}

// Each load checks the status again after reading: a concurrent load or "Delete all my data" may
// have finished meanwhile, and the result would then replace newer state.

const loadRecords =
	(): AppThunk<Promise<void>> =>
	async (dispatch, getState, { adapters, writeQueue }) => {
		const isLoaded = (): boolean => selectStorageStatus(getState()) === 'ready'
		if (isLoaded()) return
		try {
			const storedData = await readStoredData(adapters.storage)
			if (isLoaded()) return
			storedData.orphanSnapshotKeys.forEach(key => writeQueue.remove(key))
			dispatch(storageLoaded(storedData))
			void dispatch(flushWrites())
		} catch (error) {
			if (isLoaded()) return
			dispatch(storageLoadFailed(error instanceof NewerFormatError ? 'newerFormat' : 'failed'))
		}
	}

const loadSnapshots =
	(): AppThunk<Promise<void>> =>
	async (dispatch, getState, { adapters }) => {
		const isLoaded = (): boolean => selectSnapshotStatus(getState()) === 'ready'
		if (isLoaded()) return
		const { records, pendingUndo } = getState().savedTitles
		const titleIds = listEntries(records).map(([titleId]) => titleId)
		if (pendingUndo) titleIds.push(pendingUndo.titleId)
		try {
			const storedSnapshots = await readSnapshots(adapters.storage, titleIds)
			if (!isLoaded()) dispatch(snapshotsLoaded(storedSnapshots))
		} catch {
			if (!isLoaded()) dispatch(snapshotLoadFailed())
		}
	}

/** Loads whatever is not loaded yet. */
const loadStorage = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
	await dispatch(loadRecords())
	if (selectStorageStatus(getState()) === 'ready') await dispatch(loadSnapshots())
}

export const initializeStorage =
	(): AppThunk<Promise<void>> =>
	async (dispatch, _getState, { adapters }) => {
		// An export that cannot be removed now is removed by the next export or launch.
		adapters.files.removeExports().catch(() => undefined)
		await dispatch(loadStorage())
	}

/** Repeats the reads and writes that failed. */
export const retryStorage = (): AppThunk<Promise<void>> => async dispatch => {
	await dispatch(loadStorage())
	await dispatch(flushWrites())
}

/** Resolves to whether everything was removed from the device. */
export const deleteAllData =
	(): AppThunk<Promise<boolean>> =>
	async (dispatch, _getState, { adapters, posterCache, writeQueue }) => {
		writeQueue.clear()
		dispatch(allDataDeleted())
		dispatch(searchApiSlice.util.resetApiState())
		const fileRemovals = Promise.allSettled([posterCache.clear(), adapters.files.removeExports()])
		const isStorageCleared = await dispatch(flushWrites())
		return isStorageCleared && (await fileRemovals).every(({ status }) => status === 'fulfilled')
	}
