import { buildHeistCatalog, buildTitle } from '@/test/buildTitle'
import { launchStore } from '@/test/launchStore'

import { createFakeSearchApi } from '../../../dev/fakeSearchApi'
import { createMemoryFiles } from '../../../dev/files/memoryFiles'
import { buildStoredValues } from '../../../dev/storage/buildStoredValues'
import { createMemoryStorage } from '../../../dev/storage/memoryStorage'
import { getPosterCache } from '../posters/posters.thunks'
import {
	listSavedTitles,
	selectIsFavorite,
	selectRecord,
	selectSnapshot
} from '../savedTitles/savedTitles.selectors'
import { fieldRemovedWithUndo } from '../savedTitles/savedTitles.slice'
import { refreshSnapshot, toggleListEntry } from '../savedTitles/savedTitles.thunks'
import { recentQueryAdded, themePreferenceChanged } from '../settings/settings.slice'
import { createStore } from '../store'
import { selectIsHydrated, selectStorageProblem } from './storage.slice'
import { deleteAllData, flushWrites, retryStorage } from './storage.thunks'

const heat = buildTitle()
const otherTitle = buildTitle({ id: 'tv:1', name: 'Severance' })
const savedAt = '2026-01-08T10:00:00.000Z'
const storedFavorite = buildStoredValues([{ title: heat, record: { favorite: { savedAt } } }])

describe('reading', () => {
	test('opens values of format version 1', async () => {
		const storage = createMemoryStorage({
			formatVersion: '1',
			settings:
				'{"defaultMode":"exact","defaultDepth":"all","themePreference":"dark","recentQueries":["heist"],"lastQuickPicks":[{"kind":"mood","value":"cozy"}],"hasTrailerConsent":true}',
			'record:mv:949': `{"watchLater":{"savedAt":"${savedAt}"},"rating":{"savedAt":"${savedAt}","stars":4},"note":{"savedAt":"${savedAt}","text":"Diner"}}`,
			'snapshot:mv:949': `{"id":"mv:949","kind":"movie","name":"Heat","fetchedAt":"${savedAt}"}`
		})

		const state = (await launchStore(storage)).getState()

		expect(state.settings).toMatchObject({ defaultMode: 'exact', recentQueries: ['heist'] })
		expect(listSavedTitles(state.savedTitles)).toMatchObject([
			{ title: { name: 'Heat' }, record: { rating: { stars: 4 }, note: { text: 'Diner' } } }
		])
	})

	test('reads more titles than fit in one batch', async () => {
		const savedTitles = buildHeistCatalog(600).map(title => ({
			title,
			record: { favorite: { savedAt } }
		}))

		const store = await launchStore(createMemoryStorage(buildStoredValues(savedTitles)))

		expect(savedTitles.map(({ title }) => selectSnapshot(store.getState(), title.id))).toEqual(
			savedTitles.map(({ title }) => title)
		)
	})

	test('removes a snapshot that has no record', async () => {
		const storage = createMemoryStorage({ 'snapshot:mv:949': JSON.stringify(heat) })

		await launchStore(storage)

		expect([...storage.values.keys()]).toEqual([])
	})

	test('refuses changes after a failed read, and loads on retry', async () => {
		const storage = createMemoryStorage(storedFavorite)
		jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database locked'))
		const store = await launchStore(storage)
		expect(store.dispatch(toggleListEntry(heat, 'watchLater'))).toBe('refused')

		await store.dispatch(retryStorage())

		expect(selectRecord(store.getState(), heat.id)).toEqual({ favorite: { savedAt } })
		expect(selectStorageProblem(store.getState())).toBeNull()
	})
})

describe('while the snapshots are loading', () => {
	async function launchWithPendingSnapshots() {
		const storage = createMemoryStorage(storedFavorite)
		const getMany = keys =>
			keys[0].startsWith('snapshot:') ? new Promise(() => {}) : storage.getMany(keys)
		const store = createStore({
			storage: { ...storage, getMany },
			files: createMemoryFiles(),
			searchApi: createFakeSearchApi()
		})
		await new Promise(resolve => store.subscribe(resolve))
		return { storage, store }
	}

	test('the app is hydrated and knows the favorites', async () => {
		const { store } = await launchWithPendingSnapshots()

		expect(selectIsHydrated(store.getState())).toBe(true)
		expect(selectIsFavorite(store.getState(), heat.id)).toBe(true)
	})

	test('removing the last record removes its stored snapshot', async () => {
		const { storage, store } = await launchWithPendingSnapshots()

		store.dispatch(toggleListEntry(heat, 'favorite'))
		await store.dispatch(flushWrites())

		expect([...storage.values.keys()]).toEqual(['formatVersion'])
	})
})

