import { useNavigation } from '@react-navigation/native'
import { Keyboard, View } from 'react-native'

import type { SearchMode } from '@/api/filters'
import { IconButton } from '@/components/atoms/IconButton'
import { FieldError } from '@/components/molecules/FieldError'
import { SearchField } from '@/components/molecules/SearchField'
import type { QueryInput } from '@/hooks/useQueryInput'
import { selectActiveFilters } from '@/store/filters/filters.selectors'
import { useAppSelector } from '@/store/hooks'
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/store/search/searchQuery'

const PLACEHOLDERS: Record<SearchMode, string> = {
	meaning: 'Mood, vibe or plot',
	exact: 'Movie or show title'
}

export function QueryField({ mode, input }: { mode: SearchMode; input: QueryInput }) {
	const navigation = useNavigation()
	const activeFilterCount = useAppSelector(state => selectActiveFilters(state).length)

	function openFilters() {
		Keyboard.dismiss()
		navigation.navigate('Filters')
	}

	return (
		<View>
			<SearchField
				label='Search query'
				placeholder={PLACEHOLDERS[mode]}
				value={input.text}
				maxLength={MAX_QUERY_LENGTH}
				autoCorrect={mode === 'meaning'}
				submitBehavior='submit'
				hasError={input.isTooShort}
				onChangeText={input.changeText}
				onSubmit={() => input.submitText(input.text)}
				trailing={
					<IconButton
						icon='tune'
						label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} active` : 'Filters'}
						hasIndicator={activeFilterCount > 0}
						onPress={openFilters}
					/>
				}
			/>
			{input.isTooShort && <FieldError message={`Type at least ${MIN_QUERY_LENGTH} characters`} />}
		</View>
	)
}
