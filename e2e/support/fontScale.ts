import type { Page } from '@playwright/test'

interface Fiber {
	return: Fiber | null
	memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
}

/** Runs in the page. Scales each text element as it mounts, up to the limit in its React props. */
function scaleMountedText(fontScale: number): void {
	const scaledElements = new WeakSet<Element>()

	function getScaleLimit(element: Element): number {
		const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))
		for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
			const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
			if (allowFontScaling === false) return 1
			if (maxFontSizeMultiplier) return maxFontSizeMultiplier
		}
		return Infinity
	}

	new MutationObserver(() => {
		for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
			if (scaledElements.has(element)) continue
			scaledElements.add(element)
			const scale = Math.min(fontScale, getScaleLimit(element))
			if (scale === 1) continue
			const { fontSize, lineHeight } = getComputedStyle(element)
			element.style.fontSize = `calc(${fontSize} * ${scale})`
			element.style.lineHeight = `calc(${lineHeight} * ${scale})`
		}
	}).observe(document, { childList: true, subtree: true })
}

/** Emulates the system's text size, which react-native-web reports as a constant 1 and ignores. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
	await page.route('**/assets/*.js', async route => {
		const response = await route.fetch()
		const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`)
		await route.fulfill({ response, body })
	})
	await page.addInitScript(scaleMountedText, fontScale)
}
