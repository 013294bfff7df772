import type { Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

import { MAX_FONT_SCALE } from '@/theme/tokens'

export interface TextFieldProps extends TextInputProps {
	ref?: Ref<TextInput>
	hasError?: boolean
	/** Omits the fill and the border, for an input inside a container that draws them. */
	isBare?: boolean
}

export function TextField({ hasError = false, isBare = false, style, ...props }: TextFieldProps) {
	const { theme } = useUnistyles()
	return (
		<TextInput
			placeholderTextColor={theme.colors.textSecondary}
			cursorColor={theme.colors.accent}
			keyboardAppearance={theme.isDark ? 'dark' : 'light'}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			{...props}
			style={[styles.input, !isBare && styles.filled(hasError), style]}
		/>
	)
}

const styles = StyleSheet.create(theme => ({
	// No `lineHeight`: iOS misaligns the text of a single-line input that sets one.
	input: {
		minWidth: 0,
		minHeight: theme.sizes.control,
		paddingHorizontal: 0,
		paddingVertical: theme.spacing.sm,
		fontFamily: theme.fonts.regular,
		fontSize: theme.typography.body.fontSize,
		color: theme.colors.text
	},
	filled: (hasError: boolean) => ({
		paddingHorizontal: theme.spacing.md,
		borderWidth: 1,
		borderRadius: theme.radius.md,
		borderColor: hasError ? theme.colors.danger : theme.colors.surface,
		backgroundColor: theme.colors.surface
	})
}))
