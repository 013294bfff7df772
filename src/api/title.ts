import { z } from 'zod'

import { creditEntryRoleValues, streamOptionKindValues, titleKindValues } from './generated/schema'

// Neither pattern uses `URL`: React Native's implementation does not parse like a browser's.
// Credentials and backslashes are excluded, because they disguise the host that the user confirms.
export const WEB_LINK_PATTERN = /^https?:\/\/[a-z0-9.-]+(:\d+)?([/?#][^\s\\]*)?$/i
const POSTER_PATH_PATTERN = /^\/posters(\/[\w-][\w.-]*)+$/

/** A string that matches `pattern`. Any other string becomes null, so its title stays usable. */
function createSanitizedSchema(pattern: RegExp) {
	return z
		.string()
		.nullish()
		.transform(value => (value && pattern.test(value) ? value : null))
}

const webLinkSchema = createSanitizedSchema(WEB_LINK_PATTERN)
const posterPathSchema = createSanitizedSchema(POSTER_PATH_PATTERN)
const nullableTextSchema = z.string().nullable().default(null)
const nullableIntegerSchema = z.int().nullable().default(null)
const tagsSchema = z.array(z.string()).default([])

const creditEntrySchema = z.object({
	person: z.string(),
	role: z.enum(creditEntryRoleValues),
	character: nullableTextSchema
})

const streamOptionSchema = z.object({
	label: z.string(),
	url: webLinkSchema,
	kind: z.enum(streamOptionKindValues)
})

const attributionSchema = z.object({ text: z.string(), url: webLinkSchema })

/**
 * Validates a title from the server, the device's storage or an imported file. Taxonomy values are
 * plain strings, so a taxonomy change invalidates no stored title. Parsing is idempotent.
 */
export const titleSchema = z.object({
	id: z.string().regex(/^(mv|tv):[\w-]{1,64}$/),
	kind: z.enum(titleKindValues),
	name: z.string().min(1),
	year: nullableIntegerSchema,
	synopsis: z.string().default(''),
	genres: tagsSchema,
	moods: tagsSchema,
	vibes: tagsSchema,
	certification: nullableTextSchema,
	rating: z.number().min(0).max(10).nullable().default(null),
	voteCount: nullableIntegerSchema,
	popularity: z.number().nullable().default(null),
	isHiddenGem: z.boolean().default(false),
	posterUrl: posterPathSchema,
	thumbnailUrl: posterPathSchema,
	posterIconName: nullableTextSchema,
	trailerUrl: webLinkSchema,
	runtimeMin: nullableIntegerSchema,
	seasons: nullableIntegerSchema,
	cast: z.array(creditEntrySchema).default([]),
	streaming: z.array(streamOptionSchema).default([]),
	attribution: z.array(attributionSchema).default([]),
	fetchedAt: z.string()
})

export type Title = z.output<typeof titleSchema>
export type CreditEntry = z.output<typeof creditEntrySchema>
export type StreamOption = z.output<typeof streamOptionSchema>
export type Attribution = z.output<typeof attributionSchema>
