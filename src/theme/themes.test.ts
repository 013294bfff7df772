import { getContrastRatio } from '@/test/getContrastRatio'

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

test.each(Object.keys(themes))('text is legible on its backgrounds in the %s theme', themeName => {
	const { colors } = themes[themeName]

	const illegiblePairs = Object.entries(TEXT_BACKGROUNDS)
		.flatMap(([text, backgrounds]) => backgrounds.map(background => [text, background]))
		.filter(
			([text, background]) => getContrastRatio(colors[text], colors[background]) < MIN_CONTRAST
		)

	expect(illegiblePairs).toEqual([])
})

test('tile labels are legible on both ends of every gradient', () => {
	const illegibleColors = Object.values(tileGradients)
		.flat()
		.filter(color => getContrastRatio(color, themes.dark.colors.onArtwork) < MIN_CONTRAST)

	expect(illegibleColors).toEqual([])
})
