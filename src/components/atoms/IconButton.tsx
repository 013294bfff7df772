import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import type { ColorName } from '@/theme/themes'

import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface Props {
	icon: IconName
	label: string
	onPress: () => void
	/** `overlay` is round and translucent, for use above artwork. */
	variant?: 'plain' | 'overlay'
	color?: ColorName
	iconSize?: number
	hasIndicator?: boolean
	disabled?: boolean
}

export function IconButton({
	icon,
	label,
	onPress,
	variant = 'plain',
	color = variant === 'overlay' ? 'onArtwork' : 'text',
	iconSize,
	hasIndicator = false,
	disabled
}: Props) {
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			onPress={onPress}
			style={[styles.button, variant === 'overlay' && styles.overlay]}>
			<Icon name={icon} color={color} size={iconSize} />
			{hasIndicator && <View style={styles.indicator} />}
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	button: {
		width: theme.sizes.touchTarget,
		height: theme.sizes.touchTarget,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: theme.radius.full
	},
	overlay: { backgroundColor: theme.colors.artworkScrim },
	indicator: {
		position: 'absolute',
		top: 7,
		right: 6,
		width: 10,
		height: 10,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.accent
	}
}))
