import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'

interface Props {
	title: string
	hint?: string
	action?: { label: string; onPress: () => void; accessibilityLabel?: string }
}

export function SectionHeader({ title, hint, action }: Props) {
	return (
		<View style={styles.header}>
			<AppText variant='heading' role='heading' style={styles.text}>
				{title}
			</AppText>
			{hint && (
				<AppText variant='caption' color='textSecondary' style={styles.text}>
					{hint}
				</AppText>
			)}
			{action && (
				<Touchable
					aria-label={action.accessibilityLabel ?? action.label}
					onPress={action.onPress}
					style={styles.action}>
					<AppText variant='label' color='accent'>
						{action.label}
					</AppText>
				</Touchable>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	header: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		alignContent: 'center',
		justifyContent: 'space-between',
		columnGap: theme.spacing.sm,
		minHeight: theme.sizes.touchTarget
	},
	text: { flexShrink: 1, paddingVertical: theme.spacing.xs },
	action: {
		minWidth: theme.sizes.touchTarget,
		minHeight: theme.sizes.touchTarget,
		alignItems: 'flex-end',
		justifyContent: 'center'
	}
}))
