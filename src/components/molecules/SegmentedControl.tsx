import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

interface Props<Value> {
	label: string
	options: readonly { value: Value; label: string; accessibilityLabel?: string }[]
	value: Value
	onChange: (value: Value) => void
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
	return (
		<View role='radiogroup' aria-label={label} style={styles.track}>
			{options.map(option => {
				const isSelected = option.value === value
				return (
					<Touchable
						key={option.label}
						role='radio'
						aria-label={option.accessibilityLabel ?? option.label}
						aria-checked={isSelected}
						onPress={() => onChange(option.value)}
						style={styles.segment}>
						<View style={styles.thumb(isSelected)}>
							<AppText
								variant='label'
								color={isSelected ? 'text' : 'textSecondary'}
								numberOfLines={1}
								maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
								{option.label}
							</AppText>
						</View>
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	track: {
		flexDirection: 'row',
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.track
	},
	segment: { flex: 1, height: theme.sizes.touchTarget, padding: 3 },
	thumb: (isSelected: boolean) => ({
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: theme.radius.sm,
		backgroundColor: isSelected ? theme.colors.thumb : 'transparent'
	})
}))
