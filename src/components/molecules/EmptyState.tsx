import { ScrollView, useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import { AppText } from '@/components/atoms/AppText'
import { Button, type ButtonVariant } from '@/components/atoms/Button'
import { Icon } from '@/components/atoms/Icon'
import { STACKED_LAYOUT_FONT_SCALE } from '@/theme/tokens'

export interface EmptyStateAction {
	label: string
	onPress: () => void
	/** Default: `primary` for the first action, `secondary` for the others. */
	variant?: ButtonVariant
}

interface Props {
	icon: IconName
	title: string
	message?: string
	actions?: readonly EmptyStateAction[]
}

/** An empty or error state. Fills its parent and scrolls when it does not fit. */
export function EmptyState({ icon, title, message, actions = [] }: Props) {
	// With large text, the icon would push the first action out of view.
	const hasIcon = useWindowDimensions().fontScale < STACKED_LAYOUT_FONT_SCALE
	return (
		<ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.container}>
			{hasIcon && (
				<View style={styles.iconCircle}>
					<Icon name={icon} size={34} color='onAccentSurface' />
				</View>
			)}
			<View aria-live='polite' style={styles.texts}>
				<AppText variant='heading' role='heading' style={styles.centered}>
					{title}
				</AppText>
				{message && (
					<AppText variant='callout' color='textSecondary' style={styles.centered}>
						{message}
					</AppText>
				)}
			</View>
			<View style={styles.actions}>
				{actions.map((action, index) => (
					<Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
				))}
			</View>
		</ScrollView>
	)
}

const styles = StyleSheet.create(theme => ({
	container: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: theme.spacing.lg,
		paddingHorizontal: theme.spacing.xl,
		paddingVertical: theme.spacing.lg
	},
	iconCircle: {
		width: 72,
		height: 72,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.accentSurface
	},
	texts: { maxWidth: 320, gap: 6 },
	centered: { textAlign: 'center' },
	actions: { width: '100%', maxWidth: 280, gap: theme.spacing.sm }
}))
