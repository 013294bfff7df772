import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'

const REMOVAL_DISTANCE = 130

interface Props {
	/** FlashList reuses a row for other items. A new `itemId` resets the swipe. */
	itemId: string
	label: string
	onRemove: () => void
	/** A press that ends while `isSwiping` is the release of the swipe, not a tap. */
	children: (isSwiping: boolean) => ReactNode
}

export function SwipeToRemove({ itemId, label, onRemove, children }: Props) {
	const swipeable = useRef<SwipeableMethods>(null)
	const [isSwiping, setIsSwiping] = useState(false)
	// Captured on release: by the end of the animation, `onRemove` may belong to another item.
	const pendingRemoval = useRef<(() => void) | null>(null)

	const finishRemoval = useCallback(() => {
		const removeItem = pendingRemoval.current
		pendingRemoval.current = null
		removeItem?.()
	}, [])

	useEffect(() => {
		swipeable.current?.reset()
		return finishRemoval
	}, [finishRemoval, itemId])

	function beginTouch(): boolean {
		setIsSwiping(false)
		return false
	}

	return (
		<Swipeable
			ref={swipeable}
			rightThreshold={REMOVAL_DISTANCE}
			overshootRight={false}
			onSwipeableOpenStartDrag={() => setIsSwiping(true)}
			onSwipeableClose={() => setIsSwiping(false)}
			onSwipeableWillOpen={() => (pendingRemoval.current = onRemove)}
			onSwipeableWillClose={() => (pendingRemoval.current = null)}
			onSwipeableOpen={finishRemoval}
			renderRightActions={() => (
				<View aria-hidden style={styles.action}>
					<AppText variant='label' color='onPrimary'>
						{label}
					</AppText>
					<Icon name='delete' color='onPrimary' />
				</View>
			)}>
			<View onStartShouldSetResponderCapture={beginTouch}>{children(isSwiping)}</View>
		</Swipeable>
	)
}

const styles = StyleSheet.create(theme => ({
	action: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'flex-end',
		gap: theme.spacing.sm,
		// The margin keeps the fill from showing between rows of fractional height.
		marginVertical: 1,
		paddingHorizontal: theme.spacing.lg,
		backgroundColor: theme.colors.dangerFill
	}
}))
