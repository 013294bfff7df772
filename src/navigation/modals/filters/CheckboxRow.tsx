import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'

interface Props {
	label: string
	description: string
	value: boolean
	onChange: (value: boolean) => void
}

/** A checkbox, because a switch would imply that the change takes effect before Apply. */
export function CheckboxRow({ label, description, value, onChange }: Props) {
	return (
		<Touchable
			role='checkbox'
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
			<View style={styles.box(value)}>
				{value && <Icon name='check' size={20} color='onPrimary' />}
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
	texts: { flex: 1 },
	box: (isChecked: boolean) => ({
		width: 24,
		height: 24,
		alignItems: 'center',
		justifyContent: 'center',
		borderWidth: 2,
		borderRadius: theme.radius.sm,
		borderColor: isChecked ? theme.colors.primary : theme.colors.textSecondary,
		backgroundColor: isChecked ? theme.colors.primary : 'transparent'
	})
}))
