import { useNavigation } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

import { EmptyState } from '@/components/molecules/EmptyState'
import { useAppSelector } from '@/store/hooks'
import { filterSavedTitles, type ListSort, sortSavedTitles } from '@/store/savedTitles/listQuery'
import type { SavedTitle } from '@/store/savedTitles/savedTitles.slice'
import type { RecordField } from '@/store/savedTitles/titleRecord'
import { selectReadProblem, selectSnapshotStatus } from '@/store/storage/storage.slice'

import { LIST_TABS } from './listTabs'
import { ListToolbar } from './ListToolbar'
import { SavedRow } from './SavedRow'
import { useSavedTitles } from './useSavedTitles'

// The bottom padding lets the last row scroll above the undo message.
const listContentStyle = { paddingBottom: 72 }

// FlashList otherwise anchors the first visible row, which hides a row that is added above it.
const scrollAnchoring = { disabled: true }

export function SavedList({ field }: { field: RecordField }) {
	const { theme } = useUnistyles()
	const isLoaded = useAppSelector(selectSnapshotStatus) === 'ready'
	const problem = useAppSelector(selectReadProblem)

	if (isLoaded) return <LoadedList field={field} />
	if (problem === 'readFailed' || problem === 'newerFormat') {
		return (
			<EmptyState
				icon='lock'
				title="Your lists can't be shown"
				message={
					problem === 'readFailed'
						? 'They are still on this device. Tap Retry above, or restart Logline.'
						: 'They are still on this device. Update Logline to see them again.'
				}
			/>
		)
	}
	return (
		<View role='progressbar' aria-label='Loading your lists' accessible style={styles.loading}>
			<ActivityIndicator size='large' color={theme.colors.accent} />
		</View>
	)
}

function LoadedList({ field }: { field: RecordField }) {
	const navigation = useNavigation()
	const savedTitles = useSavedTitles(field)
	const [text, setText] = useState('')
	const [sort, setSort] = useState<ListSort>('date')
	const sortedTitles = useMemo(
		() => sortSavedTitles(savedTitles, field, sort),
		[field, savedTitles, sort]
	)
	const matches = useMemo(
		() => filterSavedTitles(sortedTitles, field, text),
		[field, sortedTitles, text]
	)
	const tab = LIST_TABS[field]

	const list = useRef<FlashListRef<SavedTitle>>(null)
	useEffect(() => list.current?.scrollToTop(), [text])

	if (savedTitles.length === 0) {
		const openSearch = () =>
			navigation.navigate('Tabs', { screen: 'SearchTab', params: { screen: 'Search', pop: true } })
		return (
			<EmptyState
				icon={tab.icon}
				title={tab.emptyTitle}
				message={tab.emptyMessage}
				actions={[{ label: 'Go to Search', onPress: openSearch }]}
			/>
		)
	}

	return (
		<>
			<ListToolbar
				titleCount={savedTitles.length}
				text={text}
				onTextChange={setText}
				sorts={tab.sorts}
				sort={sort}
				onSortChange={setSort}
			/>
			{matches.length === 0 ? (
				<EmptyState
					icon='searchOff'
					title={`No match in ${tab.label}`}
					message='Check the spelling, or try fewer words.'
					actions={[{ label: 'Clear search', variant: 'secondary', onPress: () => setText('') }]}
				/>
			) : (
				<FlashList
					ref={list}
					// Recycled rows keep their old order in the view tree, which a screen reader follows.
					key={sort}
					data={matches}
					keyExtractor={({ title }) => title.id}
					renderItem={({ item }) => <SavedRow field={field} {...item} />}
					maintainVisibleContentPosition={scrollAnchoring}
					keyboardDismissMode='on-drag'
					keyboardShouldPersistTaps='handled'
					contentContainerStyle={listContentStyle}
				/>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	loading: { flex: 1, alignItems: 'center', justifyContent: 'center' }
})
