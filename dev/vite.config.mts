import path from 'node:path'
import react from '@vitejs/plugin-react'
import { defineConfig, normalizePath } from 'vite'
import { apiPathPattern, serverUrl } from './apiProxy.js'
import { createBabelPlugin, createSvgPlugin } from './vite/plugins.mts'

const rootDirectory = normalizePath(path.resolve(import.meta.dirname, '..'))

// Libraries ship their browser implementations as `.web.*` files, and some ship JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']
const moduleTypes = { '.js': 'jsx' } as const

// The Unistyles Babel plugin adds these imports, so Vite's dependency scan cannot see them.
const unistylesComponents = [
	'ActivityIndicator',
	'Animated',
	'FlatList',
	'Image',
	'KeyboardAvoidingView',
	'Pressable',
	'RefreshControl',
	'ScrollView',
	'Switch',
	'Text',
	'TextInput',
	'View'
].map(name => `react-native-unistyles/components/native/${name}`)

export default defineConfig(({ mode }) => ({
	root: import.meta.dirname,
	cacheDir: `${rootDirectory}/node_modules/.vite`,
	clearScreen: false,
	plugins: [createBabelPlugin(rootDirectory), createSvgPlugin(), react()],
	define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
	resolve: {
		extensions,
		alias: { 'react-native': 'react-native-web', '@': `${rootDirectory}/src` }
	},
	optimizeDeps: {
		include: ['react-native-svg', ...unistylesComponents],
		rolldownOptions: {
			moduleTypes,
			resolve: { extensions },
			plugins: [createBabelPlugin(rootDirectory)]
		}
	},
	build: {
		outDir: `${rootDirectory}/output/preview`,
		emptyOutDir: true,
		// Only tests load this build, and readable stack traces matter more to them than size.
		minify: false,
		reportCompressedSize: false,
		chunkSizeWarningLimit: Infinity,
		rolldownOptions: { moduleTypes, checks: { pluginTimings: false } }
	},
	server: {
		host: '127.0.0.1',
		strictPort: true,
		proxy: { [apiPathPattern]: serverUrl }
	}
}))
