import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { TitleShortcut } from '@/components/molecules/TitleShortcut'
import type { SearchQuery } from '@/store/search/searchQuery'
import { formatTag } from '@/utils/format'

const MAX_TITLE_MATCH_COUNT = 2

interface Props {
	query: SearchQuery
	titleMatches: readonly Title[]
	onOpenTitle: (title: Title) => void
}

function getHeading(query: SearchQuery): string | null {
	if (query.kind === 'similar') return `More like ${query.title.name}`
	return query.kind === 'vibe' ? formatTag(query.vibe) : null
}

/** The content above the rows: the origin of an untyped query, and near-certain name matches. */
export function ResultsIntro({ query, titleMatches, onOpenTitle }: Props) {
	const heading = getHeading(query)
	// A mood or a vibe that equals the name of a title does not mean that the user wants that title.
	const shortcuts = query.kind === 'text' ? titleMatches.slice(0, MAX_TITLE_MATCH_COUNT) : []
	if (!heading && shortcuts.length === 0) return null
	return (
		<View style={styles.intro}>
			{heading && (
				<AppText variant='title' role='heading' numberOfLines={2}>
					{heading}
				</AppText>
			)}
			{shortcuts.map(title => (
				<TitleShortcut
					key={title.id}
					title={title}
					label={`Looking for ${title.name.replace(/\?$/, '')}?`}
					onPress={onOpenTitle}
				/>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	intro: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: 6 }
}))
