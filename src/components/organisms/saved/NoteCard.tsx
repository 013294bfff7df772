import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'
import { useAppSelector } from '@/store/hooks'
import { selectNote } from '@/store/savedTitles/savedTitles.selectors'
import { formatDate } from '@/utils/format'

/** Renders nothing for a title without a note. */
export function NoteCard({ title }: { title: Title }) {
	const navigation = useNavigation()
	const note = useAppSelector(state => selectNote(state, title.id))
	if (!note) return null

	return (
		<Touchable
			accessibilityHint='Opens the note editor'
			onPress={() => navigation.navigate('NoteEditor', { title })}
			style={styles.card}>
			<View style={styles.header}>
				<AppText variant='label' style={styles.label}>
					Your note
				</AppText>
				<AppText variant='caption' color='textSecondary'>
					{formatDate(note.savedAt)}
				</AppText>
			</View>
			<AppText variant='callout' numberOfLines={12}>
				{note.text.trim()}
			</AppText>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		gap: 6,
		padding: 14,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.surface
	},
	header: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: theme.spacing.sm
	},
	label: { fontFamily: theme.fonts.semiBold }
}))
