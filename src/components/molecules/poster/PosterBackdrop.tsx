import { useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'
import type { Title } from '@/api/title'
import { usePosterUri } from '@/hooks/usePosterUri'
import { FadeInImage } from './FadeInImage'
import { Glyph } from './Glyph'
import { designPoster } from './posterDesign'

const BLUR_RADIUS = 12

/** From the center outward. The values ease out, because a linear fade shows a ring at its edge. */
const GLOW_OPACITIES = [1, 0.96, 0.78, 0.46, 0.2, 0.06, 0]

interface PosterBackdropProps {
	title: Title
	width: number
	height: number
	cacheOnly?: boolean
}

/** A glow in the colors of the generated art, or the blurred poster once it has loaded. */
export function PosterBackdrop({ title, width, height, cacheOnly }: PosterBackdropProps) {
	const gradientId = useId()
	const thumbnailUri = usePosterUri(title.thumbnailUrl, { cacheOnly })
	const { palette, glyphPath } = designPoster(title)
	const center = { x: width * 0.7, y: height * 0.72 }

	return (
		<View aria-hidden style={[styles.backdrop, { width, height, backgroundColor: palette.top }]}>
			<Svg width={width} height={height}>
				<Defs>
					<RadialGradient
						id={gradientId}
						gradientUnits='userSpaceOnUse'
						cx={center.x}
						cy={center.y}
						r={Math.max(height, width * 0.7)}>
						{GLOW_OPACITIES.map((opacity, index) => (
							<Stop
								key={index}
								offset={index / (GLOW_OPACITIES.length - 1)}
								stopColor={palette.accent}
								stopOpacity={opacity}
							/>
						))}
					</RadialGradient>
				</Defs>
				<Rect width={width} height={height} fill={`url(#${gradientId})`} />
				<Glyph
					pathData={glyphPath}
					centerX={center.x}
					centerY={center.y}
					size={height * 0.72}
					fill={palette.bottom}
					fillOpacity={0.22}
				/>
			</Svg>
			{thumbnailUri && (
				<FadeInImage key={thumbnailUri} uri={thumbnailUri} blurRadius={BLUR_RADIUS} />
			)}
		</View>
	)
}

const styles = StyleSheet.create({ backdrop: { overflow: 'hidden' } })
