import { themes } from './themes'
import { tileGradients } from './tileGradients'

const MIN_CONTRAST = 4.5

const TEXT_BACKGROUNDS = {
	text: ['background', 'surface', 'surfaceRaised', 'bar', 'thumb'],
	textSecondary: ['background', 'surface', 'bar', 'track'],
	accent: ['background', 'surface'],
	danger: ['background', 'surface'],
	onPrimary: ['primary', 'dangerFill'],
	onAccentSurface: ['accentSurface'],
	onDangerSurface: ['dangerSurface'],
	onInverseSurface: ['inverseSurface'],
	inverseAccent: ['inverseSurface'],
	ratingHigh: ['background'],
	ratingMedium: ['background'],
	ratingLow: ['background']
}

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
	const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
		const channel = parseInt(hex, 16) / 255
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
	})
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(firstColor, secondColor) {
	const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05)
	return Math.max(ratio, 1 / ratio)
}

test.each(Object.keys(themes))('text is legible on its backgrounds in the %s theme', themeName => {
	const { colors } = themes[themeName]

	const illegiblePairs = Object.entries(TEXT_BACKGROUNDS)
		.flatMap(([text, backgrounds]) => backgrounds.map(background => [text, background]))
		.filter(([text, background]) => getContrast(colors[text], colors[background]) < MIN_CONTRAST)

	expect(illegiblePairs).toEqual([])
})

test('tile labels are legible on both ends of every gradient', () => {
	const illegibleColors = Object.values(tileGradients)
		.flat()
		.filter(color => getContrast(color, themes.dark.colors.onArtwork) < MIN_CONTRAST)

	expect(illegibleColors).toEqual([])
})
