import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, type ReactNode } from 'react'
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { scheduleOnRN } from 'react-native-worklets'

import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'

const SLIDE_TIMING = { duration: 240 }
const DISMISS_DISTANCE = 120
const DISMISS_VELOCITY = 800

interface Props {
	title: string
	children: ReactNode
}

/** The content of a transparent route. Any action that removes the route slides it out first. */
export function BottomSheet({ title, children }: Props) {
	const navigation = useNavigation()
	const insets = useSafeAreaInsets()
	const { height } = useWindowDimensions()
	const offsetY = useSharedValue(height)
	const closeSheet = () => navigation.goBack()

	useEffect(() => {
		offsetY.set(withTiming(0, SLIDE_TIMING))
	}, [offsetY])

	usePreventRemove(true, ({ data }) => {
		Keyboard.dismiss()
		const removeRoute = () => navigation.dispatch(data.action)
		offsetY.set(
			withTiming(height, SLIDE_TIMING, isFinished => {
				if (isFinished) scheduleOnRN(removeRoute)
			})
		)
	})

	const dragGesture = usePanGesture({
		activeOffsetY: 8,
		onUpdate: ({ translationY }) => {
			'worklet'
			offsetY.set(Math.max(translationY, 0))
		},
		onDeactivate: ({ translationY, velocityY }) => {
			'worklet'
			if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(closeSheet)
			else offsetY.set(withTiming(0, SLIDE_TIMING))
		}
	})

	const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / height }))
	const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }))

	return (
		<View
			role='dialog'
			aria-modal
			aria-label={title}
			onAccessibilityEscape={closeSheet}
			style={styles.route(insets.top)}>
			<Animated.View style={[styles.fill, fadeStyle]}>
				<Pressable
					testID='sheet-scrim'
					accessible={false}
					tabIndex={-1}
					onPress={closeSheet}
					style={styles.scrim}
				/>
			</Animated.View>
			<Animated.View style={[styles.frame, slideStyle]}>
				<View style={styles.sheet}>
					<GestureDetector gesture={dragGesture}>
						<View collapsable={false}>
							<View style={styles.handle} />
							<View style={styles.header}>
								<AppText variant='title' role='heading'>
									{title}
								</AppText>
								<IconButton icon='close' label='Close' color='textSecondary' onPress={closeSheet} />
							</View>
						</View>
					</GestureDetector>
					{children}
				</View>
			</Animated.View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	route: (topInset: number) => ({
		flex: 1,
		alignItems: 'center',
		paddingTop: topInset + theme.spacing.lg,
		overflow: 'hidden'
	}),
	fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
	scrim: { flex: 1, backgroundColor: theme.colors.scrim },
	frame: { flex: 1, width: '100%', maxWidth: theme.sizes.contentMaxWidth },
	sheet: {
		flex: 1,
		overflow: 'hidden',
		borderTopLeftRadius: theme.radius.lg,
		borderTopRightRadius: theme.radius.lg,
		backgroundColor: theme.colors.background
	},
	handle: {
		alignSelf: 'center',
		width: 36,
		height: 4,
		marginTop: theme.spacing.sm,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.outline
	},
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		paddingLeft: theme.spacing.lg,
		paddingRight: 6
	}
}))
