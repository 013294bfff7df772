import { Platform } from 'react-native'
import Config from 'react-native-config'
import { getApiBaseUrl } from './apiBaseUrl'

jest.mock('react-native-config', () => ({}))

afterEach(() => {
	global.__DEV__ = true
	delete Config.API_BASE_URL
})

test("a debug build defaults to the development machine's server", () => {
	const expectedHost = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'

	expect(getApiBaseUrl()).toBe(`http://${expectedHost}:8000`)
})

test('a release build uses API_BASE_URL without its trailing slash', () => {
	global.__DEV__ = false
	Config.API_BASE_URL = 'https://api.example.com/'

	expect(getApiBaseUrl()).toBe('https://api.example.com')
})

test.each([undefined, 'http://api.example.com'])('a release build rejects %s', url => {
	global.__DEV__ = false
	Config.API_BASE_URL = url

	expect(getApiBaseUrl).toThrow('API_BASE_URL must be an https URL')
})
