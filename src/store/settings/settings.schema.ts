import { z } from 'zod'

import { DEFAULT_FILTERS, depthSchema, quickPickSchema, searchModeSchema } from '@/api/filters'

export const MAX_RECENT_QUERY_COUNT = 10

export const settingsSchema = z.strictObject({
	defaultMode: searchModeSchema,
	defaultDepth: depthSchema,
	themePreference: z.enum(['system', 'light', 'dark']),
	recentQueries: z.array(z.string()),
	lastQuickPicks: z.array(quickPickSchema),
	hasTrailerConsent: z.boolean()
})

export type Settings = z.infer<typeof settingsSchema>
export type ThemePreference = Settings['themePreference']

export const DEFAULT_SETTINGS: Settings = {
	defaultMode: 'meaning',
	defaultDepth: DEFAULT_FILTERS.depth,
	themePreference: 'system',
	recentQueries: [],
	lastQuickPicks: [],
	hasTrailerConsent: false
}