describe('unreadable data', () => {
	test.each([
		['a newer format', { formatVersion: '2' }, 'newerFormat'],
		['an invalid format version', { formatVersion: 'two' }, 'readFailed']
	])('%s makes the storage read-only', async (_name, values, expectedProblem) => {
		const initialValues = { ...storedFavorite, 'snapshot:tv:9': '{}', ...values }
		const storage = createMemoryStorage(initialValues)
		const store = await launchStore(storage)

		store.dispatch(toggleListEntry(otherTitle, 'favorite'))
		store.dispatch(themePreferenceChanged('dark'))
		await store.dispatch(flushWrites())

		expect(Object.fromEntries(storage.values)).toEqual(initialValues)
		expect(selectStorageProblem(store.getState())).toBe(expectedProblem)
	})

	test.each([
		['record:mv:949', '{"note":{"text":"cut off'],
		['record:mv:949', `{"watched":{"savedAt":"${savedAt}"}}`],
		['snapshot:mv:949', '{"name":5}'],
		['settings', '[]']
	])('%s = %s is reported and never overwritten', async (key, value) => {
		const storage = createMemoryStorage({ ...storedFavorite, [key]: value })
		const store = await launchStore(storage, { searchApi: { getTitle: async () => heat } })

		store.dispatch(toggleListEntry(heat, 'watchLater'))
		store.dispatch(recentQueryAdded('heist'))
		await store.dispatch(refreshSnapshot(heat.id))
		await store.dispatch(flushWrites())

		expect(storage.values.get(key)).toBe(value)
		expect(storage.values.has('snapshot:mv:949')).toBe(true)
		expect(selectStorageProblem(store.getState())).toBe('unreadableData')
	})

	test('one unreadable record leaves the other titles writable', async () => {
		const storage = createMemoryStorage({ ...storedFavorite, 'record:mv:949': '{' })
		const store = await launchStore(storage)

		store.dispatch(toggleListEntry(otherTitle, 'favorite'))
		await store.dispatch(flushWrites())

		expect(selectIsFavorite((await launchStore(storage)).getState(), otherTitle.id)).toBe(true)
	})

	test('a record under an invalid title id does not break the lists', async () => {
		const storage = createMemoryStorage({ 'record:949': storedFavorite['record:mv:949'] })

		const store = await launchStore(storage)

		expect(listSavedTitles(store.getState().savedTitles)).toEqual([])
	})

	test('a record with an unreadable snapshot is still listed', async () => {
		const storage = createMemoryStorage({ ...storedFavorite, 'snapshot:mv:949': '{' })

		const store = await launchStore(storage)

		expect(listSavedTitles(store.getState().savedTitles)).toMatchObject([
			{ title: { id: heat.id, name: 'Unknown title' }, record: { favorite: { savedAt } } }
		])
	})
})

describe('writing', () => {
	test('a toggle writes only the keys of its title', async () => {
		const storage = createMemoryStorage(storedFavorite)
		const store = await launchStore(storage)
		const setMany = jest.spyOn(storage, 'setMany')

		store.dispatch(toggleListEntry(otherTitle, 'favorite'))
		await store.dispatch(flushWrites())

		expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
			['formatVersion', 'snapshot:tv:1'],
			['formatVersion', 'record:tv:1']
		])
	})

	test('a failed write is stored with the next change', async () => {
		const storage = createMemoryStorage()
		const store = await launchStore(storage)
		const setMany = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'))
		store.dispatch(toggleListEntry(heat, 'favorite'))
		expect(await store.dispatch(flushWrites())).toBe(false)
		setMany.mockRestore()

		store.dispatch(themePreferenceChanged('dark'))
		await store.dispatch(flushWrites())

		expect(selectIsFavorite((await launchStore(storage)).getState(), heat.id)).toBe(true)
	})
})

describe('deleting all data', () => {
	test('clears every key, the state, the pending undo, posters and exports', async () => {
		const storage = createMemoryStorage({ ...storedFavorite, 'record:tv:7': '{' })
		const files = createMemoryFiles()
		const store = await launchStore(storage, { files })
		await store.dispatch(getPosterCache()).load('/posters/heat.webp')
		await files.shareExport([{ name: 'logline.json', text: '{}' }])
		store.dispatch(recentQueryAdded('heist'))
		store.dispatch(fieldRemovedWithUndo({ titleId: heat.id, field: 'favorite' }))

		expect(await store.dispatch(deleteAllData())).toBe(true)

		expect([storage.values.size, files.posters.size, files.exports.size]).toEqual([0, 0, 0])
		expect(store.getState()).toEqual((await launchStore()).getState())
	})

	test('reports a storage that could not be cleared', async () => {
		const storage = createMemoryStorage(storedFavorite)
		const store = await launchStore(storage)
		jest.spyOn(storage, 'clear').mockRejectedValue(new Error('Database locked'))

		expect(await store.dispatch(deleteAllData())).toBe(false)
	})

	test('reports posters that could not be removed', async () => {
		const files = createMemoryFiles()
		const store = await launchStore(createMemoryStorage(), { files })
		jest.spyOn(files, 'removeAllPosters').mockRejectedValue(new Error('Permission denied'))

		expect(await store.dispatch(deleteAllData())).toBe(false)
	})
})
