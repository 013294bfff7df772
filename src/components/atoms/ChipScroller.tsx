import type { ReactNode, Ref } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props extends Pick<ScrollViewProps, 'onContentSizeChange'> {
	ref?: Ref<ScrollView>
	children: ReactNode
}

/** One horizontally scrolling line of chips, inset by the screen margin. */
export function ChipScroller(props: Props) {
	return (
		<ScrollView
			horizontal
			alwaysBounceHorizontal={false}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps='handled'
			style={styles.scroller}
			contentContainerStyle={styles.content}
			{...props}
		/>
	)
}

const styles = StyleSheet.create(theme => ({
	scroller: { flexGrow: 0 },
	content: {
		alignItems: 'center',
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.lg
	}
}))
