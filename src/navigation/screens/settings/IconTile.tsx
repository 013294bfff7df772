import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import { Icon } from '@/components/atoms/Icon'

export function IconTile({
	icon,
	isDestructive = false
}: {
	icon: IconName
	isDestructive?: boolean
}) {
	return (
		<View style={styles.tile(isDestructive)}>
			<Icon name={icon} size={20} color={isDestructive ? 'onDangerSurface' : 'onAccentSurface'} />
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	tile: (isDestructive: boolean) => ({
		width: 32,
		height: 32,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: theme.radius.md,
		backgroundColor: isDestructive ? theme.colors.dangerSurface : theme.colors.accentSurface
	})
}))
