import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { loadEnvironmentFile, ROOT_DIRECTORY } from '../../scripts/lib/environment'
import { LOOPBACK_HOST, probePort } from '../../scripts/lib/network'
import { DEFAULT_API, RUN_DIRECTORY } from './settings'
import { startServer } from './startServer'

/** Builds and serves the preview and starts the server, each on a free port. */
export default async function startServices(): Promise<() => Promise<void>> {
	loadEnvironmentFile()
	await mkdir(RUN_DIRECTORY, { recursive: true })
	// The Vite configuration and the test workers read these addresses from the environment.
	process.env.SERVER_URL = `http://${LOOPBACK_HOST}:${await probePort(0)}`

	const { build, preview } = await import('vite')
	const viteConfig = {
		configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mts'),
		logLevel: 'error' as const,
		build: { outDir: path.join(RUN_DIRECTORY, 'preview') },
		preview: { port: 0 }
	}
	await build(viteConfig)
	const stopServer = DEFAULT_API === 'server' ? await startServer(process.env.SERVER_URL) : null
	const previewServer = await preview(viteConfig)
	process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0]

	return async () => {
		await previewServer.close()
		await stopServer?.()
	}
}
