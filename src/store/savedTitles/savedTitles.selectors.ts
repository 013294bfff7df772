import { createSelector } from '@reduxjs/toolkit'

import type { Title } from '@/api/title'

import { selectIsKeyWritable, selectSnapshotStatus } from '../storage/storage.slice'
import { getRecordKey } from '../storage/storageKeys'
import type { RootState } from '../store'
import type { PendingUndo, SavedTitle, SavedTitlesState } from './savedTitles.slice'
import { getValue, listEntries } from './shardedMap'
import type { TitleRecord } from './titleRecord'
import { createUnknownTitle } from './unknownTitle'

const selectRecords = (state: RootState) => state.savedTitles.records
const selectSnapshots = (state: RootState) => state.savedTitles.snapshots

export const selectRecord = (state: RootState, titleId: string): TitleRecord | undefined =>
	getValue(selectRecords(state), titleId)

export const selectIsRecordWritable = (state: RootState, titleId: string): boolean =>
	selectIsKeyWritable(state, getRecordKey(titleId))

export const selectSnapshot = (state: RootState, titleId: string): Title | undefined =>
	getValue(selectSnapshots(state), titleId)

export const selectIsFavorite = (state: RootState, titleId: string): boolean =>
	selectRecord(state, titleId)?.favorite !== undefined

export const selectIsInWatchLater = (state: RootState, titleId: string): boolean =>
	selectRecord(state, titleId)?.watchLater !== undefined

export const selectStars = (state: RootState, titleId: string): number | null =>
	selectRecord(state, titleId)?.rating?.stars ?? null

export const selectNote = (state: RootState, titleId: string): TitleRecord['note'] =>
	selectRecord(state, titleId)?.note

export const selectPendingUndo = (state: RootState): PendingUndo | null =>
	state.savedTitles.pendingUndo

export const selectRatedTitleIds = createSelector(
	[selectRecords],
	(records): ReadonlySet<string> =>
		new Set(listEntries(records).flatMap(([titleId, { rating }]) => (rating ? [titleId] : [])))
)

/** Until the snapshots have loaded, every title in the result is the unknown title. */
export function listSavedTitles({ records, snapshots }: SavedTitlesState): SavedTitle[] {
	return listEntries(records).map(([titleId, record]) => ({
		title: getValue(snapshots, titleId) ?? createUnknownTitle(titleId),
		record
	}))
}

/** Returns null until the snapshots have loaded. */
export function selectSavedPosterPaths(state: RootState): string[] | null {
	if (selectSnapshotStatus(state) !== 'ready') return null
	return listEntries(selectSnapshots(state))
		.flatMap(([, title]) => [title.thumbnailUrl, title.posterUrl])
		.filter(path => path !== null)
}
