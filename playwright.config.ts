import path from 'node:path'
import { defineConfig } from '@playwright/test'
import { findChromium } from './e2e/support/findChromium'
import type { DeviceOptions } from './e2e/support/fixtures'
import { RUN_DIRECTORY } from './e2e/support/settings'

const REGULAR_PHONE = {
	viewport: { width: 390, height: 844 },
	insets: { insetTop: 47, insetBottom: 34 }
}
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { insetTop: 20 } }

const screenshotProjects = (['dark', 'light'] as const).flatMap(colorScheme =>
	[REGULAR_PHONE, SMALL_PHONE].map(phone => ({
		name: `${colorScheme}-${phone.viewport.width}x${phone.viewport.height}`,
		testDir: 'e2e/screenshots',
		use: { ...phone, colorScheme, deviceScaleFactor: 2 }
	}))
)

const DARK_PHONE = { ...REGULAR_PHONE, colorScheme: 'dark', deviceScaleFactor: 2 } as const

export default defineConfig<DeviceOptions>({
	globalSetup: './e2e/support/globalSetup.ts',
	outputDir: path.join(RUN_DIRECTORY, 'results'),
	reporter: 'list',
	forbidOnly: Boolean(process.env.CI),
	timeout: 90_000,
	expect: { timeout: 15_000 },
	use: {
		baseURL: process.env.PREVIEW_URL,
		launchOptions: { executablePath: findChromium() },
		actionTimeout: 20_000,
		hasTouch: true,
		screenshot: 'only-on-failure'
	},
	projects: [
		{
			name: 'e2e',
			testDir: 'e2e',
			testIgnore: ['**/readme/**', '**/screenshots/**'],
			use: REGULAR_PHONE
		},
		...screenshotProjects,
		{
			name: 'dark-390x844-large-text',
			testDir: 'e2e/screenshots',
			use: { ...DARK_PHONE, fontScale: 2 }
		},
		{ name: 'readme', testDir: 'e2e/readme', use: DARK_PHONE }
	]
})
