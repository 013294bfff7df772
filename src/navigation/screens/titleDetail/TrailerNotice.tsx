import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { IconName } from '@/assets/icons/icons'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Icon } from '@/components/atoms/Icon'
import { useAnnouncement } from '@/hooks/useAnnouncement'

interface TrailerNoticeProps {
	icon: IconName
	message: string
	action?: { label: string; onPress(): void }
}

/** Replaces the trailer when it cannot play. */
export function TrailerNotice({ icon, message, action }: TrailerNoticeProps) {
	useAnnouncement(message)
	return (
		<View style={styles.notice}>
			<View accessible role='alert' style={styles.messageRow}>
				<Icon name={icon} size={20} color='textSecondary' />
				<AppText variant='label' color='textSecondary' style={styles.message}>
					{message}
				</AppText>
			</View>
			{action && <Button {...action} size='small' />}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	notice: {
		justifyContent: 'center',
		gap: theme.spacing.md,
		minHeight: theme.sizes.control,
		padding: theme.spacing.md,
		borderWidth: 1,
		borderRadius: theme.radius.md,
		borderColor: theme.colors.border
	},
	messageRow: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: theme.spacing.sm
	},
	message: { flexShrink: 1 }
}))
