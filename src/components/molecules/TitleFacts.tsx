import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Rating } from '@/components/atoms/Rating'
import { formatKind, formatLength, joinFacts } from '@/utils/format'

export function TitleFacts({ title }: { title: Title }) {
	// A no-break space keeps "2h 50m" on one line.
	const length = formatLength(title)?.replace(' ', '\u00A0')
	return (
		<View style={styles.facts}>
			<Rating value={title.rating} />
			<Badge label={formatKind(title.kind)} />
			<AppText variant='caption' color='textSecondary' style={styles.text}>
				{joinFacts([title.year, title.certification, length])}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 7, rowGap: 2 },
	text: { flexShrink: 1 }
})
