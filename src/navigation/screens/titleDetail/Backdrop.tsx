import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Title } from '@/api/title'
import { PosterBackdrop } from '@/components/molecules/poster/PosterBackdrop'
import { useAdapters } from '@/platform/adapters'
import { TOP_BAR_HEIGHT } from './TopBar'

/** The height below the status bar. */
export const BACKDROP_HEIGHT = 172

const SCRIM_COLORS = ['rgba(0, 0, 0, 0.55)', 'rgba(0, 0, 0, 0)']

export function Backdrop({ title }: { title: Title }) {
	const { LinearGradient } = useAdapters()
	const { width } = useWindowDimensions()
	const insets = useSafeAreaInsets()
	return (
		<View>
			<PosterBackdrop title={title} width={width} height={insets.top + BACKDROP_HEIGHT} />
			{/* Keeps the status bar legible on light artwork. */}
			<LinearGradient
				colors={SCRIM_COLORS}
				style={{ position: 'absolute', width, height: insets.top + TOP_BAR_HEIGHT }}
			/>
		</View>
	)
}
