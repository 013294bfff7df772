import { createHttpSearchApi } from '@/api/httpSearchApi'
import type { Adapters } from '@/platform/adapters'
import { createFakeSearchApi } from '../fakeSearchApi'
import { createBrowserFiles } from '../files/browserFiles'
import { createBrowserNetwork } from '../network/browserNetwork'
import { createBrowserStorage } from '../storage/browserStorage'
import { SvgLinearGradient } from '../SvgLinearGradient'
import { FakeTrailerPlayer } from '../trailer/FakeTrailerPlayer'
import type { PreviewOptions } from './previewOptions'

export function createPreviewAdapters(options: PreviewOptions): Adapters {
	const { api, failure, delayMs, network } = options
	// Vite proxies the API, so the server is on the page's own origin.
	const apiBaseUrl = window.location.origin
	const isFakeApi = api === 'fake' || failure !== undefined || delayMs !== undefined
	return {
		searchApi: isFakeApi
			? createFakeSearchApi({ failure, delayMs })
			: createHttpSearchApi({ baseUrl: apiBaseUrl }),
		network: createBrowserNetwork(network === 'online' && navigator.onLine),
		splashScreen: { hide: async () => {} },
		storage: createBrowserStorage(options.snapshotDelayMs),
		files: createBrowserFiles(),
		LinearGradient: SvgLinearGradient,
		TrailerPlayer: FakeTrailerPlayer
	}
}
