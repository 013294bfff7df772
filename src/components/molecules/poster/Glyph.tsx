import { Path, type PathProps } from 'react-native-svg'

/** Material Symbols use the view box `0 -960 960 960`. */
const GLYPH_UNITS = 960

interface GlyphProps extends Pick<PathProps, 'fill' | 'fillOpacity'> {
	pathData: string
	centerX: number
	centerY: number
	size: number
}

export function Glyph({ pathData, centerX, centerY, size, ...paint }: GlyphProps) {
	const origin = `${centerX - size / 2} ${centerY + size / 2}`
	return (
		<Path d={pathData} transform={`translate(${origin}) scale(${size / GLYPH_UNITS})`} {...paint} />
	)
}
