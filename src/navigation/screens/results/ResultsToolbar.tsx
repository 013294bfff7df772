import { useState } from 'react'
import { View } from 'react-native'

import { SORT_OPTIONS } from '@/api/filters'
import { Chip } from '@/components/atoms/Chip'
import { ChipScroller } from '@/components/atoms/ChipScroller'
import { RemovableChip } from '@/components/atoms/RemovableChip'
import { ActiveFilterChips } from '@/components/organisms/ActiveFilterChips'
import { OptionMenu } from '@/components/organisms/OptionMenu'
import type { ResultsParams } from '@/navigation/routes'
import { listActiveFilters } from '@/store/filters/filters.selectors'
import { filtersChanged } from '@/store/filters/filters.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { getQueryMode, switchQueryMode } from '@/store/search/searchQuery'
import { selectDefaultDepth } from '@/store/settings/settings.slice'
import { capitalize, formatTag } from '@/utils/format'

import type { SearchResults } from './useSearchResults'

interface Props {
	params: ResultsParams
	search: SearchResults
	onChangeParams: (params: ResultsParams) => void
}

/** The sort order, and one removable chip for everything that narrows the search. */
export function ResultsToolbar({ params, search, onChangeParams }: Props) {
	const { query, disabledInferredFilters = [] } = params
	const dispatch = useAppDispatch()
	const defaultDepth = useAppSelector(selectDefaultDepth)
	const { sort } = search.filters
	// The sort order has a chip of its own.
	const activeFilters = listActiveFilters({ ...search.filters, sort: 'relevance' }, defaultDepth)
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
				{search.inferredFilters.map(({ key, label }) => (
					<RemovableChip
						key={key}
						label={label}
						onRemove={() =>
							onChangeParams({ query, disabledInferredFilters: [...disabledInferredFilters, key] })
						}
					/>
				))}
				<ActiveFilterChips activeFilters={activeFilters} />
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
