import { z } from 'zod'

export const MAX_NOTE_LENGTH = 2000
export const STAR_VALUES = [1, 2, 3, 4, 5]

/** Counts code points, so that an emoji is not two characters. */
export const countCharacters = (text: string): number => [...text].length

export const starsSchema = z.int().min(1).max(STAR_VALUES.length)

export const noteTextSchema = z
	.string()
	// The first condition refuses a huge string without iterating over it.
	.refine(text => text.length <= 2 * MAX_NOTE_LENGTH && countCharacters(text) <= MAX_NOTE_LENGTH)

/** Always UTC with milliseconds, so that timestamps compare as strings. */
const timestampSchema = z.iso.datetime({ precision: 3 })

/** Everything that the user has saved about one title. Each field is one tab of My Lists. */
export const titleRecordSchema = z.strictObject({
	favorite: z.strictObject({ savedAt: timestampSchema }).optional(),
	watchLater: z.strictObject({ savedAt: timestampSchema }).optional(),
	rating: z.strictObject({ savedAt: timestampSchema, stars: starsSchema }).optional(),
	note: z.strictObject({ savedAt: timestampSchema, text: noteTextSchema }).optional()
})

export type TitleRecord = z.infer<typeof titleRecordSchema>
export type RecordField = keyof TitleRecord

export const LIST_NAMES = ['favorite', 'watchLater'] as const
export type ListName = (typeof LIST_NAMES)[number]

export const RECORD_FIELDS = titleRecordSchema.keyof().options

/** Lists the fields of `incoming` that `existing` lacks or holds in an older version. */
export function listNewerFields(incoming: TitleRecord, existing: TitleRecord = {}): RecordField[] {
	return RECORD_FIELDS.filter(
		field => (incoming[field]?.savedAt ?? '') > (existing[field]?.savedAt ?? '')
	)
}
