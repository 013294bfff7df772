import { z } from 'zod'

import { type Title, titleSchema } from '@/api/title'
import type { KeyValueStorage } from '@/platform/storage/keyValueStorage'

import { type TitleRecord, titleRecordSchema } from '../savedTitles/titleRecord'
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../settings/settings.schema'
import {
	FORMAT_VERSION_KEY,
	getRecordKey,
	getSnapshotKey,
	getTitleId,
	isRecordKey,
	isSnapshotKey,
	SETTINGS_KEY,
	splitIntoBatches,
	STORAGE_FORMAT_VERSION
} from './storageKeys'

export interface StoredData {
	settings: Settings
	records: [titleId: string, record: TitleRecord][]
	unreadableKeys: string[]
	/** Snapshots that an interrupted write or an unfinished undo left without a record. */
	orphanSnapshotKeys: string[]
}

export interface StoredSnapshots {
	snapshots: Title[]
	unreadableKeys: string[]
}

export class NewerFormatError extends Error {}

function parseValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
	try {
		return schema.parse(JSON.parse(text))
	} catch {
		return undefined
	}
}

/** Omits missing keys. */
export async function readTexts(
	storage: KeyValueStorage,
	keys: string[]
): Promise<[key: string, text: string][]> {
	const entries: [string, string][] = []
	for (const batch of splitIntoBatches(keys)) {
		for (const [key, text] of Object.entries(await storage.getMany(batch))) {
			if (text !== null) entries.push([key, text])
		}
	}
	return entries
}

/** A missing key appears in neither result. */
async function readValues<Value>(
	storage: KeyValueStorage,
	keys: string[],
	schema: z.ZodType<Value>
): Promise<{ values: Map<string, Value>; unreadableKeys: string[] }> {
	const values = new Map<string, Value>()
	const unreadableKeys: string[] = []
	// Parsing between reads lets the interface render while thousands of snapshots load.
	for (const batch of splitIntoBatches(keys)) {
		for (const [key, text] of await readTexts(storage, batch)) {
			const value = parseValue(text, schema)
			if (value === undefined) unreadableKeys.push(key)
			else values.set(key, value)
		}
	}
	return { values, unreadableKeys }
}

const hasValidTitleId = (key: string): boolean =>
	titleSchema.shape.id.safeParse(getTitleId(key)).success

async function checkFormatVersion(storage: KeyValueStorage): Promise<void> {
	const { values, unreadableKeys } = await readValues(storage, [FORMAT_VERSION_KEY], z.int().min(1))
	if (unreadableKeys.length > 0) throw new Error(`${FORMAT_VERSION_KEY} is not a positive integer`)
	const version = values.get(FORMAT_VERSION_KEY) ?? STORAGE_FORMAT_VERSION
	if (version > STORAGE_FORMAT_VERSION) {
		throw new NewerFormatError(`${FORMAT_VERSION_KEY} ${version} exceeds ${STORAGE_FORMAT_VERSION}`)
	}
}

/** Reads everything except the snapshots, which are large and which the first screen does not use. */
export async function readStoredData(storage: KeyValueStorage): Promise<StoredData> {
	await checkFormatVersion(storage)
	const keys = new Set(await storage.getAllKeys())
	const settings = await readValues(storage, [SETTINGS_KEY], settingsSchema)
	const recordKeys = [...keys].filter(isRecordKey)
	const records = await readValues(storage, recordKeys.filter(hasValidTitleId), titleRecordSchema)
	return {
		settings: settings.values.get(SETTINGS_KEY) ?? DEFAULT_SETTINGS,
		records: [...records.values].map(([key, record]) => [getTitleId(key), record]),
		unreadableKeys: [
			...settings.unreadableKeys,
			...recordKeys.filter(key => !records.values.has(key))
		],
		orphanSnapshotKeys: [...keys].filter(
			key => isSnapshotKey(key) && !keys.has(getRecordKey(getTitleId(key)))
		)
	}
}

export async function readSnapshots(
	storage: KeyValueStorage,
	titleIds: string[]
): Promise<StoredSnapshots> {
	const keys = titleIds.map(getSnapshotKey)
	const { values, unreadableKeys } = await readValues(storage, keys, titleSchema)
	return { snapshots: [...values.values()], unreadableKeys }
}
