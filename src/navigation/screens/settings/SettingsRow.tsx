import { ActivityIndicator, View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'

import { IconTile } from './IconTile'

interface Props {
	icon: IconName
	label: string
	onPress: () => void
	value?: string
	hasChevron?: boolean
	isDestructive?: boolean
	isLoading?: boolean
	disabled?: boolean
}

export function SettingsRow({
	icon,
	label,
	onPress,
	value,
	hasChevron = false,
	isDestructive = false,
	isLoading = false,
	disabled = false
}: Props) {
	const { theme } = useUnistyles()
	return (
		<Touchable
			aria-label={value ? `${label}: ${value}` : label}
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			onPress={onPress}
			style={styles.row}>
			<IconTile icon={icon} isDestructive={isDestructive} />
			<View style={styles.texts}>
				<AppText color={isDestructive ? 'danger' : 'text'} style={styles.label}>
					{label}
				</AppText>
				{value && <AppText color='textSecondary'>{value}</AppText>}
			</View>
			{isLoading && <ActivityIndicator color={theme.colors.accent} />}
			{hasChevron && <Icon name='chevronRight' size={20} color='textSecondary' />}
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: theme.spacing.md,
		paddingRight: theme.spacing.sm,
		paddingVertical: 10
	},
	texts: {
		flex: 1,
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: theme.spacing.sm,
		marginLeft: theme.spacing.md,
		marginRight: 2
	},
	label: { flexShrink: 1 }
}))
