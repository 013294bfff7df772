import type { InitialState } from '@react-navigation/native'
import { useEffect } from 'react'
import { View } from 'react-native'
import ErrorBoundary from 'react-native-error-boundary'
import { StyleSheet } from 'react-native-unistyles'

import { StorageBanner } from '@/components/organisms/StorageBanner'
import { useThemePreference } from '@/hooks/useThemePreference'
import { RootNavigator } from '@/navigation/RootNavigator'
import { CrashScreen } from '@/navigation/screens/crash/CrashScreen'
import { useAdapters } from '@/platform/adapters'
import { useAppSelector } from '@/store/hooks'
import { selectIsHydrated } from '@/store/storage/storage.slice'

export function AppContent({ initialState }: { initialState?: InitialState }) {
	const { splashScreen } = useAdapters()
	const isHydrated = useAppSelector(selectIsHydrated)
	useThemePreference()

	// The splash screen covers the storage read, so the first frame has the user's theme and history.
	useEffect(() => {
		if (isHydrated) void splashScreen.hide()
	}, [isHydrated, splashScreen])

	return (
		<View style={styles.root}>
			{isHydrated && (
				<ErrorBoundary FallbackComponent={CrashScreen}>
					<StorageBanner />
					<RootNavigator initialState={initialState} />
				</ErrorBoundary>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	root: { flex: 1, backgroundColor: theme.colors.background }
}))
