import type { ComponentClass } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import ShimmerPlaceholder from 'react-native-shimmer-placeholder'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

import { ROW_POSTER_WIDTHS } from '@/components/molecules/TitleRow'
import { useAdapters, type LinearGradientProps } from '@/platform/adapters'

const POSTER_WIDTH = ROW_POSTER_WIDTHS.regular
const POSTER_HEIGHT = POSTER_WIDTH * 1.5
const LINES = [
	{ widthRatio: 0.6, height: 18 },
	{ widthRatio: 0.45, height: 13 },
	{ widthRatio: 1, height: 13 },
	{ widthRatio: 0.8, height: 13 }
]

/** Shimmering rows with the layout of result rows. The default count fills the window. */
export function ResultsSkeleton({ rowCount }: { rowCount?: number }) {
	const { LinearGradient } = useAdapters()
	const { theme } = useUnistyles()
	const { width, height } = useWindowDimensions()
	const lineWidth = Math.min(width, theme.sizes.contentMaxWidth) - POSTER_WIDTH - 46
	const shimmerProps = {
		// The library's types accept only a class, but it renders any component.
		LinearGradient: LinearGradient as ComponentClass<LinearGradientProps>,
		shimmerColors: [theme.colors.track, theme.colors.shimmer, theme.colors.track],
		shimmerStyle: { borderRadius: theme.radius.sm },
		stopAutoRun: useReducedMotion(),
		isInteraction: false
	}

	return (
		<View role='progressbar' aria-label='Loading results' accessible style={styles.skeleton}>
			{Array.from({ length: rowCount ?? Math.ceil(height / POSTER_HEIGHT) - 1 }, (_, index) => (
				<View key={index} style={styles.row}>
					<ShimmerPlaceholder {...shimmerProps} width={POSTER_WIDTH} height={POSTER_HEIGHT} />
					<View style={styles.lines}>
						{LINES.map(line => (
							<ShimmerPlaceholder
								key={line.widthRatio}
								{...shimmerProps}
								width={lineWidth * line.widthRatio}
								height={line.height}
							/>
						))}
					</View>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	skeleton: { flexShrink: 1, overflow: 'hidden' },
	row: { flexDirection: 'row', gap: 14, paddingHorizontal: theme.spacing.lg, paddingVertical: 7 },
	lines: { gap: 10, paddingTop: 2 }
}))
