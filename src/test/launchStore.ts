import type { KeyValueStorage } from '@/platform/storage/keyValueStorage'
import { flushWrites } from '@/store/storage/storage.thunks'
import { type AppStore, createStore, type ThunkExtra } from '@/store/store'

import { createFakeSearchApi } from '../../dev/fakeSearchApi'
import { createMemoryFiles } from '../../dev/files/memoryFiles'
import { createMemoryStorage } from '../../dev/storage/memoryStorage'

function isLoading(store: AppStore): boolean {
	const { status, snapshotStatus } = store.getState().storage
	return status === 'loading' || (status === 'ready' && snapshotStatus === 'loading')
}

/** Creates a store as a launch of the app does, and resolves when its storage is idle. */
export async function launchStore(
	storage: KeyValueStorage = createMemoryStorage(),
	overrides: Partial<ThunkExtra['adapters']> = {}
): Promise<AppStore> {
	const adapters = { files: createMemoryFiles(), searchApi: createFakeSearchApi(), ...overrides }
	const store = createStore({ storage, ...adapters })
	await new Promise<void>(resolve => store.subscribe(() => isLoading(store) || resolve()))
	await store.dispatch(flushWrites())
	return store
}
