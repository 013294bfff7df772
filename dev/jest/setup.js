jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest')
)
jest.mock('@react-native-community/netinfo', () =>
	require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest')
)
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default
)

// The default of 1 s can elapse during one render on a slow machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 5000 })
require('react-native-reanimated').setUpTests()
require('@/theme/unistyles')
