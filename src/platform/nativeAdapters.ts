import BootSplash from 'react-native-bootsplash'
import LinearGradient from 'react-native-linear-gradient'
import { createHttpSearchApi } from '@/api/httpSearchApi'
import type { Adapters } from './adapters'
import { getApiBaseUrl } from './apiBaseUrl'
import { createNativeFiles } from './files/nativeFiles'
import { createNativeNetwork } from './network/nativeNetwork'
import { createNativeStorage } from './storage/nativeStorage'
import { YouTubeTrailerPlayer } from './trailer/YouTubeTrailerPlayer'

export function createNativeAdapters(): Adapters {
	const apiBaseUrl = getApiBaseUrl()
	return {
		searchApi: createHttpSearchApi({ baseUrl: apiBaseUrl }),
		network: createNativeNetwork(),
		splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
		storage: createNativeStorage(),
		files: createNativeFiles(apiBaseUrl),
		LinearGradient,
		TrailerPlayer: YouTubeTrailerPlayer
	}
}
