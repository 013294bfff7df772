import { z } from 'zod'

const insetSchema = z.coerce.number().nonnegative().optional()

/** The query parameters of the preview's URL. docs/development.md describes each. */
export const previewOptionsSchema = z.object({
	api: z.enum(['server', 'fake']).default('server'),
	failure: z.enum(['timeout', '500', '429']).optional(),
	delayMs: z.coerce.number().nonnegative().optional(),
	snapshotDelayMs: z.coerce.number().nonnegative().optional(),
	network: z.enum(['online', 'offline']).default('online'),
	insetTop: insetSchema,
	insetBottom: insetSchema,
	frame: z.enum(['auto', 'off']).default('auto')
})

export type PreviewOptions = z.output<typeof previewOptionsSchema>
