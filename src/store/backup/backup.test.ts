import fc from 'fast-check'

import { buildHeistCatalog, buildTitle } from '@/test/buildTitle'
import { launchStore } from '@/test/launchStore'

import { createMemoryFiles } from '../../../dev/files/memoryFiles'
import { buildStoredValues } from '../../../dev/storage/buildStoredValues'
import { createMemoryStorage } from '../../../dev/storage/memoryStorage'
import { selectRecord, selectSnapshot } from '../savedTitles/savedTitles.selectors'
import { deleteAllData } from '../storage/storage.thunks'
import { applyImport, exportLists, previewImport } from './backup.thunks'
import { serializeExport } from './exportFile'

const heat = buildTitle()
const older = '2026-01-01T10:00:00.000Z'
const newer = '2026-02-01T10:00:00.000Z'

async function launchDevice(savedTitles, extraValues = {}) {
	const storage = createMemoryStorage({ ...buildStoredValues(savedTitles), ...extraValues })
	const files = createMemoryFiles()
	return { storage, files, store: await launchStore(storage, { files }) }
}

async function importTitles({ store, files }, savedTitles) {
	files.textToPick = serializeExport(savedTitles, new Date())
	const preview = await store.dispatch(previewImport())
	await store.dispatch(applyImport(preview))
	return preview
}

const parseValues = ({ values }) =>
	new Map([...values].map(([key, text]) => [key, JSON.parse(text)]))

test('export, delete all and import restore every stored record and snapshot', async () => {
	const savedAt = fc
		.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
		.map(date => date.toISOString())
	const text = fc.oneof(
		fc.constantFrom('👩‍👩‍👧 🎬\n\nLine two\r\n\t"quoted" \\ \u2028', '🎬'.repeat(2000), '\ud83c'),
		fc.string({ unit: 'binary' }).filter(value => value.trim() !== '')
	)
	const fields = {
		favorite: fc.record({ savedAt }),
		watchLater: fc.record({ savedAt }),
		rating: fc.record({ savedAt, stars: fc.integer({ min: 1, max: 5 }) }),
		note: fc.record({ savedAt, text })
	}
	const record = fc
		.record(fields, { requiredKeys: [] })
		.filter(value => Object.keys(value).length > 0)

	const property = fc.asyncProperty(fc.array(record, { minLength: 1 }), async records => {
		const { storage, files, store } = await launchDevice(
			buildHeistCatalog(records.length).map((title, index) => ({ title, record: records[index] }))
		)
		const expectedValues = parseValues(storage)

		await store.dispatch(exportLists())
		files.textToPick = Buffer.from([...files.exports.values()][0]).toString()
		await store.dispatch(deleteAllData())
		await store.dispatch(applyImport(await store.dispatch(previewImport())))

		expect(parseValues(storage)).toEqual(expectedValues)
	})

	await fc.assert(property, { seed: 4, numRuns: 50 })
}, 60_000)

test('lists above the import limit are exported as several files that all import', async () => {
	const synopsis = '映'.repeat(500_000)
	const { storage, files, store } = await launchDevice(
		buildHeistCatalog(36).map(title => ({
			title: { ...title, synopsis },
			record: { favorite: { savedAt: older } }
		}))
	)
	const expectedKeys = new Set(storage.values.keys())

	await store.dispatch(exportLists())
	const texts = [...files.exports.values()]
	await store.dispatch(deleteAllData())
	for (const text of texts) {
		files.textToPick = text
		await store.dispatch(applyImport(await store.dispatch(previewImport())))
	}

	expect(new Set(storage.values.keys())).toEqual(expectedKeys)
}, 60_000)

test('the newer version of each field is kept', async () => {
	const device = await launchDevice([
		{
			title: heat,
			record: { rating: { savedAt: older, stars: 2 }, note: { savedAt: newer, text: 'Device' } }
		}
	])
	const fileRecord = {
		favorite: { savedAt: older },
		rating: { savedAt: newer, stars: 5 },
		note: { savedAt: older, text: 'File' }
	}

	const preview = await importTitles(device, [{ title: heat, record: fileRecord }])

	expect(preview).toMatchObject({ addedCount: 1, replacedCount: 1 })
	expect(selectRecord(device.store.getState(), heat.id)).toEqual({
		...fileRecord,
		note: { savedAt: newer, text: 'Device' }
	})
})

test.each([
	['2027-01-01T00:00:00Z', 'From file'],
	['2020-01-01T00:00:00Z', 'Heat']
])('a snapshot fetched at %s leaves the name %s', async (fetchedAt, expectedName) => {
	const record = { favorite: { savedAt: older } }
	const device = await launchDevice([{ title: heat, record }])

	await importTitles(device, [{ title: { ...heat, name: 'From file', fetchedAt }, record }])

	expect(selectSnapshot(device.store.getState(), heat.id).name).toBe(expectedName)
})

test('importing a file again writes nothing', async () => {
	const device = await launchDevice([])
	const savedTitles = [{ title: heat, record: { note: { savedAt: older, text: 'Diner' } } }]
	await importTitles(device, savedTitles)
	const setMany = jest.spyOn(device.storage, 'setMany')

	const preview = await importTitles(device, savedTitles)

	expect(preview).toMatchObject({ addedCount: 0, replacedCount: 0 })
	expect(setMany).not.toHaveBeenCalled()
})

test('an import skips a title whose stored record is unreadable', async () => {
	const device = await launchDevice([], { 'record:mv:949': '{' })

	const preview = await importTitles(device, [
		{ title: heat, record: { favorite: { savedAt: older } } }
	])

	expect(preview.skippedTitleCount).toBe(1)
	expect(device.storage.values.get('record:mv:949')).toBe('{')
})

test('an oversized file is refused with the limit', async () => {
	const { store, files } = await launchDevice([])
	files.pickTextFile = async () => ({ status: 'tooLarge' })

	await expect(store.dispatch(previewImport())).rejects.toThrow('The limit is 50 MB')
})

test('a launch removes the previous temporary export', async () => {
	const files = createMemoryFiles()
	await files.shareExport([{ name: 'logline.json', text: '{}' }])

	await launchStore(createMemoryStorage(), { files })

	expect(files.exports.size).toBe(0)
})
