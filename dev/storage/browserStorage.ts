import type { KeyValueStorage } from '@/platform/storage/keyValueStorage'

export function createBrowserStorage(): KeyValueStorage {
	return {
		getAllKeys: async () => Object.keys(localStorage),
		getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
		setMany: async entries => {
			for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value)
		},
		removeMany: async keys => {
			for (const key of keys) localStorage.removeItem(key)
		},
		clear: async () => localStorage.clear()
	}
}
