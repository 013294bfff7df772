import fc from 'fast-check'

import { buildHeistCatalog } from '@/test/buildTitle'
import { launchStore } from '@/test/launchStore'

import { createMemoryStorage } from '../../../dev/storage/memoryStorage'
import { applyImport } from '../backup/backup.thunks'
import { selectRecord } from '../savedTitles/savedTitles.selectors'
import { fieldRemovedWithUndo, removalUndone } from '../savedTitles/savedTitles.slice'
import { saveNote, toggleListEntry, toggleRating } from '../savedTitles/savedTitles.thunks'
import { RECORD_FIELDS } from '../savedTitles/titleRecord'
import { deleteAllData, flushWrites } from './storage.thunks'

const titles = buildHeistCatalog(3)

/** A storage that applies one key at a time and can fail, or lose power, between any two keys. */
class Device {
	memory = createMemoryStorage()
	launchCount = 0
	stepsUntilFailure = Infinity
	idsSeenWithoutSnapshot = new Set()

	listIds(prefix) {
		const keys = [...this.memory.values.keys()].filter(key => key.startsWith(prefix))
		return keys.map(key => key.slice(prefix.length)).sort()
	}

	/** Disconnects the storage of the previous launch, whatever it was writing. */
	connect() {
		const launchNumber = ++this.launchCount
		const applySteps = async steps => {
			// The last, empty step lets a call fail after all of its keys were written.
			for (const step of [...steps, () => {}]) {
				await Promise.resolve()
				if (launchNumber !== this.launchCount) throw new Error('Process ended')
				if (this.stepsUntilFailure-- <= 0) throw new Error('Disk full')
				step()
				for (const id of this.listIds('record:')) {
					if (!this.memory.values.has(`snapshot:${id}`)) this.idsSeenWithoutSnapshot.add(id)
				}
			}
		}
		const { values } = this.memory
		return {
			...this.memory,
			setMany: entries =>
				applySteps(Object.keys(entries).map(key => () => values.set(key, entries[key]))),
			removeMany: keys => applySteps(keys.map(key => () => values.delete(key))),
			clear: () => applySteps([() => values.clear()])
		}
	}
}

/** What the user expects of each field, and every value that a restart may legitimately show. */
class Model {
	current = new Map()
	sinceAcknowledgement = new Map()
	undo = null

	set(key, value) {
		const history = this.sinceAcknowledgement.get(key) ?? [this.current.get(key)]
		this.sinceAcknowledgement.set(key, [...history, value])
		this.current.set(key, value)
		if (value && this.undo?.key === key) this.undo = null
	}

	listAcceptableValues(key) {
		return this.sinceAcknowledgement.get(key) ?? [this.current.get(key)]
	}
}

const getKey = (title, field) => `${title.id} ${field}`
const addTimestamp = content => ({ savedAt: new Date().toISOString(), ...content })

function readFields(store) {
	return titles.flatMap(title =>
		RECORD_FIELDS.map(field => [
			getKey(title, field),
			selectRecord(store.getState(), title.id)?.[field]
		])
	)
}

const commands = {
	toggleList({ store, model }, { title, list }) {
		const key = getKey(title, list)
		model.set(key, model.current.get(key) ? undefined : addTimestamp())
		store.dispatch(toggleListEntry(title, list))
	},
	rate({ store, model }, { title, stars }) {
		const key = getKey(title, 'rating')
		model.set(key, model.current.get(key)?.stars === stars ? undefined : addTimestamp({ stars }))
		store.dispatch(toggleRating(title, stars))
	},
	writeNote({ store, model }, { title, text }) {
		const key = getKey(title, 'note')
		if (model.current.get(key)?.text !== text) {
			model.set(key, text.trim() ? addTimestamp({ text }) : undefined)
		}
		void store.dispatch(saveNote(title, text))
	},
	importRating({ store, model }, { title, stars, stepCount }) {
		const key = getKey(title, 'rating')
		const rating = { savedAt: new Date(Date.now() - stepCount * 5).toISOString(), stars }
		if (rating.savedAt > (model.current.get(key)?.savedAt ?? '')) model.set(key, rating)
		void store.dispatch(applyImport({ savedTitles: [{ title, record: { rating } }] }))
	},
	swipe({ store, model }, { title, field }) {
		const key = getKey(title, field)
		const value = model.current.get(key)
		if (!value) return
		model.set(key, undefined)
		model.undo = { key, value, titleId: title.id }
		store.dispatch(fieldRemovedWithUndo({ titleId: title.id, field }))
	},
	undo({ store, model }) {
		if (model.undo) model.set(model.undo.key, model.undo.value)
		store.dispatch(removalUndone())
	},
	async expireUndo({ model }) {
		model.undo = null
		jest.advanceTimersByTime(5000)
		await commands.advanceWrites({}, { stepCount: 10 })
	},
	deleteAll({ store, model }) {
		for (const key of model.current.keys()) model.set(key, undefined)
		model.undo = null
		void store.dispatch(deleteAllData())
	},
	async advanceWrites(_world, { stepCount }) {
		for (let step = 0; step < stepCount * 4; step++) await Promise.resolve()
	},
	breakStorage({ device }, { stepCount }) {
		device.stepsUntilFailure = stepCount
	},
	repairStorage({ device }) {
		device.stepsUntilFailure = Infinity
	},
	async awaitAcknowledgement({ store, model, device }) {
		if (!(await store.dispatch(flushWrites()))) return
		model.sinceAcknowledgement.clear()
		const expectedIds = new Set(device.listIds('record:'))
		if (model.undo) expectedIds.add(model.undo.titleId)
		expect(device.listIds('snapshot:')).toEqual([...expectedIds].sort())
	},
	async restart(context) {
		jest.clearAllTimers()
		context.device.stepsUntilFailure = Infinity
		context.store = await launchStore(context.device.connect())

		const fields = readFields(context.store)
		for (const [key, value] of fields) {
			expect(context.model.listAcceptableValues(key)).toContainEqual(value)
		}
		expect(context.device.listIds('snapshot:')).toEqual(context.device.listIds('record:'))
		context.model = Object.assign(new Model(), { current: new Map(fields) })
	}
}

const stepArbitrary = fc.record({
	name: fc.constantFrom(...Object.keys(commands), 'toggleList', 'swipe', 'advanceWrites'),
	title: fc.constantFrom(...titles),
	list: fc.constantFrom('favorite', 'watchLater'),
	field: fc.constantFrom(...RECORD_FIELDS),
	stars: fc.integer({ min: 1, max: 5 }),
	text: fc.string({ unit: 'grapheme', maxLength: 8 }),
	stepCount: fc.nat(10)
})

beforeAll(() => jest.useFakeTimers())
afterAll(() => jest.useRealTimers())

test('random actions, write failures and restarts lose no acknowledged record and leave no orphan', async () => {
	const property = fc.asyncProperty(
		fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }),
		async steps => {
			const context = { device: new Device(), model: new Model() }
			await commands.restart(context)

			for (const step of steps) {
				jest.advanceTimersByTime(1)
				await commands[step.name](context, step)
				expect(Object.fromEntries(readFields(context.store))).toEqual(
					Object.fromEntries(context.model.current)
				)
			}
			await commands.restart(context)

			expect([...context.device.idsSeenWithoutSnapshot]).toEqual([])
		}
	)

	await fc.assert(property, { seed: 4, numRuns: 100 })
}, 120_000)
