import { View, type StyleProp, type ViewStyle } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { Title } from '@/api/title'
import { usePosterUri } from '@/hooks/usePosterUri'
import { FadeInImage } from './FadeInImage'
import { PosterArt } from './PosterArt'
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './shapes'

interface PosterProps {
	title: Title
	width: number
	/** `large` shows the thumbnail until the full-size image has loaded. */
	size?: 'thumbnail' | 'large'
	/** Shows only images that are already on the device, and makes no request. */
	cacheOnly?: boolean
	style?: StyleProp<ViewStyle>
}

function getPosterHeight(width: number): number {
	return (width * CANVAS_HEIGHT) / CANVAS_WIDTH
}

/** Generated art, which the title's real poster covers once it has loaded. */
export function Poster({ title, width, size = 'thumbnail', cacheOnly, style }: PosterProps) {
	const thumbnailUri = usePosterUri(title.thumbnailUrl, { cacheOnly })
	const largeUri = usePosterUri(size === 'large' ? title.posterUrl : null, { cacheOnly })
	return (
		<View aria-hidden style={[styles.poster, { width, height: getPosterHeight(width) }, style]}>
			<PosterArt title={title} width={width} />
			{thumbnailUri && <FadeInImage key={`thumbnail ${thumbnailUri}`} uri={thumbnailUri} />}
			{largeUri && <FadeInImage key={`large ${largeUri}`} uri={largeUri} />}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	poster: { borderRadius: theme.radius.sm, overflow: 'hidden' }
}))
