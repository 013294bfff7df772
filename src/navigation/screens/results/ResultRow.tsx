import { memo } from 'react'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { TitleRow } from '@/components/molecules/TitleRow'
import { useToast } from '@/hooks/useToast'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectIsFavorite, selectIsInWatchLater } from '@/store/savedTitles/savedTitles.selectors'
import { REFUSED_CHANGE_MESSAGE, toggleListEntry } from '@/store/savedTitles/savedTitles.thunks'
import type { SearchResult } from '@/store/search/searchPages'
import { formatTag, joinFacts } from '@/utils/format'

interface Props {
	result: SearchResult
	onOpen: (title: Title) => void
}

export const ResultRow = memo(function ResultRow({ result, onOpen }: Props) {
	const { title } = result
	const matchReasons = result.matchReasons.map(formatTag)
	const dispatch = useAppDispatch()
	const { showToast } = useToast()
	const isFavorite = useAppSelector(state => selectIsFavorite(state, title.id))
	const isWatchLater = useAppSelector(state => selectIsInWatchLater(state, title.id))

	function toggleWatchLater() {
		const messages = {
			added: `Added ${title.name} to Watch Later`,
			removed: `Removed ${title.name} from Watch Later`,
			refused: REFUSED_CHANGE_MESSAGE
		}
		showToast({ message: messages[dispatch(toggleListEntry(title, 'watchLater'))] })
	}

	const hasReasons = matchReasons.length > 0
	const actionLabel = isWatchLater ? 'Remove from Watch Later' : 'Add to Watch Later'
	return (
		<TitleRow
			title={title}
			isFavorite={isFavorite}
			isWatchLater={isWatchLater}
			onPress={onOpen}
			onLongPress={toggleWatchLater}
			accessibilityHint={[...matchReasons, title.synopsis].join('. ')}
			accessibilityActions={[{ name: 'toggleWatchLater', label: actionLabel }]}
			onAccessibilityAction={({ nativeEvent }) => {
				if (nativeEvent.actionName === 'toggleWatchLater') toggleWatchLater()
			}}>
			{title.synopsis !== '' && (
				<AppText variant='callout' color='textSecondary' numberOfLines={2}>
					{title.synopsis}
				</AppText>
			)}
			<AppText
				variant='caption'
				color={hasReasons ? 'accent' : 'textSecondary'}
				numberOfLines={1}
				style={styles.tags}>
				{joinFacts(hasReasons ? matchReasons : title.genres)}
			</AppText>
		</TitleRow>
	)
})

const styles = StyleSheet.create(theme => ({
	tags: { fontFamily: theme.fonts.medium }
}))
