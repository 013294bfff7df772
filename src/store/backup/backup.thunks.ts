import {
	listSavedTitles,
	selectIsRecordWritable,
	selectRecord
} from '../savedTitles/savedTitles.selectors'
import { type SavedTitle, titlesImported } from '../savedTitles/savedTitles.slice'
import { listNewerFields, type RecordField } from '../savedTitles/titleRecord'
import { flushWrites } from '../storage/storage.thunks'
import type { AppThunk, RootState } from '../store'
import { ImportError, parseExport, serializeExportParts } from './exportFile'

const MAX_IMPORT_MEGABYTES = 50
const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024

export interface ImportPreview {
	savedTitles: SavedTitle[]
	/** What the file holds. */
	fieldCounts: Record<RecordField, number>
	addedCount: number
	replacedCount: number
	/** Titles left out because their record on the device is unreadable. */
	skippedTitleCount: number
}

// Both export and import require loaded snapshots. Callers check `selectSnapshotStatus` first.

/** Resolves to the number of files shared: 0 when nothing is saved, several for very long lists. */
export const exportLists =
	(): AppThunk<Promise<number>> =>
	async (_dispatch, getState, { adapters }) => {
		const savedTitles = listSavedTitles(getState().savedTitles)
		if (savedTitles.length === 0) return 0
		const now = new Date()
		const parts = serializeExportParts(savedTitles, now, MAX_IMPORT_BYTE_COUNT)
		const files = parts.map((text, index) => {
			const suffix = parts.length > 1 ? `-${index + 1}-of-${parts.length}` : ''
			return { name: `logline-${now.toISOString().slice(0, 10)}${suffix}.json`, text }
		})
		await adapters.files.shareExport(files)
		return files.length
	}

function buildPreview(state: RootState, fileTitles: SavedTitle[]): ImportPreview {
	const savedTitles = fileTitles.filter(({ title }) => selectIsRecordWritable(state, title.id))
	const countField = (field: RecordField): number =>
		fileTitles.filter(({ record }) => record[field]).length
	const changes = savedTitles.flatMap(({ title, record }) => {
		const existing = selectRecord(state, title.id)
		return listNewerFields(record, existing).map(field => (existing?.[field] ? 'replace' : 'add'))
	})
	return {
		savedTitles,
		fieldCounts: {
			favorite: countField('favorite'),
			watchLater: countField('watchLater'),
			rating: countField('rating'),
			note: countField('note')
		},
		addedCount: changes.filter(change => change === 'add').length,
		replacedCount: changes.filter(change => change === 'replace').length,
		skippedTitleCount: fileTitles.length - savedTitles.length
	}
}

/** Lets the user pick a file and changes nothing. Resolves to null if the picker is cancelled. */
export const previewImport =
	(): AppThunk<Promise<ImportPreview | null>> =>
	async (_dispatch, getState, { adapters }) => {
		const file = await adapters.files.pickTextFile(MAX_IMPORT_BYTE_COUNT)
		if (file.status === 'cancelled') return null
		if (file.status === 'tooLarge') {
			throw new ImportError(`This file is too large. The limit is ${MAX_IMPORT_MEGABYTES} MB.`)
		}
		return buildPreview(getState(), parseExport(file.text))
	}

/** Resolves to whether the merged records are stored. */
export const applyImport =
	({ savedTitles }: ImportPreview): AppThunk<Promise<boolean>> =>
	dispatch => {
		dispatch(titlesImported(savedTitles))
		return dispatch(flushWrites())
	}
