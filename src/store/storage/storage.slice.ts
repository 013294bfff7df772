import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { StoredData, StoredSnapshots } from './storageReader'

/** `failed` and `newerFormat` make the whole storage read-only. */
type StorageStatus = 'loading' | 'ready' | 'failed' | 'newerFormat'

type ReadProblem = 'readFailed' | 'newerFormat' | 'unreadableData'
export type StorageProblem = 'writeFailed' | ReadProblem

interface StorageState {
	status: StorageStatus
	snapshotStatus: 'loading' | 'ready' | 'failed'
	/** Keys whose values failed validation. They are not written until they are quarantined. */
	unreadableKeys: string[]
	hasWriteFailed: boolean
}

const initialState: StorageState = {
	status: 'loading',
	snapshotStatus: 'loading',
	unreadableKeys: [],
	hasWriteFailed: false
}

function getReadProblem(state: StorageState): ReadProblem | null {
	if (state.status === 'newerFormat') return 'newerFormat'
	if (state.status === 'failed' || state.snapshotStatus === 'failed') return 'readFailed'
	return state.unreadableKeys.length > 0 ? 'unreadableData' : null
}

export const storageSlice = createSlice({
	name: 'storage',
	initialState,
	reducers: {
		storageLoaded(state, { payload }: PayloadAction<StoredData>) {
			state.status = 'ready'
			state.unreadableKeys = payload.unreadableKeys
		},
		storageLoadFailed(state, { payload: status }: PayloadAction<'failed' | 'newerFormat'>) {
			state.status = status
		},
		snapshotsLoaded(state, { payload }: PayloadAction<StoredSnapshots>) {
			state.snapshotStatus = 'ready'
			state.unreadableKeys.push(...payload.unreadableKeys)
		},
		snapshotLoadFailed(state) {
			state.snapshotStatus = 'failed'
		},
		unreadableValuesQuarantined(state) {
			state.unreadableKeys = []
		},
		flushFinished(state, { payload }: PayloadAction<{ isStored: boolean }>) {
			state.hasWriteFailed = !payload.isStored
		},
		allDataDeleted(): StorageState {
			return { ...initialState, status: 'ready', snapshotStatus: 'ready' }
		}
	},
	selectors: {
		selectStorageStatus: state => state.status,
		selectSnapshotStatus: state => state.snapshotStatus,
		selectIsHydrated: state => state.status !== 'loading',
		selectUnreadableKeys: state => state.unreadableKeys,
		selectReadProblem: getReadProblem,
		/** Returns the most urgent problem. */
		selectStorageProblem: (state): StorageProblem | null =>
			state.hasWriteFailed ? 'writeFailed' : getReadProblem(state),
		selectIsKeyWritable: (state, key: string) =>
			state.status === 'ready' && !state.unreadableKeys.includes(key)
	}
})

export const {
	storageLoaded,
	storageLoadFailed,
	snapshotsLoaded,
	snapshotLoadFailed,
	unreadableValuesQuarantined,
	flushFinished,
	allDataDeleted
} = storageSlice.actions

export const {
	selectStorageStatus,
	selectSnapshotStatus,
	selectIsHydrated,
	selectUnreadableKeys,
	selectReadProblem,
	selectStorageProblem,
	selectIsKeyWritable
} = storageSlice.selectors
