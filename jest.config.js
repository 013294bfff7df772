const preset = require('@react-native/jest-preset')

const UNTRANSPILED_PACKAGES = [
	'react-native[^/]*',
	'@react-native[^/]*',
	'@react-navigation',
	'@reduxjs',
	'@shopify/flash-list',
	'immer',
	'react-redux',
	'standard-navigation'
]

function createProject(platform) {
	return {
		displayName: platform,
		preset: '@react-native/jest-preset',
		haste: { ...preset.haste, defaultPlatform: platform },
		roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
		testMatch: ['**/*.test.{ts,tsx}'],
		resolver: '<rootDir>/dev/jest/resolver.js',
		moduleNameMapper: { '\\.svg$': '<rootDir>/dev/jest/svgMock.js' },
		transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
		setupFiles: [
			'react-native-gesture-handler/jestSetup',
			'@shopify/flash-list/jestSetup',
			'react-native-unistyles/mocks'
		],
		setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
		clearMocks: true
	}
}

module.exports = {
	projects: [createProject('ios'), createProject('android')],
	// With an empty cache, the first render in a file also transforms React Native's components.
	testTimeout: 60_000
}
