import { Switch, View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'

interface Props {
	label: string
	description: string
	value: boolean
	onChange: (value: boolean) => void
}

/** The whole row is the control; the native switch only displays its state. */
export function SwitchRow({ label, description, value, onChange }: Props) {
	const { theme } = useUnistyles()
	return (
		<Touchable
			role='switch'
			aria-label={label}
			aria-checked={value}
			accessibilityHint={description}
			onPress={() => onChange(!value)}
			style={styles.row}>
			<View style={styles.texts}>
				<AppText variant='bodyStrong'>{label}</AppText>
				<AppText variant='caption' color='textSecondary'>
					{description}
				</AppText>
			</View>
			<View aria-hidden pointerEvents='none'>
				<Switch
					value={value}
					thumbColor={theme.colors.onPrimary}
					trackColor={{ false: theme.colors.outline, true: theme.colors.primary }}
				/>
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.spacing.md,
		padding: theme.spacing.md,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.surface
	},
	texts: { flex: 1 }
}))
