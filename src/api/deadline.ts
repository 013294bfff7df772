import { SearchApiError } from './searchApi'

/** Leaves half a second to render the error within 8 seconds of the submission. */
const REQUEST_DEADLINE_MS = 7500
const RATE_LIMIT_RETRY_DELAY_MS = 2000

/** Resolves after `delayMs`, or rejects as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(resolve, delayMs)
		const cancelDelay = () => {
			clearTimeout(timer)
			reject(new Error(`The delay of ${delayMs} ms was aborted`))
		}
		if (signal.aborted) cancelDelay()
		else signal.addEventListener('abort', cancelDelay)
	})
}

/**
 * Calls `sendRequest`, and once more after a rate limit. One deadline covers both attempts and the
 * delay between them. `sendRequest` must reject when its signal aborts.
 */
export async function requestWithDeadline<Result>(
	sendRequest: (signal: AbortSignal) => Promise<Result>,
	callerSignal?: AbortSignal
): Promise<Result> {
	const createCancellationError = () => new SearchApiError('cancelled', 'The request was cancelled')
	if (callerSignal?.aborted) throw createCancellationError()

	// React Native has no `AbortSignal.timeout` or `AbortSignal.any`, and drops the abort reason.
	const controller = new AbortController()
	const abortRequest = () => controller.abort()
	const deadlineTimer = setTimeout(abortRequest, REQUEST_DEADLINE_MS)
	callerSignal?.addEventListener('abort', abortRequest)

	try {
		return await sendRequest(controller.signal).catch(async (error: unknown) => {
			if (!(error instanceof SearchApiError && error.kind === 'rateLimited')) throw error
			await waitForDelay(RATE_LIMIT_RETRY_DELAY_MS, controller.signal)
			return sendRequest(controller.signal)
		})
	} catch (error) {
		if (callerSignal?.aborted) throw createCancellationError()
		if (!controller.signal.aborted) throw error
		throw new SearchApiError('timeout', `No response within ${REQUEST_DEADLINE_MS} ms`)
	} finally {
		clearTimeout(deadlineTimer)
		callerSignal?.removeEventListener('abort', abortRequest)
	}
}
