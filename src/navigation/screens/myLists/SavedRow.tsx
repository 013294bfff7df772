import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Star } from '@/components/atoms/Star'
import { TitleRow } from '@/components/molecules/TitleRow'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectPendingUndo } from '@/store/savedTitles/savedTitles.selectors'
import {
	fieldRemovedWithUndo,
	removalUndone,
	type SavedTitle
} from '@/store/savedTitles/savedTitles.slice'
import { type RecordField, STAR_VALUES } from '@/store/savedTitles/titleRecord'
import { formatCount, formatDate } from '@/utils/format'

import { LIST_TABS } from './listTabs'
import { SwipeToRemove } from './SwipeToRemove'

// Requesting the posters of a list would disclose the list to the server.
const posterProps = { cacheOnly: true }

// After a removal the screen reader's focus is on a row, too far from the Undo button to reach in time.
const UNDO_ACTION = { name: 'undo', label: 'Undo last removal' }

interface Props extends SavedTitle {
	field: RecordField
}

export const SavedRow = memo(function SavedRow({ field, title, record }: Props) {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const canUndo = useAppSelector(state => selectPendingUndo(state) !== null)
	const { datePrefix, removeLabel } = LIST_TABS[field]
	const savedAt = record[field]?.savedAt
	const dateText = savedAt && `${datePrefix} ${formatDate(savedAt)}`
	const stars = field === 'rating' ? record.rating?.stars : undefined
	const noteText = field === 'note' ? record.note?.text.replace(/\s+/g, ' ').trim() : undefined
	const removeField = () => dispatch(fieldRemovedWithUndo({ titleId: title.id, field }))

	return (
		<SwipeToRemove itemId={title.id} label={removeLabel} onRemove={removeField}>
			{isSwiping => (
				<TitleRow
					title={title}
					size='compact'
					posterProps={posterProps}
					onPress={() => {
						if (!isSwiping) navigation.navigate('TitleDetail', { title, isFromLists: true })
					}}
					accessibilityHint={[stars && formatCount(stars, 'star'), noteText, dateText]
						.filter(Boolean)
						.join('. ')}
					accessibilityActions={[
						...(canUndo ? [UNDO_ACTION] : []),
						{ name: 'remove', label: removeLabel }
					]}
					onAccessibilityAction={({ nativeEvent }) => {
						if (nativeEvent.actionName === 'remove') removeField()
						if (nativeEvent.actionName === UNDO_ACTION.name) dispatch(removalUndone())
					}}>
					{noteText !== undefined && (
						<AppText variant='callout' numberOfLines={2}>
							{noteText}
						</AppText>
					)}
					<View style={styles.footer}>
						{stars !== undefined && (
							<View style={styles.stars}>
								{STAR_VALUES.map(value => (
									<Star key={value} isFilled={value <= stars} size={18} />
								))}
							</View>
						)}
						<AppText variant='caption' color='textSecondary'>
							{dateText}
						</AppText>
					</View>
				</TitleRow>
			)}
		</SwipeToRemove>
	)
})

const styles = StyleSheet.create(theme => ({
	footer: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		columnGap: theme.spacing.sm
	},
	stars: { flexDirection: 'row', marginLeft: -2 }
}))
