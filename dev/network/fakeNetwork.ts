import type { Network } from '@/platform/network/network'

interface FakeNetwork extends Network {
	setIsOnline(isOnline: boolean): void
}

export function createFakeNetwork(isInitiallyOnline = true): FakeNetwork {
	const listeners = new Set<(isOnline: boolean) => void>()
	let isOnline = isInitiallyOnline
	return {
		subscribe(listener) {
			listeners.add(listener)
			listener(isOnline)
			return () => listeners.delete(listener)
		},
		setIsOnline(value) {
			isOnline = value
			listeners.forEach(listener => listener(value))
		}
	}
}
