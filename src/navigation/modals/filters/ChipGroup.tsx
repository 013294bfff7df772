import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { Chip } from '@/components/atoms/Chip'
import { formatTag } from '@/utils/format'
import { toggleValue } from '@/utils/toggleValue'

interface Props<Option extends string> {
	options: readonly Option[]
	selected: readonly Option[]
	onChange: (selected: Option[]) => void
}

/** A wrapping multi-select. */
export function ChipGroup<Option extends string>({ options, selected, onChange }: Props<Option>) {
	return (
		<View style={styles.chips}>
			{options.map(option => (
				<Chip
					key={option}
					role='checkbox'
					label={formatTag(option)}
					isSelected={selected.includes(option)}
					onPress={() => onChange(toggleValue(selected, option))}
				/>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm }
}))
