import { useEffect, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { ToastProvider } from '@/components/organisms/ToastProvider'
import { AdaptersProvider, type Adapters } from '@/platform/adapters'
import { connectivityChanged } from '@/store/connectivity/connectivity.slice'
import type { AppStore } from '@/store/store'

interface Props {
	adapters: Adapters
	store: AppStore
	children: ReactNode
}

export function AppProviders({ adapters, store, children }: Props) {
	useEffect(
		() => adapters.network.subscribe(isOnline => store.dispatch(connectivityChanged(isOnline))),
		[adapters, store]
	)

	return (
		<AdaptersProvider value={adapters}>
			<Provider store={store}>
				<GestureHandlerRootView>
					<SafeAreaProvider initialMetrics={initialWindowMetrics}>
						<KeyboardProvider>
							<ToastProvider>{children}</ToastProvider>
						</KeyboardProvider>
					</SafeAreaProvider>
				</GestureHandlerRootView>
			</Provider>
		</AdaptersProvider>
	)
}
