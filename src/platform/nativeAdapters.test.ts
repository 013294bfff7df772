import BootSplash from 'react-native-bootsplash'
import { createNativeAdapters } from './nativeAdapters'

jest.mock('@react-native-documents/picker', () => ({}))
jest.mock('react-native-blob-util', () => ({
	fs: { dirs: { CacheDir: '/cache', DocumentDir: '/documents', LibraryDir: '/library' } }
}))
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }))
jest.mock('react-native-config', () => ({ API_BASE_URL: 'https://api.example.com' }))
jest.mock('react-native-share', () => ({}))
jest.mock('react-native-webview', () => ({}))

afterEach(() => jest.restoreAllMocks())

test("sends API requests to the build's API_BASE_URL", async () => {
	const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue(new Response('', { status: 404 }))

	await expect(createNativeAdapters().searchApi.getTitle('mv:1')).rejects.toThrow()

	expect(new URL(fetchSpy.mock.lastCall[0].url).origin).toBe('https://api.example.com')
})

test('fades the splash screen out', async () => {
	await createNativeAdapters().splashScreen.hide()

	expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true })
})
