import { readFile } from 'node:fs/promises'
import { transformAsync } from '@babel/core'
import { transform as transformSvg } from '@svgr/core'
import { transformWithOxc, type Plugin } from 'vite'

const WORKLET_PACKAGES =
	/\/node_modules\/react-native-(gesture-handler|keyboard-controller|reanimated|worklets)\/.*\.js$/

/**
 * Applies the Unistyles and worklets Babel plugins, as Metro does, to the app's source and to the
 * packages that ship worklets.
 */
export function createBabelPlugin(rootDirectory: string): Plugin {
	const sourceDirectory = `${rootDirectory}/src/`
	return {
		name: 'react-native-babel',
		enforce: 'pre',
		async transform(code, id) {
			const isSource = id.startsWith(sourceDirectory) && /\.tsx?$/.test(id)
			if (!isSource && !WORKLET_PACKAGES.test(id)) return null
			const result = await transformAsync(code, {
				filename: id,
				cwd: rootDirectory,
				configFile: false,
				babelrc: false,
				sourceMaps: isSource,
				parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
				plugins: [
					['react-native-unistyles/plugin', { root: 'src' }],
					['react-native-worklets/plugin', { omitNativeOnlyData: true }]
				]
			})
			return { code: result?.code ?? code, map: result?.map ?? null }
		}
	}
}

/** Imports an SVG file as a react-native-svg component, as Metro's SVG transformer does. */
export function createSvgPlugin(): Plugin {
	return {
		name: 'react-native-svg',
		enforce: 'pre',
		async load(id) {
			if (!id.endsWith('.svg')) return null
			const component = await transformSvg(await readFile(id, 'utf8'), {
				native: true,
				plugins: ['@svgr/plugin-jsx']
			})
			const { code } = await transformWithOxc(component, `${id}.jsx`, {
				jsx: { runtime: 'automatic' }
			})
			return { code, map: null, moduleType: 'js' }
		}
	}
}
