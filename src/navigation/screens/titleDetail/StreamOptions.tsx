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
	const content = (
		<>
			<View style={styles.captionRow}>
				<AppText variant='caption' color='textSecondary' style={styles.caption}>
					{caption}
				</AppText>
				{url !== null && (
					<Icon name={isOnline ? 'openInNew' : 'cloudOff'} size={16} color='textSecondary' />
				)}
			</View>
			<AppText variant='label'>{label}</AppText>
		</>
	)

	if (url === null || isUnavailable) {
		return (
			<View accessible aria-label={description} style={[styles.card, styles.staticCard]}>
				{content}
			</View>
		)
	}
	return (
		<Touchable
			role='link'
			aria-label={description}
			onPress={() => onLinkPress(url)}
			style={[styles.card, styles.linkCard]}>
			{content}
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	options: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
	card: {
		flexGrow: 1,
		minWidth: '45%',
		maxWidth: '100%',
		gap: 2,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.sm,
		borderWidth: 1,
		borderRadius: theme.radius.md
	},
	linkCard: { borderColor: theme.colors.surface, backgroundColor: theme.colors.surface },
	staticCard: { borderColor: theme.colors.border },
	captionRow: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		gap: theme.spacing.sm
	},
	caption: { flexShrink: 1 }
}))
