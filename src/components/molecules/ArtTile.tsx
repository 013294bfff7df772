import { View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { useAdapters } from '@/platform/adapters'

import type { TileArt } from './tileArt'

interface Props {
	label: string
	art: TileArt
	/** If defined, the tile is a checkbox. */
	isSelected?: boolean
	onPress: () => void
}

const GLYPH_SIZE = 68
const GRADIENT_START = { x: 0, y: 0 }
const GRADIENT_END = { x: 1, y: 1 }

export function ArtTile({ label, art: { Glyph, colors }, isSelected, onPress }: Props) {
	const { LinearGradient } = useAdapters()
	const { theme } = useUnistyles()
	return (
		<Touchable
			role={isSelected === undefined ? 'button' : 'checkbox'}
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.tile}>
			<LinearGradient colors={colors} start={GRADIENT_START} end={GRADIENT_END} style={fillStyle} />
			<View aria-hidden style={styles.glyph}>
				<Glyph width={GLYPH_SIZE} height={GLYPH_SIZE} fill={theme.colors.onArtwork} />
			</View>
			<AppText variant='label' color='onArtwork' style={styles.label}>
				{label}
			</AppText>
			{isSelected && (
				<View style={styles.selection}>
					<View style={styles.checkMark}>
						<Icon name='check' size={16} color='primary' />
					</View>
				</View>
			)}
		</Touchable>
	)
}

const fillStyle = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const

const styles = StyleSheet.create(theme => ({
	tile: {
		flexGrow: 1,
		minHeight: 76,
		justifyContent: 'flex-end',
		paddingTop: 36,
		paddingBottom: theme.spacing.sm,
		paddingLeft: 10,
		paddingRight: theme.spacing.xs,
		overflow: 'hidden',
		borderRadius: theme.radius.md
	},
	glyph: {
		position: 'absolute',
		top: -7,
		right: -7,
		opacity: 0.28,
		transform: [{ rotate: '12deg' }]
	},
	label: { fontFamily: theme.fonts.semiBold },
	selection: {
		...fillStyle,
		padding: 7,
		borderWidth: theme.isDark ? 2 : 3,
		borderRadius: theme.radius.md,
		borderColor: theme.isDark ? theme.colors.onArtwork : theme.colors.primary
	},
	checkMark: {
		width: 20,
		height: 20,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.onArtwork
	}
}))
