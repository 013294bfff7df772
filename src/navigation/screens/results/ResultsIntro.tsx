import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { TitleShortcut } from '@/components/molecules/TitleShortcut'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { SearchQuery } from '@/store/search/searchQuery'
import { STACKED_LAYOUT_FONT_SCALE } from '@/theme/tokens'
import { formatTag } from '@/utils/format'

import type { SearchResults } from './useSearchResults'

const MAX_TITLE_MATCH_COUNT = 2

interface Props {
	query: SearchQuery
	search: SearchResults
	onOpenTitle: (title: Title) => void
}

function getHeading(query: SearchQuery): string | null {
	if (query.kind === 'similar') return `More like ${query.title.name}`
	return query.kind === 'vibe' ? formatTag(query.vibe) : null
}

function formatMatchCount({ matchCount, hasUncountedMatches }: SearchResults): string {
	if (hasUncountedMatches) return `${matchCount}+ matches`
	return matchCount === 1 ? '1 match' : `${matchCount.toLocaleString('en-US')} matches`
}

/** The content above the rows: the origin of an untyped query, name matches and the count. */
export function ResultsIntro({ query, search, onOpenTitle }: Props) {
	const { fontScale } = useWindowDimensions()
	const heading = getHeading(query)
	const hasRows = search.status === 'ready'
	useAnnouncement(hasRows ? formatMatchCount(search) : null)
	return (
		<View style={styles.intro}>
			{heading && (
				<AppText variant='title' role='heading' numberOfLines={2}>
					{heading}
				</AppText>
			)}
			{search.titleMatches.slice(0, MAX_TITLE_MATCH_COUNT).map(title => (
				<TitleShortcut
					key={title.id}
					title={title}
					label={`Looking for ${title.name.replace(/\?$/, '')}?`}
					onPress={onOpenTitle}
				/>
			))}
			{(hasRows || search.status === 'loading') && (
				<View style={styles.summary}>
					<AppText variant='caption' color='textSecondary'>
						{hasRows ? formatMatchCount(search) : 'Searching…'}
					</AppText>
					{hasRows && fontScale < STACKED_LAYOUT_FONT_SCALE && (
						<AppText variant='caption' color='textSecondary' aria-hidden>
							Press and hold to watch later
						</AppText>
					)}
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	intro: {
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.lg,
		paddingTop: 6,
		paddingBottom: 2
	},
	summary: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: theme.spacing.md
	}
}))
