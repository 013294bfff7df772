import { useEffect, useMemo, useState, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'

import { Toast } from '@/components/molecules/Toast'
import { ToastContext, type ToastControls, type ToastOptions } from '@/hooks/useToast'

const DEFAULT_DURATION_MS = 3000

export function ToastProvider({ children }: { children: ReactNode }) {
	const insets = useSafeAreaInsets()
	const [toast, setToast] = useState<ToastOptions | null>(null)
	const controls = useMemo<ToastControls>(() => ({ showToast: setToast }), [])

	useEffect(() => {
		if (!toast) return
		AccessibilityInfo.announceForAccessibility(toast.message)
		const timer = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS)
		return () => clearTimeout(timer)
	}, [toast])

	return (
		<ToastContext value={controls}>
			{children}
			{toast && (
				<View pointerEvents='none' style={styles.host(insets.bottom)}>
					<Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
						<Toast message={toast.message} />
					</Animated.View>
				</View>
			)}
		</ToastContext>
	)
}

const styles = StyleSheet.create(theme => ({
	host: (bottomInset: number) => ({
		position: 'absolute',
		left: theme.spacing.lg,
		right: theme.spacing.lg,
		bottom: bottomInset + theme.sizes.tabBar + theme.spacing.md,
		alignItems: 'center'
	}),
	toast: { width: '100%', maxWidth: 480 }
}))
