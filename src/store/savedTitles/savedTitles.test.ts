import { buildTitle } from '@/test/buildTitle'
import { launchStore } from '@/test/launchStore'

import { buildStoredValues } from '../../../dev/storage/buildStoredValues'
import { createMemoryStorage } from '../../../dev/storage/memoryStorage'
import { flushWrites } from '../storage/storage.thunks'
import { selectRecord, selectSnapshot, selectStars } from './savedTitles.selectors'
import { fieldRemovedWithUndo, removalUndone } from './savedTitles.slice'
import { refreshSnapshot, saveNote, toggleListEntry, toggleRating } from './savedTitles.thunks'

const heat = buildTitle()
const savedAt = '2026-01-08T10:00:00.000Z'
const swipeFavorite = fieldRemovedWithUndo({ titleId: heat.id, field: 'favorite' })

async function launchWithRecord(record, adapters) {
	const storage = createMemoryStorage(buildStoredValues([{ title: heat, record }]))
	return { storage, store: await launchStore(storage, adapters) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('a rating outlives the list entry and keeps the snapshot', async () => {
	const { store } = await launchWithRecord({ favorite: { savedAt }, rating: { savedAt, stars: 4 } })

	store.dispatch(toggleListEntry(heat, 'favorite'))

	expect(selectStars(store.getState(), heat.id)).toBe(4)
	expect(selectSnapshot(store.getState(), heat.id)).toEqual(heat)
})

test('choosing the current rating again clears it and its snapshot', async () => {
	const { storage, store } = await launchWithRecord({ rating: { savedAt, stars: 4 } })

	store.dispatch(toggleRating(heat, 4))
	await store.dispatch(flushWrites())

	expect([...storage.values.keys()]).toEqual(['formatVersion'])
})

test('saving an unchanged note keeps its date', async () => {
	const note = { savedAt, text: 'Diner' }
	const { store } = await launchWithRecord({ note })

	await store.dispatch(saveNote(heat, 'Diner'))

	expect(selectRecord(store.getState(), heat.id)).toEqual({ note })
})

test('undo restores the original date', async () => {
	const { store } = await launchWithRecord({ favorite: { savedAt } })
	store.dispatch(swipeFavorite)

	store.dispatch(removalUndone())

	expect(selectRecord(store.getState(), heat.id)).toEqual({ favorite: { savedAt } })
})

test('the snapshot is kept for the five seconds of the undo', async () => {
	const { storage, store } = await launchWithRecord({ favorite: { savedAt } })
	store.dispatch(swipeFavorite)

	await jest.advanceTimersByTimeAsync(4999)
	expect(storage.values.has('snapshot:mv:949')).toBe(true)
	await jest.advanceTimersByTimeAsync(1)
	expect(storage.values.has('snapshot:mv:949')).toBe(false)
})

test('a second removal gets five seconds of its own', async () => {
	const { store } = await launchWithRecord({ favorite: { savedAt }, watchLater: { savedAt } })
	store.dispatch(swipeFavorite)
	await jest.advanceTimersByTimeAsync(4000)
	store.dispatch(fieldRemovedWithUndo({ titleId: heat.id, field: 'watchLater' }))
	await jest.advanceTimersByTimeAsync(4000)

	store.dispatch(removalUndone())

	expect(selectRecord(store.getState(), heat.id)).toEqual({ watchLater: { savedAt } })
})

describe('refreshSnapshot', () => {
	test('stores the current record of the server', async () => {
		const searchApi = { getTitle: async () => ({ ...heat, rating: 9 }) }
		const { storage, store } = await launchWithRecord({ favorite: { savedAt } }, { searchApi })

		await store.dispatch(refreshSnapshot(heat.id))
		await store.dispatch(flushWrites())

		expect(JSON.parse(storage.values.get('snapshot:mv:949')).rating).toBe(9)
	})

	test('keeps the snapshot of a title that left the catalog', async () => {
		const searchApi = { getTitle: () => Promise.reject(new Error('Not found')) }
		const { store } = await launchWithRecord({ favorite: { savedAt } }, { searchApi })

		await store.dispatch(refreshSnapshot(heat.id))

		expect(selectSnapshot(store.getState(), heat.id)).toEqual(heat)
	})

	test('stores nothing for a title that was removed during the request', async () => {
		const searchApi = { getTitle: async () => heat }
		const { storage, store } = await launchWithRecord({ favorite: { savedAt } }, { searchApi })

		const refresh = store.dispatch(refreshSnapshot(heat.id))
		store.dispatch(toggleListEntry(heat, 'favorite'))
		await refresh
		await store.dispatch(flushWrites())

		expect(storage.values.has('snapshot:mv:949')).toBe(false)
	})
})
