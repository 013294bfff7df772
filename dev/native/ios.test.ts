import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import plist from 'plist'
import xcode from 'xcode'
import { themes } from '@/theme/themes'
import { version } from '../../package.json'
import { listFontFileNames, readText, resolvePath } from './projectFiles'

const info = plist.parse(readText('ios/Logline/Info.plist'))
const project = xcode.project(resolvePath('ios/Logline.xcodeproj/project.pbxproj')).parseSync()
const resources = project.pbxResourcesBuildPhaseObj().files.map(({ comment }) => comment)

test('registers exactly the bundled fonts', () => {
	expect([...info.UIAppFonts].sort()).toEqual(listFontFileNames())
})

test.each([...listFontFileNames(), 'BootSplash.storyboard', 'PrivacyInfo.xcprivacy'])(
	'copies %s into the app',
	name => expect(resources).toContain(`${name} in Resources`)
)

test('has no App Transport Security exception', () => {
	expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false })
})

test('uses the scene life cycle, which the iOS 27 SDK requires', () => {
	const { UISceneConfigurations } = info.UIApplicationSceneManifest

	expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
		{ UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }
	])
})

test('lets each screen set the status bar style', () => {
	expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true)
})

test('declares no data collection and no tracking', () => {
	expect(plist.parse(readText('ios/Logline/PrivacyInfo.xcprivacy'))).toMatchObject({
		NSPrivacyCollectedDataTypes: [],
		NSPrivacyTracking: false,
		NSPrivacyTrackingDomains: []
	})
})

test("has the themes' backgrounds on the splash screen", () => {
	const { colors } = JSON.parse(
		readText('ios/Logline/Images.xcassets/BootSplashBackground.colorset/Contents.json')
	)

	const backgrounds = colors.map(
		({
			color: {
				components: { red, green, blue }
			}
		}) => `#${red}${green}${blue}`.replaceAll('0x', '')
	)

	expect(backgrounds).toEqual([themes.light.colors.background, themes.dark.colors.background])
})

test.each(['Debug', 'Release'])('%s has the version of package.json', configuration => {
	expect(project.getBuildProperty('MARKETING_VERSION', configuration, 'Logline')).toBe(version)
})

describe('verify-config.sh', () => {
	function verifyConfig(configuration, variables) {
		const buildDirectory = mkdtempSync(path.join(tmpdir(), 'logline-'))
		const definitions = Object.entries(variables).map(
			([name, value]) => `#define ${name}  ${value}\n`
		)
		writeFileSync(path.join(buildDirectory, 'GeneratedInfoPlistDotEnv.h'), definitions.join(''))
		const result = spawnSync('sh', [resolvePath('ios/verify-config.sh')], {
			encoding: 'utf8',
			env: { PATH: process.env.PATH, BUILD_DIR: buildDirectory, CONFIGURATION: configuration }
		})
		rmSync(buildDirectory, { recursive: true })
		return result
	}

	test.each([
		['Debug', ''],
		['Debug', 'http://192.168.1.20:8000'],
		['Release', 'https://api.example.com']
	])('accepts %s with API_BASE_URL "%s"', (configuration, url) => {
		expect(verifyConfig(configuration, { API_BASE_URL: url }).status).toBe(0)
	})

	test.each(['', 'https://', 'http://api.example.com'])(
		'rejects Release with API_BASE_URL "%s"',
		url => {
			expect(verifyConfig('Release', { API_BASE_URL: url })).toMatchObject({
				status: 1,
				stderr: expect.stringContaining('API_BASE_URL must be an https URL')
			})
		}
	)

	test("rejects the server's variables", () => {
		expect(verifyConfig('Debug', { DATABASE_URL: 'postgresql://localhost/logline' })).toMatchObject(
			{
				status: 1,
				stderr: expect.stringContaining('sets DATABASE_URL')
			}
		)
	})
})
