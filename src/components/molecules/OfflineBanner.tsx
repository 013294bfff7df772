import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppSelector } from '@/store/hooks'

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: { message?: string }) {
	const isOnline = useAppSelector(selectIsOnline)
	if (isOnline) return null
	return (
		<View role='alert' aria-live='polite' accessible style={styles.banner}>
			<Icon name='wifiOff' size={20} color='onDangerSurface' />
			<View style={styles.texts}>
				<AppText variant='label' color='onDangerSurface'>
					You're offline
				</AppText>
				{message && (
					<AppText variant='caption' color='onDangerSurface'>
						{message}
					</AppText>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	banner: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.spacing.md,
		marginHorizontal: theme.spacing.lg,
		marginVertical: theme.spacing.xs,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.dangerSurface
	},
	texts: { flex: 1 }
}))
