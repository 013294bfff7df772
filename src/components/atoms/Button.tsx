import { type StyleProp, type ViewStyle } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import type { ColorName } from '@/theme/themes'
import { MAX_FONT_SCALE } from '@/theme/tokens'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text'

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName | null; content: ColorName }> = {
	primary: { fill: 'primary', content: 'onPrimary' },
	secondary: { fill: 'surfaceRaised', content: 'text' },
	danger: { fill: 'dangerFill', content: 'onPrimary' },
	text: { fill: null, content: 'accent' }
}

interface Props {
	label: string
	onPress: () => void
	variant?: ButtonVariant
	size?: 'regular' | 'small'
	icon?: IconName
	disabled?: boolean
	accessibilityLabel?: string
	maxFontScale?: number
	style?: StyleProp<ViewStyle>
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	size = 'regular',
	icon,
	disabled = false,
	accessibilityLabel = label,
	maxFontScale = MAX_FONT_SCALE,
	style
}: Props) {
	const { fill, content } = VARIANT_COLORS[variant]
	const isSmall = size === 'small'
	return (
		<Touchable
			aria-label={accessibilityLabel}
			disabled={disabled}
			onPress={onPress}
			style={[styles.button(fill, isSmall), style]}>
			{icon && <Icon name={icon} size={isSmall ? 18 : 22} color={content} />}
			<AppText
				variant={isSmall ? 'label' : 'bodyStrong'}
				color={content}
				maxFontSizeMultiplier={maxFontScale}
				style={styles.label}>
				{label}
			</AppText>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	button: (fill: ColorName | null, isSmall: boolean) => ({
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
		minHeight: isSmall ? theme.sizes.touchTarget : theme.sizes.control,
		paddingHorizontal: isSmall ? theme.spacing.md : theme.spacing.lg,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.md,
		backgroundColor: fill ? theme.colors[fill] : 'transparent'
	}),
	label: { flexShrink: 1, textAlign: 'center' }
}))
