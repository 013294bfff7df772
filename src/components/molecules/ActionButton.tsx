import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

interface Props {
	icon: IconName
	label: string
	onPress: () => void
	isActive?: boolean
	/** A `switch` reports `isActive` as its checked state. */
	role?: 'button' | 'switch'
}

/** An icon above its label, for a row of actions. */
export function ActionButton({ icon, label, onPress, isActive = false, role = 'button' }: Props) {
	const color = isActive ? 'accent' : 'text'
	return (
		<Touchable
			role={role}
			aria-label={label}
			aria-checked={role === 'switch' ? isActive : undefined}
			onPress={onPress}
			style={styles.button}>
			<Icon name={icon} color={color} />
			<AppText
				variant='micro'
				color={color}
				maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
				style={styles.label}>
				{label}
			</AppText>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	button: {
		flexGrow: 1,
		minWidth: theme.sizes.touchTarget,
		alignItems: 'center',
		gap: theme.spacing.xs,
		paddingHorizontal: theme.spacing.xs,
		paddingVertical: theme.spacing.sm
	},
	label: { textAlign: 'center' }
}))
