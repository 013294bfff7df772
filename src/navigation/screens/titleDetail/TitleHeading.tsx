import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Icon } from '@/components/atoms/Icon'
import { Rating } from '@/components/atoms/Rating'
import { STACKED_LAYOUT_FONT_SCALE } from '@/theme/tokens'
import { formatKind, formatLength, joinFacts } from '@/utils/format'
import { FramedPoster } from './FramedPoster'

const POSTER_WIDTH = 120

/** The window width that the poster, the margins and the gap take from the name. */
const RESERVED_WIDTH = POSTER_WIDTH + 48

/** Generous average character widths of the two text variants, in points. */
const CHARACTER_WIDTHS = { display: 16, title: 12.5 }

/** Returns the largest variant that fits `name` beside the poster in two or three lines. */
function findVariantBesidePoster(name: string, availableWidth: number): 'display' | 'title' | null {
	const longestWordLength = Math.max(...name.split(/[\s-]/).map(word => word.length))
	const canFit = (characterWidth: number, lineCount: number) =>
		Math.max(longestWordLength, name.length / lineCount) * characterWidth <= availableWidth
	if (canFit(CHARACTER_WIDTHS.display, 1)) return 'display'
	return canFit(CHARACTER_WIDTHS.title, 2.5) ? 'title' : null
}

interface TitleHeadingProps {
	title: Title
	hasPoster: boolean
}

export function TitleHeading({ title, hasPoster }: TitleHeadingProps) {
	const { width, fontScale } = useWindowDimensions()
	const isStacked = hasPoster && fontScale >= STACKED_LAYOUT_FONT_SCALE
	const variantBesidePoster =
		hasPoster && !isStacked
			? findVariantBesidePoster(title.name, (width - RESERVED_WIDTH) / fontScale)
			: null
	const name = (
		<AppText
			variant={variantBesidePoster ?? (hasPoster ? 'title' : 'display')}
			role='heading'
			selectable>
			{title.name}
		</AppText>
	)

	return (
		<View style={styles.heading}>
			<View testID='poster-row' style={styles.posterRow}>
				{hasPoster && <FramedPoster title={title} width={POSTER_WIDTH} />}
				<View style={styles.summary}>
					{(variantBesidePoster || !hasPoster) && name}
					{!isStacked && <Facts title={title} />}
				</View>
			</View>
			{hasPoster && !variantBesidePoster && name}
			{isStacked && <Facts title={title} />}
		</View>
	)
}

function Facts({ title }: { title: Title }) {
	// A season count already identifies a show.
	const kind = title.kind === 'tv' && !title.seasons ? formatKind(title.kind) : null
	return (
		<View style={styles.factLines}>
			<View style={styles.facts}>
				<Rating value={title.rating} />
				{title.certification && <Badge label={title.certification} />}
				<AppText variant='callout' color='textSecondary'>
					{joinFacts([title.year, kind, formatLength(title)])}
				</AppText>
			</View>
			{title.genres.length > 0 && (
				<AppText variant='callout' color='textSecondary'>
					{joinFacts(title.genres)}
				</AppText>
			)}
			{title.isHiddenGem && (
				<View style={styles.hiddenGem}>
					<Icon name='diamond' size={16} color='accent' />
					<AppText variant='label' color='accent'>
						Hidden gem
					</AppText>
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	heading: { gap: theme.spacing.md, marginBottom: theme.spacing.xs },
	posterRow: { flexDirection: 'row', gap: theme.spacing.lg },
	summary: { flex: 1, justifyContent: 'flex-end', gap: theme.spacing.xs },
	factLines: { gap: theme.spacing.xs },
	facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
	hiddenGem: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs }
}))
