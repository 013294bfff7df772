const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const defaultConfig = getDefaultConfig(__dirname)
const { assetExts, sourceExts, blockList } = defaultConfig.resolver

/** Matches the files of a top-level directory, and not a package's directory of the same name. */
function matchRootDirectory(name) {
	const prefix = path.join(__dirname, name, path.sep)
	return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`)
}

module.exports = mergeConfig(defaultConfig, {
	transformer: {
		babelTransformerPath: require.resolve('react-native-svg-transformer/react-native')
	},
	resolver: {
		assetExts: assetExts.filter(extension => extension !== 'svg'),
		sourceExts: [...sourceExts, 'svg'],
		blockList: [blockList, ['server', 'output'].map(matchRootDirectory)].flat()
	}
})
