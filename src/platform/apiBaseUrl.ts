import { Platform } from 'react-native'
import Config from 'react-native-config'

/** The Android emulator reaches its host's loopback interface at 10.0.2.2. */
const DEVELOPMENT_URL = Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://127.0.0.1:8000'

/** Returns the build's `API_BASE_URL`. A debug build defaults to the server of `npm run dev`. */
export function getApiBaseUrl(): string {
	const url = (Config.API_BASE_URL ?? '').replace(/\/+$/, '')
	if (__DEV__) return url || DEVELOPMENT_URL
	if (!url.startsWith('https://')) {
		throw new Error(`API_BASE_URL must be an https URL in a release build, but is "${url}".`)
	}
	return url
}
