import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { TextField } from '@/components/atoms/TextField'
import { FieldError } from '@/components/molecules/FieldError'

import { getMaxYear, MIN_YEAR, type YearRange, type YearTexts } from './yearRange'

const YEAR_LENGTH = 4

interface Props {
	texts: YearTexts
	error: YearRange['error']
	onChange: (texts: YearTexts) => void
}

export function YearFields({ texts, error, onChange }: Props) {
	const [focusedField, setFocusedField] = useState<keyof YearTexts | null>(null)
	// A year that is still being typed gets the message as a hint, not as an error.
	const invalidFields = (error?.fields ?? []).filter(
		field => field !== focusedField || texts[field].length === YEAR_LENGTH
	)

	const renderField = (field: keyof YearTexts, label: string, placeholderYear: number) => (
		<TextField
			aria-label={label}
			inputMode='numeric'
			enterKeyHint='done'
			maxLength={YEAR_LENGTH}
			placeholder={String(placeholderYear)}
			value={texts[field]}
			hasError={invalidFields.includes(field)}
			onChangeText={text => onChange({ ...texts, [field]: text.replace(/\D/g, '') })}
			onFocus={() => setFocusedField(field)}
			onBlur={() => setFocusedField(current => (current === field ? null : current))}
			style={styles.field}
		/>
	)

	return (
		<>
			<View style={styles.fields}>
				{renderField('from', 'From year', MIN_YEAR)}
				<AppText color='textSecondary' aria-hidden>
					to
				</AppText>
				{renderField('to', 'To year', getMaxYear())}
			</View>
			{error && invalidFields.length > 0 && <FieldError message={error.message} />}
			{error && invalidFields.length === 0 && (
				<AppText variant='caption' color='textSecondary' style={styles.hint}>
					{error.message}
				</AppText>
			)}
		</>
	)
}

const styles = StyleSheet.create(theme => ({
	fields: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
	field: { flex: 1 },
	hint: { paddingTop: 6 }
}))
