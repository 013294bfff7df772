import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Chip } from '@/components/atoms/Chip'
import { formatTag } from '@/utils/format'

interface VibeChipsProps {
	vibes: string[]
	onPress(vibe: string): void
}

export function VibeChips({ vibes, onPress }: VibeChipsProps) {
	if (vibes.length === 0) return null
	return (
		<View style={styles.chips}>
			{vibes.map(vibe => (
				<Chip
					key={vibe}
					label={formatTag(vibe)}
					accessibilityLabel={`Search for ${vibe}`}
					onPress={() => onPress(vibe)}
				/>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	chips: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		columnGap: theme.spacing.sm,
		marginVertical: -theme.spacing.xs
	}
}))
