import NetInfo from '@react-native-community/netinfo'
import { createNativeNetwork } from './nativeNetwork'

test("disables NetInfo's requests to a third-party host", () => {
	createNativeNetwork()

	const [configuration] = NetInfo.configure.mock.lastCall
	expect(configuration.reachabilityShouldRun()).toBe(false)
})

test.each([
	{ isConnected: true, isOnline: true },
	{ isConnected: false, isOnline: false },
	{ isConnected: null, isOnline: true }
])('reports isConnected $isConnected as $isOnline', ({ isConnected, isOnline }) => {
	const listener = jest.fn()
	createNativeNetwork().subscribe(listener)

	const [emitState] = NetInfo.addEventListener.mock.lastCall
	emitState({ isConnected, isInternetReachable: false })

	expect(listener).toHaveBeenCalledWith(isOnline)
})
