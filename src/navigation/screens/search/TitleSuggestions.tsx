import { useNavigation } from '@react-navigation/native'
import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo } from 'react'
import { ActivityIndicator, Keyboard, View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { TitleShortcut } from '@/components/molecules/TitleShortcut'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { useTitlePredicate } from '@/hooks/useTitlePredicate'
import { selectFilters } from '@/store/filters/filters.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { useSearchTitlesInfiniteQuery } from '@/store/search/search.api'
import {
	buildSearchParameters,
	isQueryLongEnough,
	normalizeQueryText
} from '@/store/search/searchQuery'
import { recentQueryAdded } from '@/store/settings/settings.slice'

const DEBOUNCE_MS = 300
const MAX_SUGGESTION_COUNT = 6

/** Titles whose names resemble `text`, requested while the user types. */
export function TitleSuggestions({ text }: { text: string }) {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const { theme } = useUnistyles()
	const filters = useAppSelector(selectFilters)
	const queryText = useDebouncedValue(normalizeQueryText(text), DEBOUNCE_MS)
	const parameters = useMemo(
		() =>
			buildSearchParameters(
				{ kind: 'text', mode: 'exact', text: queryText },
				{ ...filters, sort: 'relevance', depth: 10 }
			),
		[queryText, filters]
	)
	const isTitleVisible = useTitlePredicate(parameters.filters)
	const canSuggest = isQueryLongEnough(queryText)
	// `data` holds the previous suggestions during a request, so the list does not flicker.
	const { data, isError } = useSearchTitlesInfiniteQuery(canSuggest ? parameters : skipToken)

	function openTitle(title: Title) {
		Keyboard.dismiss()
		dispatch(recentQueryAdded(title.name))
		navigation.navigate('TitleDetail', { title })
	}

	if (!canSuggest) return null
	if (!data && !isError) {
		return <ActivityIndicator aria-label='Loading suggestions' color={theme.colors.textSecondary} />
	}

	const titles = (data?.pages[0]?.results ?? []).map(({ title }) => title).filter(isTitleVisible)
	if (isError || titles.length === 0) {
		return (
			<AppText variant='callout' color='textSecondary' style={styles.message}>
				{isError ? 'Suggestions are unavailable right now' : 'No title with a name like that'}
			</AppText>
		)
	}
	return (
		<View style={styles.list}>
			{titles.slice(0, MAX_SUGGESTION_COUNT).map(title => (
				<TitleShortcut key={title.id} title={title} onPress={openTitle} />
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	list: { gap: theme.spacing.sm },
	message: { textAlign: 'center' }
}))
