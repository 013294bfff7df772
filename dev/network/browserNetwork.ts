import type { Network } from '@/platform/network/network'
import { createFakeNetwork } from './fakeNetwork'

/** Follows the browser's `online` and `offline` events. */
export function createBrowserNetwork(isInitiallyOnline: boolean): Network {
	const network = createFakeNetwork(isInitiallyOnline)
	window.addEventListener('online', () => network.setIsOnline(true))
	window.addEventListener('offline', () => network.setIsOnline(false))
	return network
}
