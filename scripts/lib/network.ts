import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

export const LOOPBACK_HOST = '127.0.0.1'

const POLL_INTERVAL_MS = 200

/** Binds `port` briefly and returns it. Rejects if it is in use; port 0 selects any free port. */
export async function probePort(port: number): Promise<number> {
	const server = createServer().listen(port, LOOPBACK_HOST)
	await once(server, 'listening')
	const address = server.address() as AddressInfo
	await once(server.close(), 'close')
	return address.port
}

/** Polls `url` until it answers with a 2xx status. Rejects when `signal` aborts. */
export async function waitUntilHealthy(url: string, signal: AbortSignal): Promise<void> {
	while (!signal.aborted) {
		const response = await fetch(url, { signal }).catch(() => null)
		await response?.body?.cancel()
		if (response?.ok) return
		await sleep(POLL_INTERVAL_MS)
	}
	throw new Error(`${url} did not become healthy.`, { cause: signal.reason })
}
