import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { SearchMode } from '@/api/filters'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { IconButton } from '@/components/atoms/IconButton'
import { Touchable } from '@/components/atoms/Touchable'
import { SectionHeader } from '@/components/molecules/SectionHeader'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import {
	recentQueryRemoved,
	searchHistoryCleared,
	selectRecentQueries
} from '@/store/settings/settings.slice'

const EXAMPLE_QUERIES: Record<SearchMode, string[]> = {
	meaning: [
		'heist gone wrong',
		'lonely robot cleans up earth',
		'90s slow-burn romance',
		'small town detective, not horror'
	],
	exact: ['the godfather', 'groundhog day', 'sherlock']
}

interface Props {
	mode: SearchMode
	onSelect: (text: string) => void
}

/** The recent queries, or examples for `mode` while there are none. */
export function QueryHistory({ mode, onSelect }: Props) {
	const dispatch = useAppDispatch()
	const isOnline = useAppSelector(selectIsOnline)
	const recentQueries = useAppSelector(selectRecentQueries)
	const hasHistory = recentQueries.length > 0
	const clearAction = {
		label: 'Clear',
		accessibilityLabel: 'Clear recent searches',
		onPress: () => dispatch(searchHistoryCleared())
	}

	return (
		<View>
			<SectionHeader
				title={hasHistory ? 'Recent' : 'Try one of these'}
				action={hasHistory ? clearAction : undefined}
			/>
			{(hasHistory ? recentQueries : EXAMPLE_QUERIES[mode]).map(text => (
				<View key={text} style={styles.row(hasHistory)}>
					<Touchable disabled={!isOnline} onPress={() => onSelect(text)} style={styles.query}>
						<Icon name={hasHistory ? 'history' : 'search'} size={20} color='textSecondary' />
						<AppText numberOfLines={2} style={styles.text}>
							{text}
						</AppText>
					</Touchable>
					{hasHistory && (
						<IconButton
							icon='close'
							iconSize={18}
							color='textSecondary'
							label={`Remove ${text} from recent searches`}
							onPress={() => dispatch(recentQueryRemoved(text))}
						/>
					)}
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	row: (hasButton: boolean) => ({
		flexDirection: 'row',
		alignItems: 'center',
		marginRight: hasButton ? -theme.spacing.md : 0
	}),
	query: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.spacing.md,
		minHeight: theme.sizes.touchTarget,
		paddingVertical: theme.spacing.xs
	},
	text: { flex: 1 }
}))
