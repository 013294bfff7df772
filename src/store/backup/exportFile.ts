import { z } from 'zod'

import { titleSchema } from '@/api/title'

import type { SavedTitle } from '../savedTitles/savedTitles.slice'
import {
	LIST_NAMES,
	listNewerFields,
	noteTextSchema,
	starsSchema,
	type TitleRecord
} from '../savedTitles/titleRecord'

const EXPORT_FORMAT = 'logline-export'
const EXPORT_VERSION = 1

const MAX_BYTES_PER_CODE_UNIT = 3

// Above the largest title that the server accepts, and below the 2 MB that Android can read back.
const MAX_SNAPSHOT_LENGTH = 600_000

const timestampSchema = z.iso
	.datetime({ offset: true })
	.transform(timestamp => new Date(timestamp).toISOString())
	// An offset can move a date out of the four-digit years that storage accepts.
	.pipe(z.iso.datetime())

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int().min(1) })

const exportSchema = headerSchema.extend({
	exportedAt: z.string().optional(),
	lists: z.array(
		z.object({ titleId: z.string(), list: z.enum(LIST_NAMES), addedAt: timestampSchema })
	),
	ratings: z.array(z.object({ titleId: z.string(), stars: starsSchema, ratedAt: timestampSchema })),
	notes: z.array(
		z.object({ titleId: z.string(), text: noteTextSchema, updatedAt: timestampSchema })
	),
	// titleSchema applies the same link and poster checks as it does to a server response.
	snapshots: z.array(
		titleSchema.refine(title => JSON.stringify(title).length <= MAX_SNAPSHOT_LENGTH)
	)
})

type ExportDocument = z.infer<typeof exportSchema>

/** Its message is written for the user. */
export class ImportError extends Error {}

export function serializeExport(savedTitles: SavedTitle[], exportedAt: Date): string {
	const document: ExportDocument = {
		format: EXPORT_FORMAT,
		version: EXPORT_VERSION,
		exportedAt: exportedAt.toISOString(),
		lists: [],
		ratings: [],
		notes: [],
		snapshots: savedTitles.map(({ title }) => title)
	}
	for (const { title, record } of savedTitles) {
		const titleId = title.id
		const { rating, note } = record
		for (const list of LIST_NAMES) {
			if (record[list]) document.lists.push({ titleId, list, addedAt: record[list].savedAt })
		}
		if (rating) document.ratings.push({ titleId, stars: rating.stars, ratedAt: rating.savedAt })
		if (note) document.notes.push({ titleId, text: note.text, updatedAt: note.savedAt })
	}
	return JSON.stringify(document)
}

/** Returns as many complete exports as are needed for none to exceed `maxByteCount` in UTF-8. */
export function serializeExportParts(
	savedTitles: SavedTitle[],
	exportedAt: Date,
	maxByteCount: number
): string[] {
	const text = serializeExport(savedTitles, exportedAt)
	const isWithinLimit = text.length * MAX_BYTES_PER_CODE_UNIT <= maxByteCount
	if (isWithinLimit || savedTitles.length === 1) return [text]
	const middleIndex = Math.ceil(savedTitles.length / 2)
	return [savedTitles.slice(0, middleIndex), savedTitles.slice(middleIndex)].flatMap(half =>
		serializeExportParts(half, exportedAt, maxByteCount)
	)
}

function parseJson(text: string): unknown {
	try {
		// trim also removes a byte order mark.
		return JSON.parse(text.trim())
	} catch {
		throw new ImportError(
			text.includes(EXPORT_FORMAT)
				? 'This export is incomplete or damaged. Try exporting your lists again.'
				: "This isn't a Logline export. Choose the unedited JSON file (UTF-8) made by Export lists."
		)
	}
}

function parseDocument(text: string): ExportDocument {
	const json = parseJson(text)
	const header = headerSchema.safeParse(json)
	if (!header.success) {
		throw new ImportError("This isn't a Logline export. Choose a file made by Export lists.")
	}
	if (header.data.version > EXPORT_VERSION) {
		throw new ImportError('This export is from a newer Logline. Update the app to import it.')
	}
	const document = exportSchema.safeParse(json)
	if (!document.success) {
		const path = z.core.toDotPath(document.error.issues[0]?.path ?? [])
		throw new ImportError(`This export is damaged: ${path} is missing or invalid.`)
	}
	return document.data
}

/** Throws an `ImportError` unless the whole file is valid. */
export function parseExport(text: string): SavedTitle[] {
	const { lists, ratings, notes, snapshots } = parseDocument(text)
	const titlesById = new Map(snapshots.map(title => [title.id, title]))
	const savedTitles = new Map<string, SavedTitle>()

	function addField(titleId: string, field: TitleRecord): void {
		const title = titlesById.get(titleId)
		if (!title) {
			throw new ImportError(`This export is damaged: ${titleId.slice(0, 70)} has no title details.`)
		}
		const record = savedTitles.get(titleId)?.record
		if (listNewerFields(field, record).length === 0) return
		savedTitles.set(titleId, { title, record: { ...record, ...field } })
	}

	for (const { titleId, list, addedAt } of lists) {
		addField(titleId, { [list]: { savedAt: addedAt } })
	}
	for (const { titleId, stars, ratedAt } of ratings) {
		addField(titleId, { rating: { savedAt: ratedAt, stars } })
	}
	for (const { titleId, text: noteText, updatedAt } of notes) {
		// The app stores no blank note, and a newer one would erase the note on the device.
		if (noteText.trim() === '') continue
		addField(titleId, { note: { savedAt: updatedAt, text: noteText } })
	}
	return [...savedTitles.values()]
}
