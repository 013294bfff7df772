import { buildTitle } from '@/test/buildTitle'
import { launchStore } from '@/test/launchStore'

import { buildStoredValues } from '../../../dev/storage/buildStoredValues'
import { createMemoryStorage } from '../../../dev/storage/memoryStorage'
import { selectRecord, selectSnapshot } from '../savedTitles/savedTitles.selectors'
import { refreshSnapshot, toggleListEntry } from '../savedTitles/savedTitles.thunks'
import { themePreferenceChanged } from '../settings/settings.slice'
import { quarantineUnreadableValues } from './quarantine.thunks'
import { selectStorageProblem } from './storage.slice'
import { deleteAllData, flushWrites } from './storage.thunks'

const heat = buildTitle()
const record = { favorite: { savedAt: '2026-01-08T10:00:00.000Z' } }
const UNREADABLE_TEXT = '{"note":{"text":"cut off'
const KEYS = ['settings', 'record:mv:949', 'snapshot:mv:949']

async function launchWithUnreadable(key) {
	const storage = createMemoryStorage({
		...buildStoredValues([{ title: heat, record }]),
		[key]: UNREADABLE_TEXT
	})
	const store = await launchStore(storage, { searchApi: { getTitle: async () => heat } })
	const relaunchStore = async () => (await launchStore(storage)).getState()
	return { storage, store, relaunchStore }
}

test.each(KEYS)('a copy of the unreadable %s survives a restart', async key => {
	const { storage, store, relaunchStore } = await launchWithUnreadable(key)

	await store.dispatch(quarantineUnreadableValues())
	await relaunchStore()

	const [, copy] = [...storage.values].find(([name]) => name.endsWith(`Z:${key}`))
	expect(JSON.parse(copy)).toEqual({ text: UNREADABLE_TEXT })
})

test.each(KEYS)('a quarantined %s is no longer reported after a restart', async key => {
	const { store, relaunchStore } = await launchWithUnreadable(key)

	await store.dispatch(quarantineUnreadableValues())

	expect(selectStorageProblem(await relaunchStore())).toBeNull()
})

test('settings that were changed while unreadable are stored', async () => {
	const { store, relaunchStore } = await launchWithUnreadable('settings')
	store.dispatch(themePreferenceChanged('dark'))

	await store.dispatch(quarantineUnreadableValues())

	expect((await relaunchStore()).settings.themePreference).toBe('dark')
})

test('a title with a quarantined record can be saved again', async () => {
	const { store, relaunchStore } = await launchWithUnreadable('record:mv:949')
	await store.dispatch(quarantineUnreadableValues())

	store.dispatch(toggleListEntry(heat, 'watchLater'))
	await store.dispatch(flushWrites())

	expect(Object.keys(selectRecord(await relaunchStore(), heat.id))).toEqual(['watchLater'])
})

test('a quarantined record leaves no orphan snapshot', async () => {
	const { storage, store } = await launchWithUnreadable('record:mv:949')

	await store.dispatch(quarantineUnreadableValues())

	expect(storage.values.has('snapshot:mv:949')).toBe(false)
})

test('a refresh restores a quarantined snapshot', async () => {
	const { store, relaunchStore } = await launchWithUnreadable('snapshot:mv:949')
	await store.dispatch(quarantineUnreadableValues())

	await store.dispatch(refreshSnapshot(heat.id))
	await store.dispatch(flushWrites())

	expect(selectSnapshot(await relaunchStore(), heat.id)).toEqual(heat)
})

test('a value whose copy cannot be written stays in its key', async () => {
	const { storage, store } = await launchWithUnreadable('record:mv:949')
	jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'))

	await store.dispatch(quarantineUnreadableValues())
	await store.dispatch(flushWrites())

	expect(storage.values.get('record:mv:949')).toBe(UNREADABLE_TEXT)
})

test('deleting all data during a quarantine leaves no copy', async () => {
	const { storage, store } = await launchWithUnreadable('settings')

	await Promise.all([store.dispatch(quarantineUnreadableValues()), store.dispatch(deleteAllData())])

	expect(storage.values.size).toBe(0)
})
