import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Title } from '@/api/title'
import { PosterBackdrop } from '@/components/molecules/poster/PosterBackdrop'
import { useAdapters } from '@/platform/adapters'

/** The height below the status bar. */
export const BACKDROP_HEIGHT = 172

const SCRIM_COLORS = [0.6, 0.38, 0.16, 0.04, 0].map(opacity => `rgba(0, 0, 0, ${opacity})`)

export function Backdrop({ title }: { title: Title }) {
	const { LinearGradient } = useAdapters()
	const { width } = useWindowDimensions()
	const height = useSafeAreaInsets().top + BACKDROP_HEIGHT
	return (
		<View>
			<PosterBackdrop title={title} width={width} height={height} />
			{/* Keeps the status bar legible on light artwork. */}
			<LinearGradient colors={SCRIM_COLORS} style={{ position: 'absolute', width, height }} />
		</View>
	)
}
