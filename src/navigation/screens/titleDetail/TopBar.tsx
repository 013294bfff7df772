import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { AppText } from '@/components/atoms/AppText'
import { IconButton } from '@/components/atoms/IconButton'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

export const TOP_BAR_HEIGHT = 56

const FADE_DURATION_MS = 150

interface TopBarProps {
	name: string
	/** An opaque bar shows the name. A transparent one shows only the back button. */
	isOpaque: boolean
	onBack(): void
}

export function TopBar({ name, isOpaque, onBack }: TopBarProps) {
	const insets = useSafeAreaInsets()
	const navigation = useNavigation()
	const { theme } = useUnistyles()
	const fadeStyle = useAnimatedStyle(() => ({
		opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS })
	}))

	const statusBarStyle = isOpaque && !theme.isDark ? 'dark' : 'light'
	useLayoutEffect(() => navigation.setOptions({ statusBarStyle }), [navigation, statusBarStyle])

	return (
		<View testID='title-detail-top-bar' style={styles.container}>
			<Animated.View aria-hidden style={[{ pointerEvents: isOpaque ? 'auto' : 'none' }, fadeStyle]}>
				<View style={[styles.bar, { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top }]}>
					{isOpaque && (
						<AppText
							variant='heading'
							numberOfLines={1}
							maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
							{name}
						</AppText>
					)}
				</View>
			</Animated.View>
			<View style={[styles.backButton, { left: insets.left }]}>
				<IconButton
					icon='arrowBack'
					label='Back'
					variant={isOpaque ? 'plain' : 'overlay'}
					onPress={onBack}
				/>
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	container: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
	bar: {
		alignItems: 'center',
		justifyContent: 'center',
		paddingHorizontal: theme.sizes.touchTarget + theme.spacing.xl,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: theme.colors.border,
		backgroundColor: theme.colors.bar
	},
	backButton: {
		position: 'absolute',
		bottom: (TOP_BAR_HEIGHT - theme.sizes.touchTarget) / 2,
		marginLeft: theme.spacing.md
	}
}))
