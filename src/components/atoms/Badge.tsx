import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from './AppText'

export function Badge({ label }: { label: string }) {
	return (
		<View style={styles.badge}>
			<AppText variant='micro'>{label}</AppText>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	badge: {
		paddingHorizontal: 5,
		borderWidth: 1,
		borderRadius: 4,
		borderColor: theme.colors.outline
	}
}))
