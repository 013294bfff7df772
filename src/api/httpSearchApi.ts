import createClient from 'openapi-fetch'
import type { z } from 'zod'

import { requestWithDeadline } from './deadline'
import type { paths } from './generated/schema'
import {
	createStatusError,
	exactResponseSchema,
	meaningResponseSchema,
	SearchApiError,
	type SearchApi
} from './searchApi'
import { titleSchema } from './title'

type SendRequest = (signal: AbortSignal) => Promise<{ data?: unknown; response: Response }>

function requestJson<Result>(
	schema: z.ZodType<Result>,
	sendRequest: SendRequest,
	callerSignal?: AbortSignal
): Promise<Result> {
	return requestWithDeadline(async signal => {
		const { data, response } = await sendRequest(signal).catch((error: Error) => {
			throw new SearchApiError(
				error.name === 'SyntaxError' ? 'malformed' : 'network',
				error.message
			)
		})
		if (!response.ok) throw createStatusError(response.status)
		const parsed = schema.safeParse(data)
		if (!parsed.success) throw new SearchApiError('malformed', parsed.error.message)
		return parsed.data
	}, callerSignal)
}

export function createHttpSearchApi({ baseUrl }: { baseUrl: string }): SearchApi {
	const client = createClient<paths>({
		baseUrl,
		// React Native sends cookies by default.
		credentials: 'omit',
		// Keeps queries out of the system's HTTP cache, which the app cannot clear. React Native's
		// `fetch` implements the `cache` option as a timestamp in the URL, so this is a header.
		headers: { 'Cache-Control': 'no-store' }
	})
	return {
		searchMeaning: (body, callerSignal) =>
			requestJson(
				meaningResponseSchema,
				signal => client.POST('/search/meaning', { body, signal }),
				callerSignal
			),
		searchExact: (query, callerSignal) =>
			requestJson(
				exactResponseSchema,
				signal => client.GET('/search/exact', { params: { query }, signal }),
				callerSignal
			),
		getTitle: (id, callerSignal) =>
			requestJson(
				titleSchema,
				signal => client.GET('/titles/{id}', { params: { path: { id } }, signal }),
				callerSignal
			)
	}
}
