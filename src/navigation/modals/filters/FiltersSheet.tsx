import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'

import { DEPTHS, formatDepth, SORT_OPTIONS } from '@/api/filters'
import { CERTIFICATIONS } from '@/api/taxonomy'
import { AppText } from '@/components/atoms/AppText'
import { ActionBar } from '@/components/molecules/ActionBar'
import { SectionHeader } from '@/components/molecules/SectionHeader'
import { SegmentedControl } from '@/components/molecules/SegmentedControl'
import { BottomSheet } from '@/components/organisms/BottomSheet'
import type { RootScreenProps } from '@/navigation/routes'
import {
	createDefaultFilters,
	filtersChanged,
	selectFilters,
	type Filters
} from '@/store/filters/filters.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectDefaultDepth } from '@/store/settings/settings.slice'
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme/tokens'

import { CheckboxRow } from './CheckboxRow'
import { ChipGroup } from './ChipGroup'
import { GenreSection } from './GenreSection'
import { VibeSection } from './VibeSection'
import { YearFields } from './YearFields'
import { parseYearRange, type YearTexts } from './yearRange'

const TYPE_OPTIONS = [
	{ value: 'movie', label: 'Movies' },
	{ value: 'tv', label: 'TV' },
	{ value: 'both', label: 'Both' }
] as const

const DEPTH_OPTIONS = DEPTHS.map(depth => ({
	value: depth,
	label: depth === 'all' ? 'All' : String(depth),
	accessibilityLabel: formatDepth(depth)
}))

const RUNTIME_OPTIONS = [
	{ value: 30, label: '30m', accessibilityLabel: '30 minutes' },
	{ value: 60, label: '1h', accessibilityLabel: '1 hour' },
	{ value: 90, label: '1½h', accessibilityLabel: '90 minutes' },
	{ value: 120, label: '2h', accessibilityLabel: '2 hours' },
	{ value: 150, label: '2½h', accessibilityLabel: '150 minutes' },
	{ value: null, label: 'Any', accessibilityLabel: 'Any runtime' }
]

/** Space below a focused field for the action bar, and for its error or the matching vibes. */
const KEYBOARD_CLEARANCE = 140

function formatYearTexts({ yearFrom, yearTo }: Filters): YearTexts {
	return { from: String(yearFrom ?? ''), to: String(yearTo ?? '') }
}

function Section({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
	return (
		<View>
			<SectionHeader title={title} hint={hint} />
			{children}
		</View>
	)
}

/** Edits a draft of the filters. Only Apply stores it, which re-runs the open search. */
export function FiltersSheet({ navigation }: RootScreenProps<'Filters'>) {
	const dispatch = useAppDispatch()
	const insets = useSafeAreaInsets()
	const appliedFilters = useAppSelector(selectFilters)
	const defaultDepth = useAppSelector(selectDefaultDepth)
	const [draft, setDraft] = useState(appliedFilters)
	const [yearTexts, setYearTexts] = useState(formatYearTexts(appliedFilters))
	const { error: yearError, ...years } = parseYearRange(yearTexts)
	const changeDraft = (changes: Partial<Filters>) => setDraft({ ...draft, ...changes })

	function resetDraft() {
		const defaultFilters = createDefaultFilters(defaultDepth)
		setDraft(defaultFilters)
		setYearTexts(formatYearTexts(defaultFilters))
	}

	function applyDraft() {
		dispatch(filtersChanged({ ...draft, ...years }))
		navigation.goBack()
	}

	return (
		<BottomSheet title='Filters'>
			<KeyboardAwareScrollView
				bottomOffset={KEYBOARD_CLEARANCE}
				keyboardDismissMode='on-drag'
				keyboardShouldPersistTaps='handled'>
				<View style={styles.sections}>
					<SegmentedControl
						label='Type'
						options={TYPE_OPTIONS}
						value={draft.type}
						onChange={type => changeDraft({ type })}
					/>
					<GenreSection filters={draft} onChange={changeDraft} />
					<VibeSection vibes={draft.vibes} onChange={vibes => changeDraft({ vibes })} />
					<Section title='Years'>
						<YearFields texts={yearTexts} error={yearError} onChange={setYearTexts} />
					</Section>
					<Section title='Certification'>
						<ChipGroup
							options={CERTIFICATIONS}
							selected={draft.certifications}
							onChange={certifications => changeDraft({ certifications })}
						/>
					</Section>
					<Section title='Sort'>
						<SegmentedControl
							label='Sort'
							options={SORT_OPTIONS}
							value={draft.sort}
							onChange={sort => changeDraft({ sort })}
						/>
					</Section>
					<Section title='Depth' hint='How many top matches to keep'>
						<SegmentedControl
							label='Depth'
							options={DEPTH_OPTIONS}
							value={draft.depth}
							onChange={depth => changeDraft({ depth })}
						/>
					</Section>
					<Section title='Maximum runtime'>
						<SegmentedControl
							label='Maximum runtime'
							options={RUNTIME_OPTIONS}
							value={draft.maxRuntimeMin}
							onChange={maxRuntimeMin => changeDraft({ maxRuntimeMin })}
						/>
					</Section>
					<View style={styles.checkboxes}>
						<CheckboxRow
							label='Hidden gems'
							description='Only well-rated titles that few people know'
							value={draft.hiddenGemsOnly}
							onChange={hiddenGemsOnly => changeDraft({ hiddenGemsOnly })}
						/>
						<CheckboxRow
							label="Hide titles I've rated"
							description='Your ratings stay on this device'
							value={draft.excludeRated}
							onChange={excludeRated => changeDraft({ excludeRated })}
						/>
					</View>
				</View>
			</KeyboardAwareScrollView>
			<KeyboardStickyView offset={{ opened: Math.max(insets.bottom - spacing.md, 0) }}>
				<ActionBar
					primaryAction={{ label: 'Apply', disabled: yearError !== null, onPress: applyDraft }}
					secondaryAction={{ label: 'Reset', onPress: resetDraft }}>
					{/* The fields and their error may be scrolled out of view. */}
					{yearError && (
						<AppText
							variant='caption'
							color='textSecondary'
							maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
							style={styles.applyHint}>
							Check the years to apply
						</AppText>
					)}
				</ActionBar>
			</KeyboardStickyView>
		</BottomSheet>
	)
}

const styles = StyleSheet.create(theme => ({
	sections: { gap: theme.spacing.xs, padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
	applyHint: { paddingHorizontal: theme.spacing.lg, textAlign: 'right' },
	checkboxes: { gap: theme.spacing.sm, paddingTop: theme.spacing.md }
}))
