/** Prepares the database, then runs the server, Metro and the browser preview until one exits. */
import { spawnSync } from 'node:child_process'
import concurrently from 'concurrently'
import { getDatabaseUrl, loadEnvironmentFile } from './lib/environment'
import { LOOPBACK_HOST, probePort, waitUntilHealthy } from './lib/network'
import { runScript } from './lib/runScript'
import { findServerExecutable } from './lib/serverEnvironment'

async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
	const port = Number(process.env[variableName] ?? defaultPort)
	return probePort(port).catch(() => {
		throw new Error(`Port ${port} is unavailable. Stop the process on it or set ${variableName}.`)
	})
}

/** The CLI prints its own error message, so a failure only passes its exit code on. */
function runServerCli(cliPath: string, commandArguments: string[]): void {
	const { status } = spawnSync(cliPath, commandArguments, { stdio: 'inherit' })
	if (status !== 0) process.exit(status ?? 1)
}

runScript(async () => {
	loadEnvironmentFile()
	const cliPath = findServerExecutable('logline')
	const serverPort = await getFreePort('SERVER_PORT', 8000)
	const metroPort = await getFreePort('RCT_METRO_PORT', 8081)
	const previewPort = await getFreePort('PREVIEW_PORT', 5173)
	const serverUrl = `http://${LOOPBACK_HOST}:${serverPort}`
	const metroUrl = `http://${LOOPBACK_HOST}:${metroPort}`
	const previewUrl = `http://${LOOPBACK_HOST}:${previewPort}`

	process.env.DATABASE_URL = getDatabaseUrl()
	process.env.SERVER_URL = serverUrl
	process.env.LOGLINE_CLI = cliPath
	runServerCli(cliPath, ['migrate', '--create-database'])
	runServerCli(cliPath, ['catalog', 'load', '--starter', '--if-empty'])

	const { result } = concurrently(
		[
			{ name: 'server', command: `exec "$LOGLINE_CLI" serve --port ${serverPort}` },
			{
				name: 'metro',
				command: `exec react-native start --config dev/metro.config.js --no-interactive --port ${metroPort}`
			},
			{
				name: 'preview',
				command: `exec vite --config dev/vite.config.mts --logLevel warn --port ${previewPort}`
			}
		],
		{ killOthersOn: ['success', 'failure'], prefixColors: ['green', 'blue', 'magenta'] }
	)

	const exitController = new AbortController()
	const healthUrls = [`${serverUrl}/health`, `${metroUrl}/status`, previewUrl]
	void Promise.allSettled(healthUrls.map(url => waitUntilHealthy(url, exitController.signal))).then(
		() => {
			if (exitController.signal.aborted) return
			console.log(`
Logline is ready. Press Ctrl-C to stop.
  Preview  ${previewUrl}
  Server   ${serverUrl}
  Metro    ${metroUrl}
`)
		}
	)

	try {
		await result
	} catch {
		// concurrently has already printed which command failed.
		process.exitCode = 1
	} finally {
		exitController.abort()
	}
})
