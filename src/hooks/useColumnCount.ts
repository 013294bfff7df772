import { useWindowDimensions } from 'react-native'

import { sizes, spacing } from '@/theme/tokens'

/** Returns how many cells of `minCellWidth`, scaled with the font, fit between the margins. */
export function useColumnCount(minCellWidth: number, maxColumnCount: number): number {
	const { width, fontScale } = useWindowDimensions()
	const availableWidth = Math.min(width, sizes.contentMaxWidth) - 2 * spacing.lg
	const fittingCount = Math.floor(availableWidth / (minCellWidth * Math.max(fontScale, 1)))
	return Math.max(1, Math.min(fittingCount, maxColumnCount))
}
