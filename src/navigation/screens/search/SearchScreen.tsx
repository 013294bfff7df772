import { useScrollToTop } from '@react-navigation/native'
import { useRef } from 'react'
import { View } from 'react-native'
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef
} from 'react-native-keyboard-controller'
import { StyleSheet } from 'react-native-unistyles'

import type { SearchMode } from '@/api/filters'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { ChipScroller } from '@/components/atoms/ChipScroller'
import { Screen } from '@/components/atoms/Screen'
import { OfflineBanner } from '@/components/molecules/OfflineBanner'
import { SegmentedControl } from '@/components/molecules/SegmentedControl'
import { ActiveFilterChips } from '@/components/organisms/ActiveFilterChips'
import { QueryField } from '@/components/organisms/QueryField'
import { useQueryInput } from '@/hooks/useQueryInput'
import type { SearchScreenProps } from '@/navigation/routes'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { hasTitleFilters, selectActiveFilters } from '@/store/filters/filters.selectors'
import { selectFilters } from '@/store/filters/filters.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { searchModeChanged, selectSearchMode } from '@/store/search/search.slice'
import type { SearchQuery } from '@/store/search/searchQuery'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

import { QueryHistory } from './QueryHistory'
import { QuickPicksEntry } from './QuickPicksEntry'
import { TitleSuggestions } from './TitleSuggestions'

const MODE_OPTIONS = [
	{ value: 'exact', label: 'Exact' },
	{ value: 'meaning', label: 'Meaning' }
] as const

const HEADLINES: Record<SearchMode, string> = {
	meaning: 'What are you in\nthe mood for?',
	exact: 'Which title are\nyou looking for?'
}

/** The space that is kept between the field and the keyboard, for the first suggestions. */
const KEYBOARD_CLEARANCE = 150

export function SearchScreen({ navigation }: SearchScreenProps<'Search'>) {
	const dispatch = useAppDispatch()
	const mode = useAppSelector(selectSearchMode)
	const isOnline = useAppSelector(selectIsOnline)
	const activeFilters = useAppSelector(selectActiveFilters)
	const canBrowse = useAppSelector(state => hasTitleFilters(selectFilters(state)))
	const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
	useScrollToTop(scrollViewRef)

	const openResults = (query: SearchQuery) => navigation.navigate('Results', { query })
	const input = useQueryInput({
		// Results has its own field. An empty one here shows Quick Picks and the history on return.
		shouldClearOnSubmit: true,
		onSubmit: text => openResults({ kind: 'text', mode, text })
	})

	return (
		<Screen testID='search-screen'>
			<OfflineBanner message='Search needs a connection. My Lists still works.' />
			<KeyboardAwareScrollView
				ref={scrollViewRef}
				bottomOffset={KEYBOARD_CLEARANCE}
				keyboardDismissMode='on-drag'
				keyboardShouldPersistTaps='handled'>
				<View style={styles.header}>
					<AppText color='accent' allowFontScaling={false} style={styles.wordmark}>
						Logline
					</AppText>
					<AppText
						variant='display'
						role='heading'
						maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
						style={styles.headline}>
						{HEADLINES[mode]}
					</AppText>
					<SegmentedControl
						label='Search mode'
						options={MODE_OPTIONS}
						value={mode}
						onChange={nextMode => dispatch(searchModeChanged(nextMode))}
					/>
					<QueryField mode={mode} input={input} />
				</View>
				{activeFilters.length > 0 && (
					<View style={styles.filterRow}>
						<View style={styles.chips}>
							<ChipScroller>
								<ActiveFilterChips activeFilters={activeFilters} />
							</ChipScroller>
						</View>
						{canBrowse && input.text === '' && (
							<Button
								label='Browse'
								accessibilityLabel='Browse with these filters'
								variant='text'
								size='small'
								disabled={!isOnline}
								onPress={() => openResults({ kind: 'text', mode: 'meaning', text: '' })}
							/>
						)}
					</View>
				)}
				{input.text === '' ? (
					<View style={styles.body}>
						<QuickPicksEntry onRepeat={picks => openResults({ kind: 'quickPicks', picks })} />
						<QueryHistory mode={mode} onSelect={input.submitText} />
					</View>
				) : (
					<View style={styles.body}>
						<Button
							label='Search'
							icon='search'
							disabled={!isOnline}
							onPress={() => input.submitText(input.text)}
						/>
						{mode === 'exact' && isOnline && <TitleSuggestions text={input.text} />}
					</View>
				)}
			</KeyboardAwareScrollView>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	header: {
		gap: theme.spacing.md,
		paddingTop: theme.spacing.md,
		paddingBottom: 6,
		paddingHorizontal: theme.spacing.lg
	},
	wordmark: { fontFamily: theme.fonts.display, fontSize: 24, lineHeight: 30 },
	headline: { marginBottom: theme.spacing.xs },
	filterRow: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.xs },
	chips: { flex: 1 },
	body: {
		gap: theme.spacing.md,
		paddingTop: 6,
		paddingBottom: theme.spacing.lg,
		paddingHorizontal: theme.spacing.lg
	}
}))
