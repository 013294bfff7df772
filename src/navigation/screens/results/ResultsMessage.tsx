import type { SearchMode } from '@/api/filters'
import { EmptyState, type EmptyStateAction } from '@/components/molecules/EmptyState'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { hasTitleFilters } from '@/store/filters/filters.selectors'
import {
	createDefaultFilters,
	filtersChanged,
	selectFilters,
	type Filters
} from '@/store/filters/filters.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import type { SearchResults } from './useSearchResults'

export const UNAVAILABLE_MESSAGE = 'Search is unavailable, try again'

const IDLE_MESSAGES: Record<SearchMode, string> = {
	meaning: 'Describe a mood, a vibe or a plot above.',
	exact: 'Type the name of a movie or show above.'
}

const NO_MATCH_MESSAGES: Record<SearchMode, string> = {
	meaning: 'Try other words. If you typed a title, Exact mode finds it by name.',
	exact: 'No title has a name like that. If you described it, Meaning mode can find it.'
}

interface Props {
	search: SearchResults
	mode: SearchMode
	onSwitchMode: () => void
}

/** The states of Results without rows: nothing to search for, a failure, or no match. */
export function ResultsMessage({ search, mode, onSwitchMode }: Props) {
	const dispatch = useAppDispatch()
	const filters = useAppSelector(selectFilters)
	const isOnline = useAppSelector(selectIsOnline)
	const switchAction: EmptyStateAction = {
		label: mode === 'exact' ? 'Switch to Meaning mode' : 'Switch to Exact mode',
		onPress: onSwitchMode
	}
	const createFilterAction = (label: string, changes: Partial<Filters>): EmptyStateAction => ({
		label,
		onPress: () => dispatch(filtersChanged(changes))
	})

	if (search.status === 'idle') {
		return (
			<EmptyState icon='search' title='What are you looking for?' message={IDLE_MESSAGES[mode]} />
		)
	}

	if (search.status === 'failed' && !isOnline) {
		return (
			<EmptyState
				icon='wifiOff'
				title='Waiting for a connection'
				message='This search will run as soon as you are back online.'
			/>
		)
	}

	if (search.status === 'failed') {
		const retryAction = { label: 'Retry', onPress: search.retryRequest }
		return (
			<EmptyState
				icon='cloudOff'
				title={UNAVAILABLE_MESSAGE}
				message='This is usually temporary.'
				actions={mode === 'meaning' ? [retryAction, switchAction] : [retryAction]}
			/>
		)
	}

	if (filters.excludeRated && search.hiddenCount > 0) {
		return (
			<EmptyState
				icon='star'
				title="You've rated every match"
				message='Titles you have rated are hidden by your filters.'
				actions={[createFilterAction('Show rated titles', { excludeRated: false }), switchAction]}
			/>
		)
	}

	const canLoosen = filters.vibes.length > 0 || filters.genreExclude.length > 0
	const filterAction = canLoosen
		? createFilterAction('Loosen filters', { vibes: [], genreExclude: [] })
		: createFilterAction('Clear filters', {
				...createDefaultFilters(filters.depth),
				sort: filters.sort
			})
	const isFiltered = hasTitleFilters(filters)
	return (
		<EmptyState
			icon='searchOff'
			title={search.titleMatches.length > 0 ? 'No other matches' : 'No matches'}
			message={isFiltered ? 'Nothing fits this search and your filters.' : NO_MATCH_MESSAGES[mode]}
			actions={isFiltered ? [filterAction, switchAction] : [switchAction]}
		/>
	)
}
