import { ScrollView, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import { AppText } from '@/components/atoms/AppText'
import { Screen } from '@/components/atoms/Screen'
import { PageHeader } from '@/components/molecules/PageHeader'

import { IconTile } from './IconTile'

export interface InfoSection {
	icon: IconName
	heading: string
	paragraphs: string[]
}

export function InfoPage({ title, sections }: { title: string; sections: InfoSection[] }) {
	return (
		<Screen edges={['top', 'bottom']}>
			<PageHeader title={title} />
			<ScrollView contentContainerStyle={styles.content}>
				{sections.map(({ icon, heading, paragraphs }) => (
					<View key={heading} style={styles.card}>
						<View style={styles.headingRow}>
							<IconTile icon={icon} />
							<AppText variant='bodyStrong' role='heading' style={styles.heading}>
								{heading}
							</AppText>
						</View>
						{paragraphs.map(paragraph => (
							<AppText key={paragraph} variant='callout' color='textSecondary'>
								{paragraph}
							</AppText>
						))}
					</View>
				))}
			</ScrollView>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	content: {
		gap: theme.spacing.md,
		paddingHorizontal: theme.spacing.lg,
		paddingTop: theme.spacing.xs,
		paddingBottom: theme.spacing.xl
	},
	card: {
		gap: 10,
		padding: theme.spacing.lg,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.surface
	},
	headingRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
	heading: { flex: 1 }
}))
