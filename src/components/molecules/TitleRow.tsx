import type { ComponentProps, ReactNode } from 'react'
import { View, type AccessibilityProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { formatKind } from '@/utils/format'

import { Poster } from './poster/Poster'
import { TitleFacts } from './TitleFacts'

export const ROW_POSTER_WIDTHS = { regular: 80, compact: 64 } as const

interface Props extends Pick<
	AccessibilityProps,
	'accessibilityActions' | 'accessibilityHint' | 'onAccessibilityAction'
> {
	title: Title
	onPress: (title: Title) => void
	onLongPress?: (title: Title) => void
	size?: keyof typeof ROW_POSTER_WIDTHS
	isFavorite?: boolean
	isWatchLater?: boolean
	posterProps?: Partial<ComponentProps<typeof Poster>>
	/** Lines below the facts. A screen reader skips them unless `accessibilityHint` repeats them. */
	children?: ReactNode
}

export function TitleRow({
	title,
	onPress,
	onLongPress,
	size = 'regular',
	isFavorite = false,
	isWatchLater = false,
	posterProps,
	children,
	...accessibilityProps
}: Props) {
	const accessibilityLabel = [
		title.name,
		formatKind(title.kind),
		title.year,
		title.rating !== null && `rated ${title.rating.toFixed(1)}`,
		isFavorite && 'favorite',
		isWatchLater && 'in Watch Later'
	]
		.filter(Boolean)
		.join(', ')

	return (
		<View style={styles.background}>
			<Touchable
				testID='title-row'
				aria-label={accessibilityLabel}
				onPress={() => onPress(title)}
				onLongPress={onLongPress && (() => onLongPress(title))}
				{...accessibilityProps}
				style={styles.row}>
				<View>
					<Poster title={title} width={ROW_POSTER_WIDTHS[size]} {...posterProps} />
					{isFavorite && (
						<View testID='favorite-badge' style={styles.favoriteBadge}>
							<Icon name='starFill' size={15} color='starOnArtwork' />
						</View>
					)}
				</View>
				<View style={styles.details(size === 'compact')}>
					<View style={styles.nameLine}>
						<AppText variant='heading' numberOfLines={4} style={styles.name}>
							{title.name}
						</AppText>
						{isWatchLater && <Icon name='bookmarkFill' size={20} color='accent' />}
					</View>
					<TitleFacts title={title} />
					{children}
				</View>
			</Touchable>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	background: { backgroundColor: theme.colors.background },
	row: {
		flexDirection: 'row',
		alignItems: 'flex-start',
		gap: 14,
		paddingHorizontal: theme.spacing.lg,
		paddingVertical: 7
	},
	favoriteBadge: {
		position: 'absolute',
		top: theme.spacing.xs,
		left: theme.spacing.xs,
		width: 22,
		height: 22,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.artworkScrim
	},
	details: (isCentered: boolean) => ({
		flex: 1,
		alignSelf: isCentered ? 'center' : 'flex-start',
		gap: theme.spacing.xs
	}),
	nameLine: { flexDirection: 'row', gap: theme.spacing.sm },
	name: { flex: 1 }
}))
