import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'

import { Button } from '@/components/atoms/Button'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'disabled'>

interface Props {
	primaryAction: Action
	secondaryAction?: Action
	/** Content above the buttons. */
	children?: ReactNode
}

/** The bar at the bottom edge of a screen or sheet. Includes the bottom safe-area inset. */
export function ActionBar({ primaryAction, secondaryAction, children }: Props) {
	const insets = useSafeAreaInsets()
	return (
		<View style={styles.bar(insets.bottom)}>
			<View style={styles.content}>
				{children}
				<View style={styles.buttons}>
					{secondaryAction && (
						<Button
							{...secondaryAction}
							variant='secondary'
							maxFontScale={COMPACT_MAX_FONT_SCALE}
							style={styles.secondaryButton}
						/>
					)}
					<Button
						{...primaryAction}
						maxFontScale={COMPACT_MAX_FONT_SCALE}
						style={styles.primaryButton}
					/>
				</View>
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	bar: (bottomInset: number) => ({
		alignItems: 'center',
		paddingTop: 6,
		paddingBottom: Math.max(bottomInset, theme.spacing.md),
		borderTopWidth: 1,
		borderTopColor: theme.colors.barBorder,
		backgroundColor: theme.colors.bar
	}),
	content: { width: '100%', maxWidth: theme.sizes.contentMaxWidth },
	buttons: { flexDirection: 'row', gap: 10, paddingTop: 6, paddingHorizontal: theme.spacing.lg },
	secondaryButton: { minWidth: '32%' },
	primaryButton: { flex: 1 }
}))
