import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { IconButton } from '@/components/atoms/IconButton'
import { Touchable } from '@/components/atoms/Touchable'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectStorageProblem, type StorageProblem } from '@/store/storage/storage.slice'
import { retryStorage } from '@/store/storage/storage.thunks'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

const NOTICES: Record<StorageProblem, { title: string; message: string; canRetry: boolean }> = {
	writeFailed: {
		title: "Your changes aren't saved yet",
		message: 'Free up some space, then retry before you close Logline.',
		canRetry: true
	},
	readFailed: {
		title: "Your lists couldn't be opened",
		message: 'Nothing was changed or deleted.',
		canRetry: true
	},
	newerFormat: {
		title: 'Your lists are from a newer Logline',
		message: 'Update the app to use them. Until then, nothing is saved.',
		canRetry: false
	},
	unreadableData: {
		title: "Some saved data can't be read",
		message: 'It is left untouched. You can repair it in Settings.',
		canRetry: false
	}
}

/** Goes directly above the navigator. Renders nothing while storage works. */
export function StorageBanner() {
	const dispatch = useAppDispatch()
	const insets = useSafeAreaInsets()
	const problem = useAppSelector(selectStorageProblem)
	const [dismissedProblem, setDismissedProblem] = useState<StorageProblem | null>(null)
	const notice = problem === null || problem === dismissedProblem ? null : NOTICES[problem]

	useAnnouncement(notice && `${notice.title}. ${notice.message}`)

	if (!notice) return null
	const textProps = {
		color: 'onDangerSurface',
		maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE
	} as const
	return (
		<View style={styles.banner(insets.top, insets.left, insets.right)}>
			<Icon name='warning' size={20} color='onDangerSurface' />
			<View role='alert' accessible style={styles.texts}>
				<AppText variant='label' {...textProps}>
					{notice.title}
				</AppText>
				<AppText variant='caption' {...textProps}>
					{notice.message}
				</AppText>
			</View>
			{notice.canRetry ? (
				<Touchable onPress={() => void dispatch(retryStorage())} style={styles.retry}>
					<AppText variant='bodyStrong' {...textProps}>
						Retry
					</AppText>
				</Touchable>
			) : (
				<IconButton
					icon='close'
					label='Dismiss'
					color='onDangerSurface'
					onPress={() => setDismissedProblem(problem)}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	banner: (topInset: number, leftInset: number, rightInset: number) => ({
		zIndex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		// The screen below pads itself by the top inset. The banner covers that padding.
		marginBottom: -topInset,
		paddingTop: topInset + theme.spacing.sm,
		paddingBottom: theme.spacing.sm,
		paddingLeft: leftInset + theme.spacing.lg,
		paddingRight: rightInset + theme.spacing.xs,
		backgroundColor: theme.colors.dangerSurface
	}),
	texts: { flex: 1, marginLeft: theme.spacing.md },
	retry: {
		minHeight: theme.sizes.touchTarget,
		justifyContent: 'center',
		paddingHorizontal: theme.spacing.md
	}
}))
