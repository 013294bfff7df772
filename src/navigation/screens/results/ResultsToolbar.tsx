import { useState } from 'react'
import { View } from 'react-native'

import { SORT_OPTIONS } from '@/api/filters'
import type { InferredFilter } from '@/api/searchApi'
import { Chip } from '@/components/atoms/Chip'
import { ChipScroller } from '@/components/atoms/ChipScroller'
import { RemovableChip } from '@/components/atoms/RemovableChip'
import { ActiveFilterChips } from '@/components/organisms/ActiveFilterChips'
import { OptionMenu } from '@/components/organisms/OptionMenu'
import type { ResultsParams } from '@/navigation/routes'
import { selectActiveFilters } from '@/store/filters/filters.selectors'
import { filtersChanged, selectFilters } from '@/store/filters/filters.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { getQueryMode, switchQueryMode } from '@/store/search/searchQuery'
import { capitalize, formatTag } from '@/utils/format'

interface Props {
	params: ResultsParams
	inferredFilters: readonly InferredFilter[]
	onChangeParams: (params: ResultsParams) => void
}

/** The sort order, and one removable chip for everything that narrows the search. */
export function ResultsToolbar({ params, inferredFilters, onChangeParams }: Props) {
	const { query, disabledInferredFilters = [] } = params
	const dispatch = useAppDispatch()
	const { sort } = useAppSelector(selectFilters)
	const activeFilters = useAppSelector(selectActiveFilters)
	const [isSortMenuVisible, setIsSortMenuVisible] = useState(false)

	return (
		<View>
			<ChipScroller>
				<Chip
					icon='sort'
					label={capitalize(sort)}
					accessibilityLabel={`Sort by ${sort}`}
					onPress={() => setIsSortMenuVisible(true)}
				/>
				{getQueryMode(query) === 'exact' && (
					<RemovableChip
						label='Exact mode'
						onRemove={() => onChangeParams({ query: switchQueryMode(query) })}
					/>
				)}
				{query.kind === 'quickPicks' &&
					query.picks.map(pick => (
						<RemovableChip
							key={`${pick.kind}:${pick.value}`}
							label={formatTag(pick.value)}
							onRemove={() =>
								onChangeParams({
									query: { ...query, picks: query.picks.filter(other => other !== pick) }
								})
							}
						/>
					))}
				{inferredFilters.map(({ key, label }) => (
					<RemovableChip
						key={key}
						label={label}
						onRemove={() =>
							onChangeParams({ query, disabledInferredFilters: [...disabledInferredFilters, key] })
						}
					/>
				))}
				<ActiveFilterChips
					activeFilters={activeFilters.filter(({ removal }) => !('sort' in removal))}
				/>
			</ChipScroller>
			<OptionMenu
				isVisible={isSortMenuVisible}
				title='Sort by'
				options={SORT_OPTIONS}
				value={sort}
				onSelect={nextSort => dispatch(filtersChanged({ sort: nextSort }))}
				onClose={() => setIsSortMenuVisible(false)}
			/>
		</View>
	)
}
