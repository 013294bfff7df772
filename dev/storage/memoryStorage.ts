import type { KeyValueStorage } from '@/platform/storage/keyValueStorage'

interface MemoryStorage extends KeyValueStorage {
	values: Map<string, string>
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
	const values = new Map(Object.entries(initialValues))
	return {
		values,
		getAllKeys: async () => [...values.keys()],
		getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
		setMany: async entries => {
			for (const [key, value] of Object.entries(entries)) values.set(key, value)
		},
		removeMany: async keys => {
			for (const key of keys) values.delete(key)
		},
		clear: async () => values.clear()
	}
}
