import path from 'node:path'

const DEVELOPMENT_PATH = /^(dev|e2e|scripts|benchmarks|src\/test)\/|^src\/.*\.test\.tsx?$/

/** Returns the modules that must not ship, relative to `rootDirectory`. */
export function findDevelopmentModules(modulePaths: string[], rootDirectory: string): string[] {
	return modulePaths
		.map(modulePath => path.relative(rootDirectory, path.resolve(rootDirectory, modulePath)))
		.filter(relativePath => DEVELOPMENT_PATH.test(relativePath))
}
