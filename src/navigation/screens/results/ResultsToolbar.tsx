import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { SORT_OPTIONS } from '@/api/filters'
import { AppText } from '@/components/atoms/AppText'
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

import type { SearchResults } from './useSearchResults'

interface Props {
	params: ResultsParams
	search: SearchResults
	onChangeParams: (params: ResultsParams) => void
}

function formatMatchCount({ matchCount, hasUncountedMatches }: SearchResults): string {
	if (hasUncountedMatches) return `${matchCount}+ matches`
	return matchCount === 1 ? '1 match' : `${matchCount.toLocaleString('en-US')} matches`
}

/** The sort order, one removable chip for everything that narrows the search, and the count. */
export function ResultsToolbar({ params, search, onChangeParams }: Props) {
	const { query, disabledInferredFilters = [] } = params
	const dispatch = useAppDispatch()
	const { sort } = useAppSelector(selectFilters)
	const activeFilters = useAppSelector(selectActiveFilters)
	const [isSortMenuVisible, setIsSortMenuVisible] = useState(false)

	return (
		<View style={styles.toolbar}>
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
				<ActiveFilterChips
					activeFilters={activeFilters.filter(({ removal }) => !('sort' in removal))}
				/>
				{search.status === 'ready' && (
					<AppText variant='caption' color='textSecondary' aria-live='polite' style={styles.count}>
						{formatMatchCount(search)}
					</AppText>
				)}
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

const styles = StyleSheet.create({
	toolbar: { paddingBottom: 2 },
	count: { marginLeft: 'auto' }
})
