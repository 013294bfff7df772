import { useIsFocused } from '@react-navigation/native'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppSelector } from '@/store/hooks'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

const HEADING = "You're offline"

/** The banner does not scroll, so at 200% it would take a third of a small screen. */
const TEXT_PROPS = {
	color: 'onDangerSurface',
	maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE
} as const

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: { message?: string }) {
	const isOnline = useAppSelector(selectIsOnline)
	// Covered screens have banners too.
	useAnnouncement(useIsFocused() && !isOnline ? HEADING : null)
	if (isOnline) return null
	return (
		<View role='alert' accessible style={styles.banner}>
			<Icon name='wifiOff' size={20} color='onDangerSurface' />
			<View style={styles.texts}>
				<AppText variant='label' {...TEXT_PROPS}>
					{HEADING}
				</AppText>
				{message && (
					<AppText variant='caption' {...TEXT_PROPS}>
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
