import { findDevelopmentModules } from './developmentModules'

test('reports stand-ins, test utilities and tests', () => {
	const modulePaths = ['/app/dev/fakeSearchApi.ts', '/app/src/test/buildTitle.ts', 'src/a.test.tsx']

	expect(findDevelopmentModules(modulePaths, '/app')).toEqual([
		'dev/fakeSearchApi.ts',
		'src/test/buildTitle.ts',
		'src/a.test.tsx'
	])
})

test('ignores a dev directory above the root or inside a package', () => {
	const modulePaths = ['/dev/app/src/App.tsx', '/dev/app/node_modules/library/dev/index.js']

	expect(findDevelopmentModules(modulePaths, '/dev/app')).toEqual([])
})
