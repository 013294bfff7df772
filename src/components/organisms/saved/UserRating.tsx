import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Star } from '@/components/atoms/Star'
import { Touchable } from '@/components/atoms/Touchable'
import { useRecordChange } from '@/hooks/useRecordChange'
import { useAppSelector } from '@/store/hooks'
import { selectStars } from '@/store/savedTitles/savedTitles.selectors'
import { toggleRating } from '@/store/savedTitles/savedTitles.thunks'
import { STAR_VALUES } from '@/store/savedTitles/titleRecord'
import { formatCount } from '@/utils/format'

export function UserRating({ title }: { title: Title }) {
	const changeRecord = useRecordChange()
	const stars = useAppSelector(state => selectStars(state, title.id)) ?? 0

	return (
		<View style={styles.card}>
			<AppText variant='label' style={styles.label}>
				Your rating
			</AppText>
			<View role='radiogroup' aria-label='Your rating' style={styles.stars}>
				{STAR_VALUES.map(value => (
					<Touchable
						key={value}
						role='radio'
						aria-label={formatCount(value, 'star')}
						aria-checked={value === stars}
						accessibilityHint={value === stars ? 'Clears your rating' : undefined}
						onPress={() => changeRecord(toggleRating(title, value))}
						style={styles.star}>
						<Star isFilled={value <= stars} size={30} />
					</Touchable>
				))}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		paddingHorizontal: 6,
		paddingVertical: theme.spacing.xs,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.surface
	},
	label: { padding: theme.spacing.sm, fontFamily: theme.fonts.semiBold },
	stars: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around', maxWidth: 276 },
	star: {
		width: theme.sizes.touchTarget,
		height: theme.sizes.touchTarget,
		alignItems: 'center',
		justifyContent: 'center'
	}
}))
