import { act, screen } from '@testing-library/react-native'

import { serializeExport } from '@/store/backup/exportFile'
import { selectIsFavorite } from '@/store/savedTitles/savedTitles.selectors'
import { recentQueryAdded } from '@/store/settings/settings.slice'
import { buildTitle } from '@/test/buildTitle'
import { renderApp } from '@/test/renderApp'

import { buildStoredValues } from '../../../../dev/storage/buildStoredValues'
import { createMemoryStorage } from '../../../../dev/storage/memoryStorage'

const title = buildTitle()
const savedTitles = [{ title, record: { favorite: { savedAt: '2026-01-08T10:00:00.000Z' } } }]
const exportText = serializeExport(savedTitles, new Date())

async function renderSettings(storedValues = {}) {
	const storage = createMemoryStorage(storedValues)
	const { adapters, store, user } = await renderApp({ tab: 'Settings', adapters: { storage } })
	const press = name => user.press(screen.getByRole('button', { name }))
	return { files: adapters.files, storage, store, user, press }
}

test.each([
	['Default mode: Meaning', 'Exact', { defaultMode: 'exact' }],
	['Default depth: Top 50', 'All', { defaultDepth: 'all' }],
	['Theme: System', 'Dark', { themePreference: 'dark' }]
])('"%s" can be changed to %s', async (rowName, optionName, expectedSettings) => {
	const { storage, user, press } = await renderSettings()

	await press(rowName)
	await user.press(screen.getByRole('radio', { name: optionName }))

	expect(JSON.parse(storage.values.get('settings'))).toMatchObject(expectedSettings)
})

test('"Clear search history" removes the stored queries', async () => {
	const { storage, store, press } = await renderSettings()
	await act(async () => store.dispatch(recentQueryAdded('heist')))

	await press('Clear search history')

	expect(JSON.parse(storage.values.get('settings')).recentQueries).toEqual([])
})

test('"Clear search history" does not claim to have cleared unreadable settings', async () => {
	const { press } = await renderSettings({ settings: '{' })

	await press('Clear search history')

	expect(screen.getByText(/^Earlier searches weren't cleared/)).toBeOnTheScreen()
})

test('"Repair saved data" is absent while all data is readable', async () => {
	await renderSettings(buildStoredValues(savedTitles))

	expect(screen.queryByText('Repair saved data')).not.toBeOnTheScreen()
})

test('"Repair saved data" makes unreadable settings writable', async () => {
	const { storage, user, press } = await renderSettings({ settings: '{' })
	await press('Repair saved data')
	await press('Repair')

	await press('Theme: System')
	await user.press(screen.getByRole('radio', { name: 'Dark' }))

	expect(JSON.parse(storage.values.get('settings')).themePreference).toBe('dark')
})

test.each([
	['Privacy', /stored on this device/],
	['Credits', /Material Symbols/]
])('%s opens its page', async (name, expectedText) => {
	const { press } = await renderSettings()

	await press(name)

	expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

describe('export', () => {
	test('shares a dated JSON file', async () => {
		const { files, press } = await renderSettings(buildStoredValues(savedTitles))

		await press('Export lists')

		expect([...files.exports.keys()]).toEqual([expect.stringMatching(/^logline-[\d-]{10}\.json$/)])
	})

	test('says so when nothing is saved', async () => {
		const { press } = await renderSettings()

		await press('Export lists')

		expect(screen.getByText(/Nothing to export yet/)).toBeOnTheScreen()
	})

	test('reports a failure', async () => {
		const { files, press } = await renderSettings(buildStoredValues(savedTitles))
		files.shareExport = () => Promise.reject(new Error('Disk full'))

		await press('Export lists')

		expect(screen.getByText(/couldn't be exported/)).toBeOnTheScreen()
	})

	test('is disabled while the lists are unreadable', async () => {
		await renderSettings({ formatVersion: '2' })

		expect(screen.getByRole('button', { name: 'Export lists' })).toBeDisabled()
	})
})

describe('import', () => {
	test('shows the counts and merges only after confirmation', async () => {
		const { files, store, press } = await renderSettings()
		files.textToPick = exportText

		await press('Import lists')
		expect(screen.getByText(/has 1 favorite, 0 Watch Later titles/)).toBeOnTheScreen()
		expect(selectIsFavorite(store.getState(), title.id)).toBe(false)
		await press('Import')

		expect(selectIsFavorite(store.getState(), title.id)).toBe(true)
	})

	test('says when the file has nothing new', async () => {
		const { files, press } = await renderSettings(buildStoredValues(savedTitles))
		files.textToPick = exportText

		await press('Import lists')

		expect(screen.getByText('Nothing new')).toBeOnTheScreen()
	})

	test('names the problem of a truncated file and changes nothing', async () => {
		const { files, storage, press } = await renderSettings()
		files.textToPick = exportText.slice(0, -1)

		await press('Import lists')

		expect(screen.getByText(/incomplete or damaged/)).toBeOnTheScreen()
		expect(storage.values.size).toBe(0)
	})
})

test('"Delete all my data" requires the typed confirmation', async () => {
	const { storage, user, press } = await renderSettings(buildStoredValues(savedTitles))

	await press('Delete all my data')
	expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled()
	await user.type(screen.getByLabelText('Type DELETE to confirm'), 'DELETE')
	await press('Delete everything')

	expect(storage.values.size).toBe(0)
})
