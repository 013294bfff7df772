import { existsSync, readFileSync } from 'node:fs'
import { XMLParser } from 'fast-xml-parser'
import { themes } from '@/theme/themes'
import { dependencies, version } from '../../package.json'
import { listFontFileNames, readText, resolvePath } from './projectFiles'

const MAIN_DIRECTORY = 'android/app/src/main'

const parser = new XMLParser({
	ignoreAttributes: false,
	attributeNamePrefix: '',
	removeNSPrefix: true,
	isArray: name => name === 'uses-permission'
})

const readXml = path => parser.parse(readText(path))
const { manifest } = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`)

test('requests only the network permissions, after merging the libraries', () => {
	const permissions = Object.keys(dependencies)
		.map(name => resolvePath('node_modules', name, 'android/src/main/AndroidManifest.xml'))
		.filter(existsSync)
		.flatMap(path => readXml(path).manifest['uses-permission'] ?? [])
		.concat(manifest['uses-permission'])
	const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name)

	const names = permissions.map(({ name }) => name).filter(name => !removedNames.includes(name))

	expect(new Set(names)).toEqual(
		new Set(['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'])
	)
})

test('disables backups and applies the extraction rules', () => {
	expect(manifest.application).toMatchObject({
		allowBackup: 'false',
		dataExtractionRules: '@xml/data_extraction_rules'
	})
})

test.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', section => {
	const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`)

	expect(rules['data-extraction-rules'][section]).toEqual({
		exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
			domain,
			path: '.'
		}))
	})
})

test('leaves cleartext traffic to the build type', () => {
	expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}')
})

test.each(listFontFileNames())('bundles the current %s', name => {
	const linkedFont = readFileSync(resolvePath(MAIN_DIRECTORY, 'assets/fonts', name))

	expect(linkedFont.equals(readFileSync(resolvePath('src/assets/fonts', name)))).toBe(true)
})

test.each([
	['values', themes.light],
	['values-night', themes.dark]
])("%s has the theme's background", (directory, theme) => {
	const { resources } = readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`)

	expect(resources.color).toContainEqual({
		name: 'app_background',
		'#text': theme.colors.background
	})
})

test('has the version of package.json', () => {
	expect(/versionName "(.*)"/.exec(readText('android/app/build.gradle'))[1]).toBe(version)
})
