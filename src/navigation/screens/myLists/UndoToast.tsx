import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { Toast } from '@/components/molecules/Toast'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectPendingUndo, selectSnapshot } from '@/store/savedTitles/savedTitles.selectors'
import { removalUndone } from '@/store/savedTitles/savedTitles.slice'
import type { RootState } from '@/store/store'

import { LIST_TABS } from './listTabs'

function selectUndoMessage(state: RootState): string | null {
	const pendingUndo = selectPendingUndo(state)
	if (!pendingUndo) return null
	const name = selectSnapshot(state, pendingUndo.titleId)?.name ?? 'the title'
	return `${LIST_TABS[pendingUndo.field].removedPrefix} ${name}`
}

/** Follows the store, so it is visible exactly while the removal can be undone. */
export function UndoToast() {
	const dispatch = useAppDispatch()
	const message = useAppSelector(selectUndoMessage)

	useAnnouncement(message && `${message}. Undo is available.`)

	if (!message) return null
	return (
		<View style={styles.host}>
			<Toast
				message={message}
				action={{ label: 'Undo', onPress: () => dispatch(removalUndone()) }}
			/>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	host: {
		position: 'absolute',
		left: theme.spacing.lg,
		right: theme.spacing.lg,
		bottom: theme.spacing.md
	}
}))
