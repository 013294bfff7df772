import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list'
import { useCallback, useRef, useState, type ReactElement } from 'react'
import { RefreshControl, View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { useToast } from '@/hooks/useToast'
import type { SearchResult } from '@/store/search/searchPages'

import { ResultRow } from './ResultRow'
import { ResultsSkeleton } from './ResultsSkeleton'
import { UNAVAILABLE_MESSAGE } from './ResultsMessage'
import type { SearchResults } from './useSearchResults'

interface Props {
	search: SearchResults
	header: ReactElement
	bottomInset: number
	onOpenTitle: (title: Title) => void
}

const scrollAnchoring = { disabled: true }

function getResultKey(result: SearchResult): string {
	return result.title.id
}

export function ResultsList({ search, header, bottomInset, onOpenTitle }: Props) {
	const { theme } = useUnistyles()
	const { showToast } = useToast()
	const [isRefreshing, setIsRefreshing] = useState(false)
	const listRef = useRef<FlashListRef<SearchResult>>(null)
	useScrollToTop(listRef)

	const renderResult = useCallback<ListRenderItem<SearchResult>>(
		({ item }) => <ResultRow result={item} onOpen={onOpenTitle} />,
		[onOpenTitle]
	)

	async function refreshResults() {
		setIsRefreshing(true)
		const isRefreshed = await search.refreshResults()
		setIsRefreshing(false)
		if (!isRefreshed) showToast({ message: UNAVAILABLE_MESSAGE })
	}

	const footer = (
		<View style={styles.footer(bottomInset)}>
			{search.hasRequestFailed ? (
				<View style={styles.failure}>
					<AppText variant='callout' color='textSecondary' role='alert'>
						Couldn't load more results
					</AppText>
					<Button
						label='Retry'
						icon='refresh'
						variant='secondary'
						size='small'
						onPress={search.retryRequest}
					/>
				</View>
			) : (
				search.hasNextPage && <ResultsSkeleton rowCount={1} />
			)}
		</View>
	)

	return (
		<FlashList
			ref={listRef}
			testID='results-list'
			data={search.results}
			keyExtractor={getResultKey}
			renderItem={renderResult}
			ListHeaderComponent={header}
			ListFooterComponent={footer}
			onEndReached={search.loadNextPage}
			onEndReachedThreshold={1}
			maintainVisibleContentPosition={scrollAnchoring}
			keyboardDismissMode='on-drag'
			keyboardShouldPersistTaps='handled'
			refreshControl={
				<RefreshControl
					refreshing={isRefreshing}
					onRefresh={refreshResults}
					tintColor={theme.colors.textSecondary}
					colors={[theme.colors.accent]}
					progressBackgroundColor={theme.colors.surface}
				/>
			}
		/>
	)
}

const styles = StyleSheet.create(theme => ({
	footer: (bottomInset: number) => ({ paddingBottom: bottomInset + theme.spacing.sm }),
	failure: { alignItems: 'center', gap: theme.spacing.sm, padding: theme.spacing.lg }
}))
