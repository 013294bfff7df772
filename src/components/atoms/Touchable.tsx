import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
	style?: StyleProp<ViewStyle>
}

/** A `Pressable` with the button role that dims while pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
	return (
		<Pressable
			role='button'
			disabled={disabled}
			{...pressableProps}
			style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
		/>
	)
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.65 },
	disabled: { opacity: 0.4 }
})
