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
	const { adapters, store, user, pressButton } = await renderApp({
		tab: 'Settings',
		adapters: { storage }
	})
	return { files: adapters.files, storage, store, user, pressButton }
}

test.each([
	['Default mode: Meaning', 'Exact', { defaultMode: 'exact' }],
	['Default depth: Top 50', 'All', { defaultDepth: 'all' }],
	['Theme: System', 'Dark', { themePreference: 'dark' }]
])('"%s" can be changed to %s', async (rowName, optionName, expectedSettings) => {
	const { storage, user, pressButton } = await renderSettings()

	await pressButton(rowName)
	await user.press(screen.getByRole('radio', { name: optionName }))

	expect(JSON.parse(storage.values.get('settings'))).toMatchObject(expectedSettings)
})

test('"Clear search history" removes the stored queries', async () => {
	const { storage, store, pressButton } = await renderSettings()
	await act(async () => store.dispatch(recentQueryAdded('heist')))

	await pressButton('Clear search history')

	expect(JSON.parse(storage.values.get('settings')).recentQueries).toEqual([])
})

test('"Clear search history" does not claim to have cleared unreadable settings', async () => {
	const { pressButton } = await renderSettings({ settings: '{' })

	await pressButton('Clear search history')

	expect(screen.getByText(/^Earlier searches weren't cleared/)).toBeOnTheScreen()
})

test('"Repair saved data" is absent while all data is readable', async () => {
	await renderSettings(buildStoredValues(savedTitles))

	expect(screen.queryByText('Repair saved data')).not.toBeOnTheScreen()
})

test('"Repair saved data" makes unreadable settings writable', async () => {
	const { storage, user, pressButton } = await renderSettings({ settings: '{' })
	await pressButton('Repair saved data')
	await pressButton('Repair')

	await pressButton('Theme: System')
	await user.press(screen.getByRole('radio', { name: 'Dark' }))

	expect(JSON.parse(storage.values.get('settings')).themePreference).toBe('dark')
})

test.each([
	['Privacy', /stored on this device/],
	['Credits', /Material Symbols/]
])('%s opens its page', async (name, expectedText) => {
	const { pressButton } = await renderSettings()

	await pressButton(name)

	expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

describe('export', () => {
	test('shares a dated JSON file', async () => {
		const { files, pressButton } = await renderSettings(buildStoredValues(savedTitles))

		await pressButton('Export lists')

		expect([...files.exports.keys()]).toEqual([expect.stringMatching(/^logline-[\d-]{10}\.json$/)])
	})

	test('says so when nothing is saved', async () => {
		const { pressButton } = await renderSettings()

		await pressButton('Export lists')

		expect(screen.getByText(/Nothing to export yet/)).toBeOnTheScreen()
	})

	test('reports a failure', async () => {
		const { files, pressButton } = await renderSettings(buildStoredValues(savedTitles))
		files.shareExport = () => Promise.reject(new Error('Disk full'))

		await pressButton('Export lists')

		expect(screen.getByText(/couldn't be exported/)).toBeOnTheScreen()
	})

	test('is disabled while the lists are unreadable', async () => {
		await renderSettings({ formatVersion: '2' })

		expect(screen.getByRole('button', { name: 'Export lists' })).toBeDisabled()
	})
})

describe('import', () => {
	test('shows the counts and merges only after confirmation', async () => {
		const { files, store, pressButton } = await renderSettings()
		files.textToPick = exportText

		await pressButton('Import lists')
		expect(screen.getByText(/has 1 favorite, 0 Watch Later titles/)).toBeOnTheScreen()
		expect(selectIsFavorite(store.getState(), title.id)).toBe(false)
		await pressButton('Import')

		expect(selectIsFavorite(store.getState(), title.id)).toBe(true)
	})

	test('says when the file has nothing new', async () => {
		const { files, pressButton } = await renderSettings(buildStoredValues(savedTitles))
		files.textToPick = exportText

		await pressButton('Import lists')

		expect(screen.getByText('Nothing new')).toBeOnTheScreen()
	})

	test('names the problem of a truncated file and changes nothing', async () => {
		const { files, storage, pressButton } = await renderSettings()
		files.textToPick = exportText.slice(0, -1)

		await pressButton('Import lists')

		expect(screen.getByText(/incomplete or damaged/)).toBeOnTheScreen()
		expect(storage.values.size).toBe(0)
	})
})

test('"Delete all my data" requires the typed confirmation', async () => {
	const { storage, user, pressButton } = await renderSettings(buildStoredValues(savedTitles))

	await pressButton('Delete all my data')
	expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled()
	await user.type(screen.getByLabelText('Type DELETE to confirm'), 'DELETE')
	await pressButton('Delete everything')

	expect(storage.values.size).toBe(0)
})
