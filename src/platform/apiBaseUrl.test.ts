import { NativeModules } from 'react-native'
import Config from 'react-native-config'
import { getApiBaseUrl } from './apiBaseUrl'

jest.mock('react-native-config', () => ({}))

afterEach(() => {
	global.__DEV__ = true
	delete Config.API_BASE_URL
})

function setScriptUrl(scriptURL) {
	jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL })
}

test.each(['http://10.0.2.2:8081', 'http://localhost:8081', 'http://192.168.1.20:8082'])(
	'a debug build loaded from %s defaults to that origin',
	origin => {
		setScriptUrl(`${origin}/index.bundle?platform=ios&dev=true`)

		expect(getApiBaseUrl()).toBe(origin)
	}
)

test('a debug build with an embedded bundle requires API_BASE_URL', () => {
	setScriptUrl('file:///Logline.app/main.jsbundle')

	expect(getApiBaseUrl).toThrow('API_BASE_URL is required')
})

test('a debug build accepts an http API_BASE_URL', () => {
	Config.API_BASE_URL = 'http://192.168.1.20:8000'

	expect(getApiBaseUrl()).toBe('http://192.168.1.20:8000')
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
