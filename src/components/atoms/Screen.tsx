import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	children: ReactNode
	/** Vertical edges that get safe-area padding. The left and right edges always do. */
	edges?: readonly ('top' | 'bottom')[]
	testID?: string
}

export function Screen({ children, edges = ['top'], testID }: Props) {
	const insets = useSafeAreaInsets()
	const safeAreaPadding = {
		paddingTop: edges.includes('top') ? insets.top : 0,
		paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
		paddingLeft: insets.left,
		paddingRight: insets.right
	}
	return (
		<View testID={testID} style={[styles.screen, safeAreaPadding]}>
			<View style={styles.content}>{children}</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	screen: { flex: 1, alignItems: 'center', backgroundColor: theme.colors.background },
	content: { flex: 1, width: '100%', maxWidth: theme.sizes.contentMaxWidth }
}))
