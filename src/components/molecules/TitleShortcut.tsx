import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { formatKind, joinFacts } from '@/utils/format'

import { Poster } from './poster/Poster'

interface Props {
	title: Title
	/** Default: the title's name. */
	label?: string
	onPress: (title: Title) => void
}

/** A small card that opens a title, for suggestions and name matches. */
export function TitleShortcut({ title, label = title.name, onPress }: Props) {
	return (
		<Touchable onPress={() => onPress(title)} style={styles.card}>
			<Poster title={title} width={36} />
			<View style={styles.texts}>
				<AppText variant='bodyStrong' numberOfLines={4}>
					{label}
				</AppText>
				<AppText variant='caption' color='textSecondary'>
					{joinFacts([formatKind(title.kind), title.year])}
				</AppText>
			</View>
			<Icon name='chevronRight' size={22} color='textSecondary' />
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: theme.spacing.md,
		padding: theme.spacing.sm,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.surface
	},
	texts: { flex: 1 }
}))
