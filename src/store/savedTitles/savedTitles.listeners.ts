import { isAnyOf } from '@reduxjs/toolkit'

import type { AppStartListening } from '../listenerMiddleware'
import { allDataDeleted, selectIsKeyWritable } from '../storage/storage.slice'
import { flushWrites } from '../storage/storage.thunks'
import { getRecordKey, getSnapshotKey } from '../storage/storageKeys'
import type { WriteQueue } from '../storage/writeQueue'
import type { RootState } from '../store'
import {
	fieldRemovedWithUndo,
	isSnapshotNeeded,
	removalUndone,
	savedTitlesSlice,
	type SavedTitlesState,
	undoExpired
} from './savedTitles.slice'
import { getValue, listChangedKeys } from './shardedMap'

const UNDO_TIMEOUT_MS = 5000

function queueChanges(writeQueue: WriteQueue, previous: SavedTitlesState, state: RootState): void {
	const current = state.savedTitles
	const changedRecordIds = listChangedKeys(previous.records, current.records)
	for (const titleId of changedRecordIds) {
		const record = getValue(current.records, titleId)
		if (record) writeQueue.set(getRecordKey(titleId), record)
		else writeQueue.remove(getRecordKey(titleId))
	}

	for (const titleId of listChangedKeys(previous.snapshots, current.snapshots)) {
		const key = getSnapshotKey(titleId)
		const snapshot = getValue(current.snapshots, titleId)
		if (snapshot && selectIsKeyWritable(state, key)) writeQueue.set(key, snapshot)
	}

	// Removals follow from the records, because a stored snapshot may not be in memory yet.
	const previousUndoIds = previous.pendingUndo ? [previous.pendingUndo.titleId] : []
	for (const titleId of [...changedRecordIds, ...previousUndoIds]) {
		const key = getSnapshotKey(titleId)
		if (!isSnapshotNeeded(current, titleId) && selectIsKeyWritable(state, key)) {
			writeQueue.remove(key)
		}
	}
}

export function addSavedTitlesListeners(startListening: AppStartListening): void {
	startListening({
		matcher: isAnyOf(...Object.values(savedTitlesSlice.actions)),
		effect: async (_action, { dispatch, extra, getOriginalState, getState }) => {
			queueChanges(extra.writeQueue, getOriginalState().savedTitles, getState())
			await dispatch(flushWrites())
		}
	})

	startListening({
		matcher: isAnyOf(fieldRemovedWithUndo, removalUndone, undoExpired, allDataDeleted),
		effect: async (action, { cancelActiveListeners, delay, dispatch }) => {
			cancelActiveListeners()
			if (!fieldRemovedWithUndo.match(action)) return
			await delay(UNDO_TIMEOUT_MS)
			dispatch(undoExpired())
		}
	})
}
