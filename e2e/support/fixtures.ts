import path from 'node:path'
import { test as base, expect, type Page } from '@playwright/test'
import type { PreviewOptions } from '../../dev/preview/previewOptions'
import { emulateFontScale } from './fontScale'
import { DEFAULT_API, RUN_DIRECTORY } from './settings'

export interface DeviceOptions {
	/** Safe-area insets of the emulated phone. */
	insets: Pick<PreviewOptions, 'insetTop' | 'insetBottom'>
	/** The system's text size, where 1 is the default. */
	fontScale: number
}

interface Fixtures {
	/** Launches the app. A second call restarts it with its storage intact. */
	openApp(options?: Partial<PreviewOptions>): Promise<void>
	/** Saves the screen as `<name>.png` in the directory of the current theme and size. */
	captureScreen(name: string): Promise<void>
}

/** Longer than the app's longest transition. JavaScript animations emit no event at their end. */
export const TRANSITION_SETTLE_MS = 450

const API_URL_PATTERN = /\/(search|titles|posters)\//

async function setApiReachable(page: Page, isReachable: boolean): Promise<void> {
	await page.context().unroute(API_URL_PATTERN)
	if (isReachable) return
	await page.context().route(API_URL_PATTERN, route => route.abort('internetdisconnected'))
}

export const test = base.extend<DeviceOptions & Fixtures>({
	insets: [{}, { option: true }],
	fontScale: [1, { option: true }],

	page: async ({ page, fontScale }, use) => {
		if (fontScale !== 1) await emulateFontScale(page, fontScale)
		const uncaughtErrors: Error[] = []
		page.on('pageerror', error => uncaughtErrors.push(error))
		await use(page)
		expect(uncaughtErrors, 'uncaught errors in the page').toEqual([])
	},

	openApp: async ({ page, insets }, use) => {
		await use(async (options = {}) => {
			const entries = Object.entries({ api: DEFAULT_API, frame: 'off', ...insets, ...options })
			const parameters = new URLSearchParams(entries.map(([key, value]) => [key, String(value)]))
			await setApiReachable(page, options.network !== 'offline')
			await page.goto(`/?${parameters}`)
			await page.locator('#root [role]').first().waitFor()
		})
	},

	captureScreen: async ({ page }, use, testInfo) => {
		await use(async name => {
			await page.waitForTimeout(TRANSITION_SETTLE_MS)
			await page.screenshot({
				path: path.join(RUN_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`)
			})
		})
	}
})

export { expect }
