import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { SearchMode } from '@/api/filters'
import { IconButton } from '@/components/atoms/IconButton'
import { QueryField } from '@/components/organisms/QueryField'
import { useQueryInput } from '@/hooks/useQueryInput'

interface Props {
	mode: SearchMode
	initialText: string
	onSubmit: (text: string) => void
	onBack: () => void
}

/** Owns the typed text, so that a keystroke renders this header and not the list. */
export function ResultsHeader({ mode, initialText, onSubmit, onBack }: Props) {
	const input = useQueryInput({ initialText, onSubmit })
	return (
		<View style={styles.header}>
			<View style={styles.backButton}>
				<IconButton icon='arrowBack' label='Back' onPress={onBack} />
			</View>
			<View style={styles.field}>
				<QueryField mode={mode} input={input} />
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	header: {
		flexDirection: 'row',
		gap: 2,
		paddingVertical: theme.spacing.xs,
		paddingLeft: 6,
		paddingRight: theme.spacing.lg
	},
	backButton: { paddingTop: 2 },
	field: { flex: 1 }
}))
