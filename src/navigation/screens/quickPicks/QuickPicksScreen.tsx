import { usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { QuickPick } from '@/api/filters'
import { AppText } from '@/components/atoms/AppText'
import { ChipScroller } from '@/components/atoms/ChipScroller'
import { IconButton } from '@/components/atoms/IconButton'
import { RemovableChip } from '@/components/atoms/RemovableChip'
import { Screen } from '@/components/atoms/Screen'
import { ActionBar } from '@/components/molecules/ActionBar'
import { OfflineBanner } from '@/components/molecules/OfflineBanner'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { RootScreenProps } from '@/navigation/routes'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { lastQuickPicksChanged } from '@/store/settings/settings.slice'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'
import { formatTag } from '@/utils/format'

import { PickGrid } from './PickGrid'
import { QUICK_PICK_STEPS } from './quickPickSteps'
import { StepProgress } from './StepProgress'

const GENRE_STEP_INDEX = 1

export function QuickPicksScreen({ navigation, route }: RootScreenProps<'QuickPicks'>) {
	const dispatch = useAppDispatch()
	const isOnline = useAppSelector(selectIsOnline)
	const chipScrollerRef = useRef<ScrollView>(null)
	const initialMood = route.params?.mood
	const [stepIndex, setStepIndex] = useState(initialMood ? GENRE_STEP_INDEX : 0)
	const [picks, setPicks] = useState<QuickPick[]>(
		initialMood ? [{ kind: 'mood', value: initialMood }] : []
	)
	const step = QUICK_PICK_STEPS[stepIndex] ?? QUICK_PICK_STEPS[0]
	const nextStep = QUICK_PICK_STEPS[stepIndex + 1]
	useAnnouncement(step.heading)

	// The Back button, Android Back and the iOS edge swipe all remove the last pick first.
	usePreventRemove(picks.length > 0, ({ data: { action } }) => {
		if (action.type !== 'GO_BACK' && action.type !== 'POP') return navigation.dispatch(action)
		const lastPick = picks[picks.length - 1]
		setPicks(picks.slice(0, -1))
		setStepIndex(QUICK_PICK_STEPS.findIndex(({ kind }) => kind === lastPick?.kind))
	})

	function togglePick(pick: QuickPick) {
		const otherPicks = picks.filter(({ kind, value }) => kind !== pick.kind || value !== pick.value)
		if (otherPicks.length < picks.length) return setPicks(otherPicks)
		setPicks([...picks, pick])
		if (pick.kind === 'mood') setStepIndex(GENRE_STEP_INDEX)
	}

	function showResults() {
		dispatch(lastQuickPicksChanged(picks))
		navigation.popTo('Tabs', {
			screen: 'SearchTab',
			params: { screen: 'Results', params: { query: { kind: 'quickPicks', picks } } }
		})
	}

	return (
		<View testID='quick-picks-screen' style={styles.screen}>
			<Screen>
				<View style={styles.header}>
					<IconButton icon='arrowBack' label='Back' onPress={() => navigation.goBack()} />
					<StepProgress stepIndex={stepIndex} onSelect={setStepIndex} />
					<AppText
						variant='caption'
						color='textSecondary'
						maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
						style={styles.stepCount}>
						Step {stepIndex + 1} of {QUICK_PICK_STEPS.length}
					</AppText>
				</View>
				<OfflineBanner />
				<ScrollView key={step.kind} contentContainerStyle={styles.content}>
					<AppText variant='display' role='heading'>
						{step.heading}
					</AppText>
					<PickGrid kind={step.kind} picks={picks} onToggle={togglePick} />
				</ScrollView>
			</Screen>
			<ActionBar
				primaryAction={{
					label: 'Show results',
					disabled: picks.length === 0 || !isOnline,
					onPress: showResults
				}}
				secondaryAction={
					nextStep && { label: nextStep.name, onPress: () => setStepIndex(stepIndex + 1) }
				}>
				<ChipScroller
					ref={chipScrollerRef}
					onContentSizeChange={() => chipScrollerRef.current?.scrollToEnd()}>
					{picks.map(pick => (
						<RemovableChip
							key={`${pick.kind}:${pick.value}`}
							label={formatTag(pick.value)}
							onRemove={() => togglePick(pick)}
						/>
					))}
					{picks.length === 0 && (
						<View style={styles.placeholder}>
							<AppText
								variant='callout'
								color='textSecondary'
								maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
								Your picks appear here
							</AppText>
						</View>
					)}
				</ChipScroller>
			</ActionBar>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	screen: { flex: 1 },
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.spacing.sm,
		paddingTop: theme.spacing.xs,
		paddingLeft: 6,
		paddingRight: theme.spacing.lg
	},
	stepCount: { marginLeft: theme.spacing.xs, fontVariant: ['tabular-nums'] },
	content: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
	placeholder: { minHeight: theme.sizes.touchTarget, justifyContent: 'center' }
}))
