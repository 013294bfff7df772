import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { useAnnouncement } from '@/hooks/useAnnouncement'

export function FieldError({ message }: { message: string }) {
	useAnnouncement(message)
	return (
		<View role='alert' accessible style={styles.error}>
			<Icon name='error' size={16} color='danger' />
			<AppText variant='caption' color='danger' style={styles.message}>
				{message}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 6 },
	message: { flex: 1 }
})
