import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Title } from '@/api/title'

import { snapshotsLoaded, storageLoaded } from '../storage/storage.slice'
import { createShardedMap, deleteValue, getValue, setValue, type ShardedMap } from './shardedMap'
import { listNewerFields, type RecordField, type TitleRecord } from './titleRecord'

export interface SavedTitle {
	title: Title
	record: TitleRecord
}

interface FieldReference {
	titleId: string
	field: RecordField
}

export interface PendingUndo extends FieldReference {
	/** A record that holds only the removed field. */
	removed: TitleRecord
}

export interface SavedTitlesState {
	records: ShardedMap<TitleRecord>
	snapshots: ShardedMap<Title>
	pendingUndo: PendingUndo | null
}

const initialState: SavedTitlesState = {
	records: createShardedMap(),
	snapshots: createShardedMap(),
	pendingUndo: null
}

export function isSnapshotNeeded(state: SavedTitlesState, titleId: string): boolean {
	return getValue(state.records, titleId) !== undefined || state.pendingUndo?.titleId === titleId
}

function releaseSnapshot(state: SavedTitlesState, titleId: string): void {
	if (!isSnapshotNeeded(state, titleId)) deleteValue(state.snapshots, titleId)
}

function assignFields(state: SavedTitlesState, titleId: string, fields: TitleRecord): void {
	setValue(state.records, titleId, { ...getValue(state.records, titleId), ...fields })
	// A field that is saved again supersedes the undo of its removal.
	if (state.pendingUndo?.titleId === titleId && state.pendingUndo.field in fields) {
		state.pendingUndo = null
	}
}

function removeField(state: SavedTitlesState, { titleId, field }: FieldReference): void {
	const record = getValue(state.records, titleId)
	if (!record) return
	delete record[field]
	if (Object.keys(record).length === 0) deleteValue(state.records, titleId)
	releaseSnapshot(state, titleId)
}

function replacePendingUndo(state: SavedTitlesState, pendingUndo: PendingUndo | null): void {
	const previous = state.pendingUndo
	state.pendingUndo = pendingUndo
	if (previous) releaseSnapshot(state, previous.titleId)
}

export const savedTitlesSlice = createSlice({
	name: 'savedTitles',
	initialState,
	reducers: {
		fieldsSaved(state, { payload: { title, record } }: PayloadAction<SavedTitle>) {
			// A title that is already saved has a stored snapshot, which may still be loading.
			if (!isSnapshotNeeded(state, title.id)) setValue(state.snapshots, title.id, title)
			assignFields(state, title.id, record)
		},
		fieldRemoved(state, { payload }: PayloadAction<FieldReference>) {
			removeField(state, payload)
		},
		fieldRemovedWithUndo(state, { payload }: PayloadAction<FieldReference>) {
			const value = getValue(state.records, payload.titleId)?.[payload.field]
			if (!value) return
			replacePendingUndo(state, { ...payload, removed: { [payload.field]: value } })
			removeField(state, payload)
		},
		removalUndone(state) {
			const { pendingUndo } = state
			if (pendingUndo) assignFields(state, pendingUndo.titleId, pendingUndo.removed)
		},
		undoExpired(state) {
			replacePendingUndo(state, null)
		},
		snapshotRefreshed(state, { payload: title }: PayloadAction<Title>) {
			if (isSnapshotNeeded(state, title.id)) setValue(state.snapshots, title.id, title)
		},
		titlesImported(state, { payload: savedTitles }: PayloadAction<SavedTitle[]>) {
			for (const { title, record } of savedTitles) {
				for (const field of listNewerFields(record, getValue(state.records, title.id))) {
					assignFields(state, title.id, { [field]: record[field] })
				}
				const snapshot = getValue(state.snapshots, title.id)
				if (!snapshot || Date.parse(title.fetchedAt) > Date.parse(snapshot.fetchedAt)) {
					setValue(state.snapshots, title.id, title)
				}
			}
		}
	},
	extraReducers: builder => {
		builder
			.addCase(storageLoaded, (state, { payload }) => {
				state.records = createShardedMap(payload.records)
			})
			.addCase(snapshotsLoaded, (state, { payload }) => {
				// The user may have removed or saved a title again while its snapshot was loading.
				for (const title of payload.snapshots) {
					if (isSnapshotNeeded(state, title.id) && !getValue(state.snapshots, title.id)) {
						setValue(state.snapshots, title.id, title)
					}
				}
			})
	}
})

export const {
	fieldsSaved,
	fieldRemoved,
	fieldRemovedWithUndo,
	removalUndone,
	undoExpired,
	snapshotRefreshed,
	titlesImported
} = savedTitlesSlice.actions
