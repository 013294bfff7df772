import NetInfo from '@react-native-community/netinfo'
import type { Network } from './network'

export function createNativeNetwork(): Network {
	// By default, NetInfo polls a Google URL on iOS. The app contacts its own server only.
	NetInfo.configure({ reachabilityShouldRun: () => false })
	return {
		// `isConnected` is null while the state is unknown, which must not disable search.
		subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false))
	}
}
