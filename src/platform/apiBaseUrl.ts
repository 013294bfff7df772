import { TurboModuleRegistry, type TurboModule } from 'react-native'
import Config from 'react-native-config'

interface SourceCodeModule extends TurboModule {
	getConstants(): { scriptURL: string }
}

/** Every simulator, emulator and device that runs a debug build already has a route to Metro. */
function getMetroOrigin(): string {
	const { scriptURL } =
		TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants()
	const origin = /^https?:\/\/[^/]+/.exec(scriptURL)?.[0]
	if (!origin) throw new Error('API_BASE_URL is required when the bundle is not loaded from Metro.')
	return origin
}

/** Returns the build's `API_BASE_URL`. A debug build defaults to Metro, which proxies the API. */
export function getApiBaseUrl(): string {
	const url = (Config.API_BASE_URL ?? '').replace(/\/+$/, '')
	if (__DEV__) return url || getMetroOrigin()
	if (!url.startsWith('https://')) {
		throw new Error(`API_BASE_URL must be an https URL in a release build, but is "${url}".`)
	}
	return url
}
