import { useNavigation } from '@react-navigation/native'

import type { Title } from '@/api/title'
import { ActionButton } from '@/components/molecules/ActionButton'
import { useRecordChange } from '@/hooks/useRecordChange'
import { useAppSelector } from '@/store/hooks'
import { selectRecord } from '@/store/savedTitles/savedTitles.selectors'
import { toggleListEntry } from '@/store/savedTitles/savedTitles.thunks'

/** The Favorite, Watch Later and Note buttons. The parent lays them out in a row. */
export function SaveActions({ title }: { title: Title }) {
	const navigation = useNavigation()
	const changeRecord = useRecordChange()
	const record = useAppSelector(state => selectRecord(state, title.id))
	const isFavorite = record?.favorite !== undefined
	const isInWatchLater = record?.watchLater !== undefined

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
				onPress={() => navigation.navigate('NoteEditor', { title })}
			/>
		</>
	)
}
