import { type Title, titleSchema } from '@/api/title'

/** Stands in for an unreadable snapshot, so that the title's rating and note stay accessible. */
export function createUnknownTitle(titleId: string): Title {
	return titleSchema.parse({
		id: titleId,
		kind: titleId.startsWith('tv:') ? 'tv' : 'movie',
		name: 'Unknown title',
		// Older than any real snapshot, so an import never prefers it.
		fetchedAt: new Date(0).toISOString()
	})
}
