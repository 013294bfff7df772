module.exports = {
	presets: ['module:@react-native/babel-preset'],
	plugins: [
		['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
		// Zod uses `export * as`, which the preset does not transform.
		'@babel/plugin-transform-export-namespace-from',
		['react-native-unistyles/plugin', { root: 'src' }],
		// The worklets plugin must be last.
		'react-native-worklets/plugin'
	]
}
