import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'

interface Props {
	message: string
	action?: { label: string; onPress: () => void }
}

export function Toast({ message, action }: Props) {
	return (
		<View style={styles.toast}>
			<AppText variant='callout' color='onInverseSurface' numberOfLines={4} style={styles.message}>
				{message}
			</AppText>
			{action && (
				<Touchable onPress={action.onPress} style={styles.action}>
					<AppText variant='bodyStrong' color='inverseAccent'>
						{action.label}
					</AppText>
				</Touchable>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	toast: {
		flexDirection: 'row',
		alignItems: 'center',
		minHeight: theme.sizes.control,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.inverseSurface,
		boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)'
	},
	message: { flex: 1, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
	action: {
		minHeight: theme.sizes.control,
		justifyContent: 'center',
		paddingHorizontal: theme.spacing.lg
	}
}))
