import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { openSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import { getDatabaseUrl, replaceDatabaseName } from '../../scripts/lib/environment'
import { waitUntilHealthy } from '../../scripts/lib/network'
import { findServerExecutable } from '../../scripts/lib/serverEnvironment'
import { DATABASE_NAME, RUN_DIRECTORY } from './settings'

const START_TIMEOUT_MS = 120_000

/** Serves the starter catalog at `serverUrl` from this run's database. Returns the stop function. */
export async function startServer(serverUrl: string): Promise<() => Promise<void>> {
	const cliPath = findServerExecutable('logline')
	const env = {
		...process.env,
		DATABASE_URL: replaceDatabaseName(getDatabaseUrl(), DATABASE_NAME),
		DATA_DIRECTORY: path.join(RUN_DIRECTORY, 'data'),
		RATE_LIMIT_PER_MINUTE: '0'
	}
	await promisify(execFile)(cliPath, ['migrate', '--create-database'], { env })
	await promisify(execFile)(cliPath, ['catalog', 'load', '--starter', '--replace'], { env })

	const logPath = path.join(RUN_DIRECTORY, 'server.log')
	const logFile = openSync(logPath, 'w')
	const server = spawn(cliPath, ['serve', '--port', new URL(serverUrl).port], {
		env,
		stdio: ['ignore', logFile, logFile]
	})
	const exit = once(server, 'exit')
	const stopServer = async () => {
		server.kill()
		await exit
	}

	try {
		await waitUntilHealthy(`${serverUrl}/health`, AbortSignal.timeout(START_TIMEOUT_MS))
	} catch (cause) {
		await stopServer()
		throw new Error(`The server did not start. See ${logPath}.`, { cause })
	}
	return stopServer
}
