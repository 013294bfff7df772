import { z } from 'zod'

import type { components, paths } from './generated/schema'
import { titleSchema, type Title } from './title'

export const meaningResponseSchema = z.object({
	results: z.array(
		z.object({
			titleId: z.string(),
			score: z.number(),
			rank: z.int(),
			matchReasons: z.array(z.string()),
			title: titleSchema
		})
	),
	next: z.int().nullable(),
	totalCount: z.int(),
	catalogVersion: z.int(),
	titleMatches: z.array(titleSchema),
	inferredFilters: z.array(z.object({ key: z.string(), label: z.string() }))
})

export const exactResponseSchema = z.array(
	z.object({ id: z.string(), score: z.number(), title: titleSchema })
)

export type MeaningRequest = components['schemas']['MeaningRequest']
export type MeaningResponse = z.output<typeof meaningResponseSchema>
export type ExactRequest = paths['/search/exact']['get']['parameters']['query']
export type ExactResponse = z.output<typeof exactResponseSchema>
export type InferredFilter = MeaningResponse['inferredFilters'][number]

/** Every method rejects with a `SearchApiError`, at the latest after `REQUEST_DEADLINE_MS`. */
export interface SearchApi {
	searchMeaning(request: MeaningRequest, signal?: AbortSignal): Promise<MeaningResponse>
	searchExact(request: ExactRequest, signal?: AbortSignal): Promise<ExactResponse>
	getTitle(id: string, signal?: AbortSignal): Promise<Title>
}

export type SearchApiErrorKind =
	'cancelled' | 'malformed' | 'network' | 'notFound' | 'rateLimited' | 'server' | 'timeout'

export class SearchApiError extends Error {
	readonly kind: SearchApiErrorKind

	constructor(kind: SearchApiErrorKind, message: string) {
		super(message)
		this.name = 'SearchApiError'
		this.kind = kind
	}
}

export function createStatusError(status: number): SearchApiError {
	const message = `The search service answered with status ${status}`
	if (status === 404) return new SearchApiError('notFound', message)
	return new SearchApiError(status === 429 ? 'rateLimited' : 'server', message)
}
