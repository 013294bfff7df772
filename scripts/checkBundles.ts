/** Builds each release bundle, verifies its modules, compiles it with Hermes and prints its size. */
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { findDevelopmentModules } from './lib/developmentModules'
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './lib/environment'
import { runScript } from './lib/runScript'

const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles')

const HERMESC_PATH = path.join(
	ROOT_DIRECTORY,
	'node_modules/hermes-compiler/hermesc',
	process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
	'hermesc'
)

function formatFileSize(filePath: string): string {
	return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`
}

function checkBundle(platform: 'android' | 'ios'): void {
	const bundlePath = path.join(BUNDLE_DIRECTORY, `${platform}.bundle`)
	const sourceMapPath = `${bundlePath}.map`
	const bytecodePath = `${bundlePath}.hbc`

	// Gradle and Xcode leave minification to Hermes as well.
	execFileSync('react-native', [
		'bundle',
		`--platform=${platform}`,
		'--entry-file=index.js',
		'--dev=false',
		'--minify=false',
		`--bundle-output=${bundlePath}`,
		`--sourcemap-output=${sourceMapPath}`
	])

	const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
	const developmentModules = findDevelopmentModules(sources, ROOT_DIRECTORY)
	if (developmentModules.length > 0) {
		throw new Error(`The ${platform} release bundle contains ${developmentModules.join(', ')}.`)
	}

	execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath])
	const sizes = `${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`
	console.log(`${platform}: ${sources.length} modules, ${sizes}`)
}

runScript(async () => {
	mkdirSync(BUNDLE_DIRECTORY, { recursive: true })
	checkBundle('android')
	checkBundle('ios')
})
