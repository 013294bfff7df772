import { StyleSheet } from 'react-native-unistyles'

import type { ColorName } from '@/theme/themes'

import { AppText } from './AppText'

function getRatingColor(rating: number): ColorName {
	if (rating >= 7) return 'ratingHigh'
	return rating >= 5 ? 'ratingMedium' : 'ratingLow'
}

/** The catalog's rating, from 0 to 10. Renders nothing for null. */
export function Rating({ value }: { value: number | null }) {
	if (value === null) return null
	const text = value.toFixed(1)
	return (
		<AppText
			variant='label'
			color={getRatingColor(Number(text))}
			aria-label={`Rated ${text} out of 10`}
			style={styles.rating}>
			{text}
		</AppText>
	)
}

const styles = StyleSheet.create(theme => ({
	rating: { fontFamily: theme.fonts.bold }
}))
