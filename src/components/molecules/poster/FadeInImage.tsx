import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const FADE_DURATION_MS = 200

interface FadeInImageProps {
	uri: string
	blurRadius?: number
}

/** Covers its parent once loaded, and stays transparent if loading fails. Key it by `uri`. */
export function FadeInImage({ uri, blurRadius }: FadeInImageProps) {
	const opacity = useSharedValue(0)
	const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
	return (
		<Animated.Image
			testID='poster-image'
			source={{ uri }}
			resizeMode='cover'
			blurRadius={blurRadius}
			// Android would add a fade of its own.
			fadeDuration={0}
			onLoad={() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS }))}
			style={[{ position: 'absolute', width: '100%', height: '100%' }, fadeStyle]}
		/>
	)
}
