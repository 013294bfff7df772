import { serializeExport } from '@/store/backup/exportFile'
import type { SavedTitle } from '@/store/savedTitles/savedTitles.slice'

import { fakeCatalog } from '../../dev/fakeCatalog'
import { buildStoredValues } from '../../dev/storage/buildStoredValues'
import { expect, test } from '../support/fixtures'
import {
	dragRow,
	fillStorage,
	getNoteField,
	getRow,
	openList,
	openTab,
	pickImportFile,
	seedStorage
} from '../support/lists'
import { pressButton } from '../support/search'

const NOTES: Record<string, string> = {
	Heat: 'The diner scene alone is worth it ☕\nWatch it with the sound turned up, and not on a weeknight: it is nearly three hours long.',
	Arrival: 'Book club pick for March.',
	'Paddington 2': 'For a rainy Sunday with the kids 🐻'
}

const savedTitles: SavedTitle[] = [...fakeCatalog].reverse().map((title, index) => {
	const savedAt = new Date(Date.now() - (title.name === 'Heat' ? 0 : index + 1) * 2e8).toISOString()
	const text = NOTES[title.name]
	const record = {
		watchLater: { savedAt },
		favorite: index % 3 === 0 ? { savedAt } : undefined,
		rating: index % 2 === 0 ? { savedAt, stars: 5 - (index % 3) } : undefined,
		note: text ? { savedAt, text } : undefined
	}
	return { title, record }
})
const storedValues = buildStoredValues(savedTitles)

const LIST_NAMES = ['Favorites', 'Watch Later', 'Rated', 'Notes']
const toSlug = (name: string) => name.toLowerCase().replace(' ', '-')

test('empty lists', async ({ page, openApp, captureScreen }) => {
	await openApp()
	for (const name of LIST_NAMES) {
		await openList(page, name)
		await captureScreen(`lists-${toSlug(name)}-empty`)
	}
})

test.describe('with saved titles', () => {
	test.beforeEach(async ({ page, openApp }) => {
		await seedStorage(page, storedValues)
		await openApp({ api: 'fake' })
	})

	test('lists', async ({ page, captureScreen }) => {
		for (const name of LIST_NAMES) {
			await openList(page, name)
			await captureScreen(`lists-${toSlug(name)}`)
		}
		await openTab(page, 'Rated')
		await pressButton(page, /^Sort by/)
		await captureScreen('lists-sort')
		await pressButton(page, 'Cancel')
		await expect(page.getByText('Sort by')).toBeHidden()

		await openTab(page, 'Watch Later')
		await pressButton(page, 'Pick for me')
		await captureScreen('lists-pick')
		await pressButton(page, 'Close')

		await dragRow(page, getRow(page, 'Heat'), 170)
		await captureScreen('lists-swipe')
		await page.mouse.up()
		await page.getByText('Removed Heat').waitFor()
		await captureScreen('lists-undo')
		await pressButton(page, 'Undo')

		await page.getByRole('searchbox').fill('casablanca')
		await captureScreen('lists-no-match')
	})

	test('note editor', async ({ page, captureScreen }) => {
		await openList(page, 'Notes')
		await getRow(page, 'Heat').click()
		await page.getByText('Your note').scrollIntoViewIfNeeded()
		await captureScreen('detail-saved')

		await pressButton(page, 'Note')
		await captureScreen('note')
		await pressButton(page, 'Delete')
		await captureScreen('note-delete')
		await pressButton(page, 'Cancel')
		await expect(page.getByText('Delete this note?')).toBeHidden()

		await getNoteField(page).fill('')
		await captureScreen('note-empty')
		await getNoteField(page).fill('A very long review. '.repeat(101))
		await captureScreen('note-too-long')
		await pressButton(page, 'Back')
		await captureScreen('note-discard')
		await pressButton(page, 'Keep editing')
		await expect(page.getByText('Discard your changes?')).toBeHidden()

		await fillStorage(page)
		await getNoteField(page).fill('Rewatch the bank scene.')
		await pressButton(page, 'Save')
		await captureScreen('note-write-failed')
	})

	test('tablet', async ({ page, captureScreen }) => {
		await page.setViewportSize({ width: 820, height: 1180 })
		await openList(page, 'Notes')
		await openTab(page, 'Watch Later')
		await captureScreen('lists-tablet')
		await openTab(page, 'Settings')
		await captureScreen('settings-tablet')
	})
})

test('settings', async ({ page, openApp, captureScreen }) => {
	await openApp()
	await openTab(page, 'Settings')
	await captureScreen('settings')
	await pressButton(page, /^Default depth/)
	await captureScreen('settings-depth')
	await pressButton(page, 'Cancel')

	await pressButton(page, 'Delete all my data')
	await captureScreen('settings-delete-all')
	await pressButton(page, 'Cancel')

	const exportText = serializeExport(savedTitles, new Date())
	await pickImportFile(page, exportText.slice(0, 500))
	await captureScreen('settings-import-error')
	await pressButton(page, 'OK')
	await pickImportFile(page, exportText)
	await captureScreen('settings-import')
	await pressButton(page, 'Cancel')

	for (const name of ['Privacy', 'Credits']) {
		await pressButton(page, name)
		await captureScreen(toSlug(name))
		await pressButton(page, 'Back')
	}
	await pressButton(page, 'Clear search history')
	await captureScreen('settings-history-cleared')
})

test('lists loading', async ({ page, openApp, captureScreen }) => {
	await seedStorage(page, storedValues)
	await openApp({ snapshotDelayMs: 90_000 })
	await openList(page, 'Favorites')
	await expect(page.getByLabel('Loading your lists')).toBeVisible()
	await captureScreen('lists-loading')
})

test('repair', async ({ page, openApp, captureScreen }) => {
	const unreadableValues = { settings: '{', 'record:mv:1': '{', 'snapshot:mv:949': '{' }
	await seedStorage(page, { ...storedValues, ...unreadableValues })
	await openApp()
	await openTab(page, 'Settings')
	await captureScreen('settings-unreadable')
	await pressButton(page, 'Repair saved data')
	await captureScreen('settings-repair')
	await pressButton(page, 'Repair')
	await expect(page.getByText('Saved data repaired')).toBeVisible()
	await captureScreen('settings-repaired')
})

for (const [name, values] of Object.entries<Record<string, string>>({
	unreadable: { 'snapshot:mv:949': '{' },
	'newer-format': { formatVersion: '2' },
	'read-failed': { formatVersion: 'invalid' }
})) {
	test(`storage ${name}`, async ({ page, openApp, captureScreen }) => {
		await seedStorage(page, { ...storedValues, ...values })
		await openApp()
		await openList(page, 'Watch Later')
		await expect(page.getByRole('alert')).toBeVisible()
		await captureScreen(`lists-storage-${name}`)
	})
}
