import { titleSchema, type Title } from '@/api/title'

import records from './fakeCatalog.json'

export const fakeCatalog: Title[] = records.map(record =>
	titleSchema.parse({ ...record, fetchedAt: '2026-01-01T00:00:00Z' })
)
