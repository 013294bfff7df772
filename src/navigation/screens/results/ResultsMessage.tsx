import type { ComponentProps } from 'react'

import type { SearchMode } from '@/api/filters'
import { EmptyState, type EmptyStateAction } from '@/components/molecules/EmptyState'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { ResultsParams } from '@/navigation/routes'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { hasTitleFilters } from '@/store/filters/filters.selectors'
import { createDefaultFilters, filtersChanged, type Filters } from '@/store/filters/filters.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { getQueryMode, switchQueryMode } from '@/store/search/searchQuery'
import { formatTag } from '@/utils/format'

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
	params: ResultsParams
	search: SearchResults
	onChangeParams: (params: ResultsParams) => void
}

/** The states of Results without rows: nothing to search for, a failure, or no match. */
export function ResultsMessage({ params, search, onChangeParams }: Props) {
	const dispatch = useAppDispatch()
	const isOnline = useAppSelector(selectIsOnline)
	const { query, disabledInferredFilters = [] } = params
	const { filters, inferredFilters } = search
	const mode = getQueryMode(query)
	const switchAction: EmptyStateAction = {
		label: mode === 'exact' ? 'Switch to Meaning mode' : 'Switch to Exact mode',
		onPress: () => onChangeParams({ query: switchQueryMode(query) })
	}
	const createFilterAction = (label: string, changes: Partial<Filters>): EmptyStateAction => ({
		label,
		onPress: () => dispatch(filtersChanged(changes))
	})

	/** Names what narrows the search, with the action that widens it. */
	function explainNoMatch(): { message: string; action?: EmptyStateAction } {
		if (hasTitleFilters(filters)) {
			const canLoosen = filters.vibes.length > 0 || filters.genreExclude.length > 0
			const clearedFilters = { ...createDefaultFilters(filters.depth), sort: filters.sort }
			return {
				message: 'Nothing fits this search and your filters.',
				action: canLoosen
					? createFilterAction('Loosen filters', { vibes: [], genreExclude: [] })
					: createFilterAction('Clear filters', clearedFilters)
			}
		}
		if (query.kind === 'quickPicks' && query.picks.length > 1) {
			return {
				message: 'Nothing fits all of these picks at once.',
				action: {
					label: `Try without ${formatTag(query.picks.at(-1)!.value)}`,
					onPress: () => onChangeParams({ query: { ...query, picks: query.picks.slice(0, -1) } })
				}
			}
		}
		if (inferredFilters.length > 0) {
			const keys = [...disabledInferredFilters, ...inferredFilters.map(({ key }) => key)]
			return {
				message: `Your words narrowed the search to: ${inferredFilters.map(({ label }) => label).join(', ')}.`,
				action: {
					label: 'Search more widely',
					onPress: () => onChangeParams({ query, disabledInferredFilters: keys })
				}
			}
		}
		return {
			message: query.kind === 'text' ? NO_MATCH_MESSAGES[mode] : 'Nothing in the catalog is close.'
		}
	}

	function describeState(): ComponentProps<typeof EmptyState> {
		if (search.status === 'idle') {
			return { icon: 'search', title: 'What are you looking for?', message: IDLE_MESSAGES[mode] }
		}
		if (search.status === 'failed' && !isOnline) {
			return {
				icon: 'wifiOff',
				title: 'Waiting for a connection',
				message: 'This search will run as soon as you are back online.'
			}
		}
		if (search.status === 'failed') {
			const retryAction = { label: 'Retry', onPress: search.retryRequest }
			return {
				icon: 'cloudOff',
				title: UNAVAILABLE_MESSAGE,
				message: 'This is usually temporary.',
				actions: mode === 'meaning' ? [retryAction, switchAction] : [retryAction]
			}
		}
		if (filters.excludeRated && search.hiddenCount > 0) {
			return {
				icon: 'star',
				title: "You've rated every match",
				message: 'Titles you have rated are hidden by your filters.',
				actions: [createFilterAction('Show rated titles', { excludeRated: false }), switchAction]
			}
		}
		const { message, action } = explainNoMatch()
		return {
			icon: 'searchOff',
			title: search.titleMatches.length > 0 ? 'No other matches' : 'No matches',
			message,
			actions: action ? [action, switchAction] : [switchAction]
		}
	}

	const state = describeState()
	useAnnouncement(state.title)
	return <EmptyState {...state} />
}
