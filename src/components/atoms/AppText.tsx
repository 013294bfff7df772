import { Text, type TextProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { ColorName } from '@/theme/themes'
import { HEADLINE_MAX_FONT_SCALE, MAX_FONT_SCALE, type TextVariant } from '@/theme/tokens'

interface Props extends TextProps {
	variant?: TextVariant
	color?: ColorName
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
	const maxFontScale = variant === 'display' ? HEADLINE_MAX_FONT_SCALE : MAX_FONT_SCALE
	return (
		<Text
			maxFontSizeMultiplier={maxFontScale}
			{...textProps}
			style={[styles.text(variant, color), style]}
		/>
	)
}

const styles = StyleSheet.create(theme => ({
	text: (variant: TextVariant, color: ColorName) => ({
		...theme.typography[variant],
		color: theme.colors[color]
	})
}))
