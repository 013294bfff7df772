import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

/** The header of a pushed screen: a back button and the screen's name. */
export function PageHeader({ title, subtitle }: { title: string; subtitle?: string }) {
	const navigation = useNavigation()
	const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE }
	return (
		<View style={styles.header}>
			<IconButton icon='arrowBack' label='Back' onPress={() => navigation.goBack()} />
			<View style={styles.texts}>
				<AppText variant={subtitle ? 'heading' : 'title'} role='heading' {...textProps}>
					{title}
				</AppText>
				{subtitle && (
					<AppText variant='caption' color='textSecondary' {...textProps}>
						{subtitle}
					</AppText>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.spacing.xs,
		paddingVertical: theme.spacing.sm,
		paddingLeft: theme.spacing.xs,
		paddingRight: theme.spacing.lg
	},
	texts: { flex: 1 }
}))
