import type { Title } from '@/api/title'

import { selectSnapshotStatus } from '../storage/storage.slice'
import { flushWrites } from '../storage/storage.thunks'
import type { AppThunk } from '../store'
import {
	selectIsRecordWritable,
	selectNote,
	selectRecord,
	selectStars
} from './savedTitles.selectors'
import { fieldRemoved, fieldsSaved, snapshotRefreshed } from './savedTitles.slice'
import type { ListName, RecordField, TitleRecord } from './titleRecord'

/** `refused`: the title's stored record cannot be read, and a change would overwrite it. */
export type ChangeResult = 'added' | 'removed' | 'refused'

export const REFUSED_CHANGE_MESSAGE = "Not saved. Logline can't read its data for this title."

type FieldContent<Field extends RecordField> = Omit<NonNullable<TitleRecord[Field]>, 'savedAt'>

/** Saves `content` in a field of the title's record. null removes the field. */
const changeField =
	<Field extends RecordField>(
		title: Title,
		field: Field,
		content: FieldContent<Field> | null
	): AppThunk<ChangeResult> =>
	(dispatch, getState) => {
		if (!selectIsRecordWritable(getState(), title.id)) return 'refused'
		if (content === null) {
			dispatch(fieldRemoved({ titleId: title.id, field }))
			return 'removed'
		}
		const savedAt = new Date().toISOString()
		dispatch(fieldsSaved({ title, record: { [field]: { savedAt, ...content } } }))
		return 'added'
	}

export const toggleListEntry =
	(title: Title, list: ListName): AppThunk<ChangeResult> =>
	(dispatch, getState) =>
		dispatch(changeField(title, list, selectRecord(getState(), title.id)?.[list] ? null : {}))

/** Choosing the current rating again clears it. */
export const toggleRating =
	(title: Title, stars: number): AppThunk<ChangeResult> =>
	(dispatch, getState) => {
		const isCurrentRating = selectStars(getState(), title.id) === stars
		return dispatch(changeField(title, 'rating', isCurrentRating ? null : { stars }))
	}

/** Blank `text` deletes the note. Resolves after the write, so that the editor can stay open. */
export const saveNote =
	(title: Title, text: string): AppThunk<Promise<'stored' | 'failed' | 'refused'>> =>
	async (dispatch, getState) => {
		// Unchanged text keeps its date, which decides whether an imported note replaces it.
		if (text !== selectNote(getState(), title.id)?.text) {
			const result = dispatch(changeField(title, 'note', text.trim() === '' ? null : { text }))
			if (result === 'refused') return result
		}
		return (await dispatch(flushWrites())) ? 'stored' : 'failed'
	}

/** Replaces one snapshot with the server's current record. */
export const refreshSnapshot =
	(titleId: string): AppThunk<Promise<void>> =>
	async (dispatch, getState, { adapters }) => {
		// Until the stored snapshot has been read, it is unknown whether it may be overwritten.
		if (selectSnapshotStatus(getState()) !== 'ready') return
		// The snapshot stays when the server is unreachable or the title has left the catalog.
		const title = await adapters.searchApi.getTitle(titleId).catch(() => null)
		if (title?.id === titleId) dispatch(snapshotRefreshed(title))
	}
