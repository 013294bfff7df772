import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { StreamOption } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { SectionHeader } from '@/components/molecules/SectionHeader'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppSelector } from '@/store/hooks'

const CAPTIONS: Record<StreamOption['kind'], string> = {
	network: 'Originally on',
	web: 'Streaming',
	store: 'Store'
}

interface StreamOptionsProps {
	options: StreamOption[]
	onLinkPress(url: string): void
}

export function StreamOptions({ options, onLinkPress }: StreamOptionsProps) {
	if (options.length === 0) return null
	return (
		<View>
			<SectionHeader title='Where to stream' />
			<View style={styles.options}>
				{options.map((option, index) => (
					<StreamOptionCard key={index} option={option} onLinkPress={onLinkPress} />
				))}
			</View>
		</View>
	)
}

interface StreamOptionCardProps {
	option: StreamOption
	onLinkPress(url: string): void
}

function StreamOptionCard({ option: { label, kind, url }, onLinkPress }: StreamOptionCardProps) {
	const isOnline = useAppSelector(selectIsOnline)
	const isUnavailable = url !== null && !isOnline
	const caption = isUnavailable ? 'Unavailable offline' : CAPTIONS[kind]
	const description = `${caption}: ${label}`
	const texts = (
		<View style={styles.texts}>
			<AppText variant='caption' color='textSecondary'>
				{caption}
			</AppText>
			<AppText variant='label'>{label}</AppText>
		</View>
	)

	if (url === null || isUnavailable) {
		return (
			<View accessible aria-label={description} style={[styles.card, styles.staticCard]}>
				{texts}
				{isUnavailable && <Icon name='cloudOff' size={18} color='textSecondary' />}
			</View>
		)
	}
	return (
		<Touchable
			role='link'
			aria-label={description}
			onPress={() => onLinkPress(url)}
			style={[styles.card, styles.linkCard]}>
			{texts}
			<Icon name='openInNew' size={18} color='textSecondary' />
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	options: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.spacing.md,
		maxWidth: '100%',
		paddingHorizontal: theme.spacing.md,
		paddingVertical: 6,
		borderWidth: 1,
		borderRadius: theme.radius.md
	},
	linkCard: { borderColor: theme.colors.surface, backgroundColor: theme.colors.surface },
	staticCard: { borderColor: theme.colors.border },
	texts: { flexShrink: 1 }
}))
