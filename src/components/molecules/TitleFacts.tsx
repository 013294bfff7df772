import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Badge } from '@/components/atoms/Badge'
import { Rating } from '@/components/atoms/Rating'
import { formatKind, formatLength, joinFacts } from '@/utils/format'

export function TitleFacts({ title }: { title: Title }) {
	return (
		<View style={styles.facts}>
			<Rating value={title.rating} />
			<Badge label={formatKind(title.kind)} />
			<AppText variant='caption' color='textSecondary' style={styles.text}>
				{joinFacts([title.year, title.certification, formatLength(title)])}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 7, rowGap: 2 },
	text: { flexShrink: 1 }
})
