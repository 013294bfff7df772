import type { KeyValueStorage } from '@/platform/storage/keyValueStorage'
import { isSnapshotKey } from '@/store/storage/storageKeys'

export function createBrowserStorage(snapshotDelayMs?: number): KeyValueStorage {
	return {
		getAllKeys: async () => Object.keys(localStorage),
		getMany: async keys => {
			if (snapshotDelayMs && keys.some(isSnapshotKey)) {
				await new Promise(resolve => setTimeout(resolve, snapshotDelayMs))
			}
			return Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)]))
		},
		setMany: async entries => {
			for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value)
		},
		removeMany: async keys => {
			for (const key of keys) localStorage.removeItem(key)
		},
		clear: async () => localStorage.clear()
	}
}
