import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { TextField } from '@/components/atoms/TextField'

import { getMaxYear, MIN_YEAR, type YearTexts } from './yearRange'

interface Props {
	texts: YearTexts
	invalidFields: readonly (keyof YearTexts)[]
	onChange: (texts: YearTexts) => void
}

export function YearFields({ texts, invalidFields, onChange }: Props) {
	const renderField = (field: keyof YearTexts, label: string, placeholderYear: number) => (
		<TextField
			aria-label={label}
			inputMode='numeric'
			enterKeyHint='done'
			maxLength={4}
			placeholder={String(placeholderYear)}
			value={texts[field]}
			hasError={invalidFields.includes(field)}
			onChangeText={text => onChange({ ...texts, [field]: text.replace(/\D/g, '') })}
			style={styles.field}
		/>
	)
	return (
		<View style={styles.fields}>
			{renderField('from', 'From year', MIN_YEAR)}
			<AppText color='textSecondary' aria-hidden>
				to
			</AppText>
			{renderField('to', 'To year', getMaxYear())}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	fields: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
	field: { flex: 1 }
}))
