import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { QuickPick } from '@/api/filters'
import { MOODS } from '@/api/taxonomy'
import { AppText } from '@/components/atoms/AppText'
import { Grid } from '@/components/atoms/Grid'
import { Icon } from '@/components/atoms/Icon'
import { IconButton } from '@/components/atoms/IconButton'
import { Touchable } from '@/components/atoms/Touchable'
import { ArtTile } from '@/components/molecules/ArtTile'
import { MOOD_ART } from '@/components/molecules/tileArt'
import { useColumnCount } from '@/hooks/useColumnCount'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppSelector } from '@/store/hooks'
import { selectLastQuickPicks } from '@/store/settings/settings.slice'
import { formatTag, joinFacts } from '@/utils/format'

export function QuickPicksEntry({ onRepeat }: { onRepeat: (picks: QuickPick[]) => void }) {
	const navigation = useNavigation()
	const isOnline = useAppSelector(selectIsOnline)
	const lastPicks = useAppSelector(selectLastQuickPicks)
	const columnCount = useColumnCount(108, 5)
	const hasLastPicks = lastPicks.length > 0
	const lastPickLabels = joinFacts(lastPicks.map(pick => formatTag(pick.value)))

	return (
		<>
			<View style={styles.card}>
				<Touchable onPress={() => navigation.navigate('QuickPicks')} style={styles.entry}>
					<Icon name='wand' size={26} color='accent' />
					<View style={styles.texts}>
						<AppText variant='bodyStrong'>Quick Picks</AppText>
						<AppText variant='caption' color='textSecondary' numberOfLines={2}>
							{hasLastPicks ? `Last time: ${lastPickLabels}` : 'A few taps, no typing'}
						</AppText>
					</View>
					{!hasLastPicks && <Icon name='chevronRight' />}
				</Touchable>
				{hasLastPicks && (
					<View style={styles.repeat}>
						<IconButton
							icon='refresh'
							label={`Repeat ${lastPickLabels}`}
							disabled={!isOnline}
							onPress={() => onRepeat(lastPicks)}
						/>
					</View>
				)}
			</View>
			<Grid
				items={MOODS.slice(0, columnCount)}
				columnCount={columnCount}
				renderItem={mood => (
					<ArtTile
						label={formatTag(mood)}
						art={MOOD_ART[mood]}
						onPress={() => navigation.navigate('QuickPicks', { mood })}
					/>
				)}
			/>
		</>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.surface
	},
	entry: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.spacing.md,
		padding: theme.spacing.md
	},
	texts: { flex: 1 },
	repeat: { paddingHorizontal: 2, borderLeftWidth: 1, borderLeftColor: theme.colors.border }
}))
