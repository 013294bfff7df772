import { memo, useId } from 'react'
import { Text, View } from 'react-native'
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'
import type { Title } from '@/api/title'
import { Glyph } from './Glyph'
import { layOutName, NAME_BOX } from './nameLayout'
import { designPoster } from './posterDesign'
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './shapes'

const NAME_TOP = 206
const YEAR_TOP = 276
const YEAR_FONT_SIZE = 11

/**
 * In ems, above every typeface's ascent plus descent. iOS and Android clip glyphs to a smaller line
 * box, so the tighter leading comes from negative margins.
 */
const LINE_BOX_HEIGHT = 1.4

interface PosterArtProps {
	title: Title
	width: number
}

/** The name is native text rather than SVG text, which shapes right-to-left and Indic scripts. */
export const PosterArt = memo(function PosterArt({ title, width }: PosterArtProps) {
	const gradientId = useId()
	const { composition, isMirrored, palette, typeface, glyphPath } = designPoster(title)
	const { glyph, layers } = composition
	const name = layOutName(title.name, typeface)
	const scale = width / CANVAS_WIDTH
	const fontSize = name.fontSize * scale
	const nameStyle = {
		color: palette.light,
		fontFamily: typeface.fontFamily,
		fontSize,
		letterSpacing: typeface.letterSpacing * fontSize,
		lineHeight: LINE_BOX_HEIGHT * fontSize,
		marginVertical: ((typeface.lineHeight - LINE_BOX_HEIGHT) * fontSize) / 2
	}

	return (
		<>
			<Svg
				width={width}
				height={CANVAS_HEIGHT * scale}
				viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
				<Defs>
					<LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
						<Stop offset={0} stopColor={palette.top} />
						<Stop offset={0.9} stopColor={palette.bottom} />
					</LinearGradient>
				</Defs>
				<Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={`url(#${gradientId})`} />
				<G transform={isMirrored ? `translate(${CANVAS_WIDTH} 0) scale(-1 1)` : 'scale(1)'}>
					{layers.map(([pathData, color, opacity = 1], index) => (
						<Path key={index} d={pathData} fill={palette[color]} fillOpacity={opacity} />
					))}
				</G>
				<Glyph
					pathData={glyphPath}
					centerX={isMirrored ? CANVAS_WIDTH - glyph.x : glyph.x}
					centerY={glyph.y}
					size={glyph.size}
					fill={palette[glyph.color]}
				/>
			</Svg>
			<View style={[styles.line, { top: NAME_TOP * scale, height: NAME_BOX.height * scale }]}>
				{name.lines.map((line, index) => (
					<Text key={index} allowFontScaling={false} style={[styles.text, nameStyle]}>
						{line}
					</Text>
				))}
			</View>
			<View style={[styles.line, { top: YEAR_TOP * scale }]}>
				<Text
					allowFontScaling={false}
					style={[
						styles.text,
						styles.year,
						{ color: palette.light, fontSize: YEAR_FONT_SIZE * scale, letterSpacing: 3 * scale }
					]}>
					{title.year}
				</Text>
			</View>
		</>
	)
})

const styles = StyleSheet.create(theme => ({
	// Wider than the poster, so that the platform adds no line break to those of `layOutName`.
	line: {
		position: 'absolute',
		left: '-50%',
		right: '-50%',
		alignItems: 'center',
		justifyContent: 'center'
	},
	text: { textAlign: 'center', includeFontPadding: false },
	year: { fontFamily: theme.fonts.medium, opacity: 0.7 }
}))
