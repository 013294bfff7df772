import { View } from 'react-native'

import type { QuickPick } from '@/api/filters'
import { GENRES, MOODS } from '@/api/taxonomy'
import { Grid } from '@/components/atoms/Grid'
import { OptionCell } from '@/components/atoms/OptionCell'
import { ArtTile } from '@/components/molecules/ArtTile'
import { SectionHeader } from '@/components/molecules/SectionHeader'
import { GENRE_ART, MOOD_ART, type TileArt } from '@/components/molecules/tileArt'
import { useColumnCount } from '@/hooks/useColumnCount'
import { formatTag } from '@/utils/format'

import { listVibeGroups } from './vibeGroups'

interface Props {
	kind: QuickPick['kind']
	picks: readonly QuickPick[]
	onToggle: (pick: QuickPick) => void
}

export function PickGrid({ kind, picks, onToggle }: Props) {
	const columnCount = useColumnCount(136, 4)
	const isPicked = (value: string) => picks.some(pick => pick.kind === kind && pick.value === value)

	const renderTile = (value: string, art: TileArt) => (
		<ArtTile
			label={formatTag(value)}
			art={art}
			isSelected={isPicked(value)}
			onPress={() => onToggle({ kind, value })}
		/>
	)
	const renderCell = (value: string) => (
		<OptionCell
			role='checkbox'
			aria-checked={isPicked(value)}
			label={formatTag(value)}
			state={isPicked(value) ? 'included' : 'neutral'}
			onPress={() => onToggle({ kind, value })}
		/>
	)

	switch (kind) {
		case 'mood':
			return (
				<Grid
					items={MOODS}
					columnCount={columnCount}
					renderItem={mood => renderTile(mood, MOOD_ART[mood])}
				/>
			)
		case 'genre':
			return (
				<Grid
					items={GENRES}
					columnCount={columnCount}
					renderItem={genre => renderTile(genre, GENRE_ART[genre])}
				/>
			)
		case 'vibe':
			return listVibeGroups(picks).map(({ title, vibes }) => (
				<View key={title}>
					<SectionHeader title={title} />
					<Grid items={vibes} columnCount={columnCount} renderItem={renderCell} />
				</View>
			))
	}
}
