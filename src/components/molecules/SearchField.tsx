import { useRef, useState, type ReactNode } from 'react'
import { View, type TextInput } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { Icon } from '@/components/atoms/Icon'
import { IconButton } from '@/components/atoms/IconButton'
import { TextField, type TextFieldProps } from '@/components/atoms/TextField'

interface Props extends Omit<TextFieldProps, 'isBare' | 'onFocus' | 'ref' | 'style'> {
	label: string
	value: string
	onChangeText: (text: string) => void
	onSubmit?: () => void
	trailing?: ReactNode
}

export function SearchField({ label, onSubmit, trailing, hasError = false, ...props }: Props) {
	const inputRef = useRef<TextInput>(null)
	// The clear button appears on the first focus, which leaves more width for the initial text.
	const [wasFocused, setWasFocused] = useState(false)

	function clearText() {
		props.onChangeText('')
		inputRef.current?.focus()
	}

	return (
		<View style={styles.field(hasError)}>
			<Icon name='search' size={22} color='textSecondary' />
			<TextField
				ref={inputRef}
				isBare
				aria-label={label}
				role='searchbox'
				enterKeyHint='search'
				autoCapitalize='none'
				autoComplete='off'
				maxFontSizeMultiplier={1.5}
				onFocus={() => setWasFocused(true)}
				onSubmitEditing={onSubmit}
				{...props}
				style={styles.input}
			/>
			{wasFocused && props.value !== '' && (
				<IconButton
					icon='close'
					iconSize={18}
					color='textSecondary'
					label='Clear text'
					onPress={clearText}
				/>
			)}
			{trailing}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	field: (hasError: boolean) => ({
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: 10,
		borderWidth: 1,
		borderRadius: theme.radius.md,
		borderColor: hasError ? theme.colors.danger : theme.colors.surface,
		backgroundColor: theme.colors.surface
	}),
	input: { flex: 1, minHeight: theme.sizes.control - 2, marginLeft: theme.spacing.sm }
}))
