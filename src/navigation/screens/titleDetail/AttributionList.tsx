import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { Attribution } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppSelector } from '@/store/hooks'

interface AttributionListProps {
	sources: Attribution[]
	onLinkPress(url: string): void
}

export function AttributionList({ sources, onLinkPress }: AttributionListProps) {
	const isOnline = useAppSelector(selectIsOnline)
	if (sources.length === 0) return null
	return (
		<View style={styles.list}>
			{sources.map(({ text, url }, index) => {
				const caption = (
					<AppText variant='caption' color='textSecondary' style={styles.text}>
						{text}
					</AppText>
				)
				return url && isOnline ? (
					<Touchable key={index} role='link' onPress={() => onLinkPress(url)} style={styles.row}>
						{caption}
						<Icon name='openInNew' size={14} color='textSecondary' />
					</Touchable>
				) : (
					<View key={index} style={styles.row}>
						{caption}
					</View>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	list: {
		marginTop: theme.spacing.sm,
		paddingTop: theme.spacing.xs,
		borderTopWidth: StyleSheet.hairlineWidth,
		borderTopColor: theme.colors.border
	},
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6,
		minHeight: theme.sizes.touchTarget
	},
	text: { flexShrink: 1 }
}))
