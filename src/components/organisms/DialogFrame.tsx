import type { ReactNode } from 'react'
import { Modal, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { HEADLINE_MAX_FONT_SCALE } from '@/theme/tokens'

interface Props {
	isVisible: boolean
	title: string
	/** Called for a tap on the scrim, Android Back and the screen reader's escape gesture. */
	onDismiss: () => void
	children: ReactNode
}

export function DialogFrame({ isVisible, title, onDismiss, children }: Props) {
	const insets = useSafeAreaInsets()
	const isMotionReduced = useReducedMotion()
	return (
		<Modal
			visible={isVisible}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType={isMotionReduced ? 'none' : 'fade'}
			aria-label={title}
			onRequestClose={onDismiss}>
			<Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
			<KeyboardAvoidingView behavior='padding' pointerEvents='box-none' style={fillStyle}>
				<View pointerEvents='box-none' style={styles.centerer(insets.top, insets.bottom)}>
					<View onAccessibilityEscape={onDismiss} style={styles.card}>
						<ScrollView
							alwaysBounceVertical={false}
							persistentScrollbar
							keyboardShouldPersistTaps='handled'
							contentContainerStyle={styles.content}>
							<AppText
								variant='title'
								role='heading'
								maxFontSizeMultiplier={HEADLINE_MAX_FONT_SCALE}>
								{title}
							</AppText>
							{children}
						</ScrollView>
					</View>
				</View>
			</KeyboardAvoidingView>
		</Modal>
	)
}

const fillStyle = { flex: 1 }

const styles = StyleSheet.create(theme => ({
	scrim: { position: 'absolute', inset: 0, backgroundColor: theme.colors.scrim },
	centerer: (topInset: number, bottomInset: number) => ({
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		paddingTop: topInset + theme.spacing.lg,
		paddingBottom: bottomInset + theme.spacing.lg,
		paddingHorizontal: theme.spacing.lg
	}),
	card: {
		flexShrink: 1,
		width: '100%',
		maxWidth: 340,
		overflow: 'hidden',
		borderWidth: 1,
		borderRadius: theme.radius.lg,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.background
	},
	content: { gap: theme.spacing.md, padding: 20 }
}))
