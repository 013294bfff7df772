import { buildTitle } from '@/test/buildTitle'

import { createHttpSearchApi } from './httpSearchApi'

const EMPTY_RESPONSE = {
	results: [],
	next: null,
	totalCount: 0,
	catalogVersion: 1,
	titleMatches: [],
	inferredFilters: []
}

let requests
let searchApi

/** The native layer below React Native's fetch polyfill. */
class FakeXMLHttpRequest {
	headers = {}
	isAborted = false

	open(method, url) {
		Object.assign(this, { method, url })
	}

	setRequestHeader(name, value) {
		this.headers[name.toLowerCase()] = value
	}

	getAllResponseHeaders() {
		return 'content-type: application/json'
	}

	send(body) {
		this.body = body
		requests.push(this)
	}

	abort() {
		this.isAborted = true
		this.onabort()
	}

	sendResponse(status, body) {
		this.status = status
		this.responseText = typeof body === 'string' ? body : JSON.stringify(body)
		this.onload()
	}
}

/** Starts a request. `outcome` is undefined until it settles, then its value or its error. */
async function startRequest(promise) {
	const call = { outcome: undefined }
	const storeOutcome = outcome => (call.outcome = outcome)
	promise.then(storeOutcome, storeOutcome)
	await jest.advanceTimersByTimeAsync(0)
	return call
}

async function sendResponse(status, body = {}) {
	requests.at(-1).sendResponse(status, body)
	await jest.advanceTimersByTimeAsync(0)
}

beforeAll(() => {
	// The globals that React Native installs at startup, in place of Node's.
	const { fetch, Headers, Request, Response } = require('whatwg-fetch')
	const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller')
	const { URLSearchParams } = require('react-native/Libraries/Blob/URLSearchParams')
	Object.assign(globalThis, { fetch, Headers, Request, Response, AbortController, AbortSignal })
	Object.assign(globalThis, { URLSearchParams, XMLHttpRequest: FakeXMLHttpRequest })
})

beforeEach(() => {
	jest.useFakeTimers()
	requests = []
	searchApi = createHttpSearchApi({ baseUrl: 'https://api.logline.test' })
})

afterEach(() => jest.useRealTimers())

describe('requests', () => {
	test('a meaning search posts its request as JSON', async () => {
		await startRequest(searchApi.searchMeaning({ text: 'heist 🎬', topK: 10 }))

		expect(requests[0]).toMatchObject({
			method: 'POST',
			url: 'https://api.logline.test/search/meaning',
			body: '{"text":"heist 🎬","topK":10}'
		})
	})

	test('an exact search escapes the text, repeats arrays and omits nulls', async () => {
		const request = { q: 'E=mc² & #1?', genreInclude: ['Crime', 'Science Fiction'], yearTo: null }

		await startRequest(searchApi.searchExact(request))

		expect(requests[0].url).toBe(
			'https://api.logline.test/search/exact?q=E%3Dmc%C2%B2%20%26%20%231%3F' +
				'&genreInclude=Crime&genreInclude=Science%20Fiction'
		)
	})

	test('a request is anonymous and bypasses the HTTP cache', async () => {
		await startRequest(searchApi.searchMeaning({ text: 'heist' }))

		expect(requests[0].withCredentials).toBe(false)
		expect(requests[0].headers).toEqual({
			'cache-control': 'no-store',
			'content-type': 'application/json'
		})
	})
})

describe('responses', () => {
	test('a title is returned without its unsafe links', async () => {
		const call = await startRequest(searchApi.getTitle('mv:949'))

		await sendResponse(200, buildTitle({ trailerUrl: 'javascript:alert(1)' }))

		expect(call.outcome).toEqual(buildTitle({ trailerUrl: null }))
	})

	test.each([
		[200, '<html>Sign in to Wi-Fi</html>', 'malformed'],
		[200, '', 'malformed'],
		[200, { ...EMPTY_RESPONSE, results: [{ titleId: 'mv:1' }] }, 'malformed'],
		[404, {}, 'notFound'],
		[422, {}, 'server'],
		[502, '<html>Bad gateway</html>', 'server']
	])('status %d with the body %j rejects as %s', async (status, body, kind) => {
		const call = await startRequest(searchApi.searchMeaning({ text: 'heist' }))

		await sendResponse(status, body)

		expect(call.outcome).toMatchObject({ kind })
	})

	test('a connection failure rejects as network', async () => {
		const call = await startRequest(searchApi.searchMeaning({ text: 'heist' }))

		requests[0].onerror()
		await jest.advanceTimersByTimeAsync(0)

		expect(call.outcome).toMatchObject({ kind: 'network' })
	})
})

describe('the rate limit', () => {
	test('is retried after 2 seconds and not before', async () => {
		await startRequest(searchApi.searchMeaning({ text: 'heist' }))
		await sendResponse(429)

		await jest.advanceTimersByTimeAsync(1999)
		expect(requests).toHaveLength(1)
		await jest.advanceTimersByTimeAsync(1)
		expect(requests).toHaveLength(2)
	})

	test('is invisible to the caller when the retry succeeds', async () => {
		const call = await startRequest(searchApi.searchMeaning({ text: 'heist' }))
		await sendResponse(429)
		await jest.advanceTimersByTimeAsync(2000)

		await sendResponse(200, EMPTY_RESPONSE)

		expect(call.outcome).toEqual(EMPTY_RESPONSE)
	})

	test('is retried only once', async () => {
		const call = await startRequest(searchApi.searchMeaning({ text: 'heist' }))
		await sendResponse(429)
		await jest.advanceTimersByTimeAsync(2000)

		await sendResponse(429)

		expect(call.outcome).toMatchObject({ kind: 'rateLimited' })
	})
})

describe('the deadline', () => {
	test('aborts an unanswered request within 8 seconds', async () => {
		const call = await startRequest(searchApi.searchMeaning({ text: 'heist' }))

		await jest.advanceTimersByTimeAsync(7999)

		expect(call.outcome).toMatchObject({ kind: 'timeout' })
		expect(requests[0].isAborted).toBe(true)
	})

	test.each([3000, 7000])('includes the retry of a rate limit after %d ms', async elapsedMs => {
		const call = await startRequest(searchApi.searchMeaning({ text: 'heist' }))
		await jest.advanceTimersByTimeAsync(elapsedMs)
		await sendResponse(429)

		await jest.advanceTimersByTimeAsync(7999 - elapsedMs)

		expect(call.outcome).toMatchObject({ kind: 'timeout' })
	})
})

describe('cancellation', () => {
	test('aborts the request and is distinguished from a timeout', async () => {
		const controller = new AbortController()
		const call = await startRequest(searchApi.searchMeaning({ text: 'heist' }, controller.signal))

		controller.abort()
		await jest.advanceTimersByTimeAsync(1)

		expect(call.outcome).toMatchObject({ kind: 'cancelled' })
		expect(requests[0].isAborted).toBe(true)
	})

	test('prevents a pending retry', async () => {
		const controller = new AbortController()
		await startRequest(searchApi.searchMeaning({ text: 'heist' }, controller.signal))
		await sendResponse(429)

		controller.abort()
		await jest.advanceTimersByTimeAsync(2000)

		expect(requests).toHaveLength(1)
	})
})
