import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface Props {
	label: string
	onPress: () => void
	icon?: IconName
	isSelected?: boolean
	/** A `checkbox` reports `isSelected` as its checked state and shows a check mark. */
	role?: 'button' | 'checkbox'
	accessibilityLabel?: string
}

/** The touch target is taller than the visible chip, so wrapped rows need no `rowGap`. */
export function Chip({
	label,
	onPress,
	icon,
	isSelected = false,
	role = 'button',
	accessibilityLabel = label
}: Props) {
	const isCheckbox = role === 'checkbox'
	const iconName = isCheckbox && isSelected ? 'check' : icon
	const color = isSelected ? 'onAccentSurface' : 'text'
	return (
		<Touchable
			role={role}
			aria-label={accessibilityLabel}
			aria-checked={isCheckbox ? isSelected : undefined}
			onPress={onPress}
			style={styles.target}>
			<View style={styles.chip(isSelected)}>
				{iconName && <Icon name={iconName} size={16} color={color} />}
				<AppText variant='label' color={color} numberOfLines={1} style={styles.label}>
					{label}
				</AppText>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	target: { maxWidth: '100%', paddingVertical: 5 },
	chip: (isSelected: boolean) => ({
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
		minWidth: theme.sizes.touchTarget,
		minHeight: 34,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.xs,
		borderRadius: theme.radius.md,
		backgroundColor: isSelected ? theme.colors.accentSurface : theme.colors.surface
	}),
	label: { flexShrink: 1 }
}))
