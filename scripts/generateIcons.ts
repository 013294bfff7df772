/** Renders the app icon, the splash logo and the store icon from the SVG layers in assets/. */
import { mkdirSync } from 'node:fs'
import path from 'node:path'
import sharp, { type Sharp } from 'sharp'
import { ROOT_DIRECTORY } from './lib/environment'
import { runScript } from './lib/runScript'

type Layer = 'background' | 'foreground' | 'monochrome'

/** A layer is an adaptive icon's 108 dp canvas, of which the central 72 dp are visible. */
const LAYER_SIZE_DP = 108
const VISIBLE_SIZE_DP = 72
const LEGACY_ICON_SIZE_DP = 48
const IOS_ICON_SIZE_PX = 1024
const PLAY_STORE_ICON_SIZE_PX = 512
const SPLASH_LOGO_SIZE_DP = 112
/** Android centers the splash logo on a canvas of this size. */
const ANDROID_SPLASH_CANVAS_SIZE_DP = 288
const CORNER_RADIUS_RATIO = 0.225

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res'
const IOS_ASSET_DIRECTORY = 'ios/Logline/Images.xcassets'

function renderLayer(layer: Layer, sizePx: number): Sharp {
	return sharp(path.join(ROOT_DIRECTORY, `assets/icon-${layer}.svg`)).resize(sizePx)
}

/** Stacks `layers`, bottom first, and crops them to the visible area. */
async function renderIcon(layers: Layer[], sizePx: number): Promise<Sharp> {
	const canvasSizePx = Math.round((sizePx * LAYER_SIZE_DP) / VISIBLE_SIZE_DP)
	const marginPx = Math.round((canvasSizePx - sizePx) / 2)
	const visibleArea = { left: marginPx, top: marginPx, width: sizePx, height: sizePx }
	const [bottom, ...overlays] = await Promise.all(
		layers.map(layer => renderLayer(layer, canvasSizePx).extract(visibleArea).toBuffer())
	)
	const stack = sharp(bottom).composite(overlays.map(input => ({ input })))
	return sharp(await stack.toBuffer())
}

function renderColorIcon(sizePx: number): Promise<Sharp> {
	return renderIcon(['background', 'foreground'], sizePx)
}

async function renderRoundedIcon(sizePx: number): Promise<Sharp> {
	const size = `width="${sizePx}" height="${sizePx}"`
	const mask = `<svg ${size}><rect ${size} rx="${sizePx * CORNER_RADIUS_RATIO}"/></svg>`
	const icon = await renderColorIcon(sizePx)
	return sharp(await icon.composite([{ input: Buffer.from(mask), blend: 'dest-in' }]).toBuffer())
}

async function writeImage(relativePath: string, image: Sharp): Promise<void> {
	const filePath = path.join(ROOT_DIRECTORY, relativePath)
	mkdirSync(path.dirname(filePath), { recursive: true })
	await image.png({ compressionLevel: 9 }).toFile(filePath)
}

async function writeAndroidImages(density: string, scale: number): Promise<void> {
	const directory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`
	for (const layer of ['background', 'foreground', 'monochrome'] as const) {
		const image = renderLayer(layer, LAYER_SIZE_DP * scale)
		await writeImage(`${directory}/ic_launcher_${layer}.png`, image)
	}
	const legacyIcon = await renderRoundedIcon(LEGACY_ICON_SIZE_DP * scale)
	await writeImage(`${directory}/ic_launcher.png`, legacyIcon)

	const margin = ((ANDROID_SPLASH_CANVAS_SIZE_DP - SPLASH_LOGO_SIZE_DP) / 2) * scale
	const logo = await renderRoundedIcon(SPLASH_LOGO_SIZE_DP * scale)
	await writeImage(
		`${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/bootsplash_logo.png`,
		logo.extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' })
	)
}

async function writeIosImages(): Promise<void> {
	const directory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`
	// The App Store rejects a default icon that has an alpha channel.
	const defaultIcon = (await renderColorIcon(IOS_ICON_SIZE_PX)).removeAlpha()
	await writeImage(`${directory}/default.png`, defaultIcon)
	await writeImage(`${directory}/dark.png`, await renderIcon(['foreground'], IOS_ICON_SIZE_PX))
	const tintedIcon = (await renderIcon(['monochrome'], IOS_ICON_SIZE_PX)).flatten()
	await writeImage(`${directory}/tinted.png`, tintedIcon)

	for (const scale of [2, 3]) {
		const logo = await renderRoundedIcon(SPLASH_LOGO_SIZE_DP * scale)
		await writeImage(`${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`, logo)
	}
}

runScript(async () => {
	for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
		await writeAndroidImages(density, scale)
	}
	await writeIosImages()
	await writeImage('assets/play-store-icon.png', await renderColorIcon(PLAY_STORE_ICON_SIZE_PX))
})
