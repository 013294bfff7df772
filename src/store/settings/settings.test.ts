import { launchStore } from '@/test/launchStore'

import { createMemoryStorage } from '../../../dev/storage/memoryStorage'
import { flushWrites } from '../storage/storage.thunks'
import { defaultDepthChanged, recentQueryAdded, selectRecentQueries } from './settings.slice'

test('a setting survives a restart', async () => {
	const storage = createMemoryStorage()
	const store = await launchStore(storage)

	store.dispatch(defaultDepthChanged('all'))
	await store.dispatch(flushWrites())

	expect((await launchStore(storage)).getState().settings.defaultDepth).toBe('all')
})

test('only the ten newest queries are kept', async () => {
	const store = await launchStore()

	for (const letter of 'abcdefghijkl') store.dispatch(recentQueryAdded(letter))

	expect(selectRecentQueries(store.getState())).toEqual([...'lkjihgfedc'])
})

test('a repeated query moves to the top, whatever its letter case', async () => {
	const store = await launchStore()

	for (const text of ['heist', 'cozy', 'Heist']) store.dispatch(recentQueryAdded(text))

	expect(selectRecentQueries(store.getState())).toEqual(['Heist', 'cozy'])
})
