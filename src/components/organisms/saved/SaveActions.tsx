import { useNavigation } from '@react-navigation/native'

import type { Title } from '@/api/title'
import { ActionButton } from '@/components/molecules/ActionButton'
import { useRecordChange } from '@/hooks/useRecordChange'
import { useToast } from '@/hooks/useToast'
import { useAppSelector } from '@/store/hooks'
import { selectIsRecordWritable, selectRecord } from '@/store/savedTitles/savedTitles.selectors'
import { REFUSED_CHANGE_MESSAGE, toggleListEntry } from '@/store/savedTitles/savedTitles.thunks'

/** The Favorite, Watch Later and Note buttons. The parent lays them out in a row. */
export function SaveActions({ title }: { title: Title }) {
	const navigation = useNavigation()
	const changeRecord = useRecordChange()
	const { showToast } = useToast()
	const isWritable = useAppSelector(state => selectIsRecordWritable(state, title.id))
	const record = useAppSelector(state => selectRecord(state, title.id))
	const isFavorite = record?.favorite !== undefined
	const isInWatchLater = record?.watchLater !== undefined

	function openNoteEditor() {
		// The editor would open empty, and after a Retry its text would replace a note never shown.
		if (isWritable) navigation.navigate('NoteEditor', { title })
		else showToast({ message: REFUSED_CHANGE_MESSAGE })
	}

	return (
		<>
			<ActionButton
				role='switch'
				icon={isFavorite ? 'starFill' : 'star'}
				label='Favorite'
				isActive={isFavorite}
				onPress={() => changeRecord(toggleListEntry(title, 'favorite'))}
			/>
			<ActionButton
				role='switch'
				icon={isInWatchLater ? 'bookmarkFill' : 'bookmark'}
				label='Watch Later'
				isActive={isInWatchLater}
				onPress={() => changeRecord(toggleListEntry(title, 'watchLater'))}
			/>
			<ActionButton
				icon='editNote'
				label='Note'
				isActive={record?.note !== undefined}
				onPress={openNoteEditor}
			/>
		</>
	)
}
