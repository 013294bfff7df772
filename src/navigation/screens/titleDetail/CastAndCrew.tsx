import { ScrollView, useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { CreditEntry } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { SectionHeader } from '@/components/molecules/SectionHeader'
import { MAX_FONT_SCALE } from '@/theme/tokens'
import { capitalize } from '@/utils/format'

/** On common phone widths the last visible avatar is cut off, which shows that the list scrolls. */
const CREDIT_WIDTH = 80
const AVATAR_SIZE = 60

/** The first letters of the first and last name. Suffixes such as "Jr." are not names. */
function getInitials(person: string): string {
	const names = person
		.replace(/,? (Jr|Sr|II|III)\.?$/, '')
		.split(/\s+/)
		.filter(Boolean)
	const outerNames = names.length > 1 ? [names[0], names.at(-1)] : names
	return outerNames
		.map(name => Array.from(name ?? '')[0])
		.join('')
		.toUpperCase()
}

export function CastAndCrew({ credits }: { credits: CreditEntry[] }) {
	if (credits.length === 0) return null
	const crew = credits.filter(credit => credit.role !== 'cast')
	const cast = credits.filter(credit => credit.role === 'cast')
	return (
		<View>
			<SectionHeader title='Cast and crew' />
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				style={styles.list}
				contentContainerStyle={styles.listContent}>
				{[...crew, ...cast].map((credit, index) => (
					<Credit key={index} credit={credit} />
				))}
			</ScrollView>
		</View>
	)
}

function Credit({ credit: { person, role, character } }: { credit: CreditEntry }) {
	const { fontScale } = useWindowDimensions()
	const caption = role === 'cast' ? character : capitalize(role)
	return (
		<View
			accessible
			testID='credit'
			aria-label={caption ? `${person}, ${caption}` : person}
			style={[styles.credit, { width: CREDIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}>
			<View style={styles.avatar}>
				<AppText variant='heading' color='textSecondary' allowFontScaling={false}>
					{getInitials(person)}
				</AppText>
			</View>
			<AppText variant='micro' numberOfLines={2} style={styles.text}>
				{person}
			</AppText>
			{caption && (
				<AppText variant='micro' color='textSecondary' numberOfLines={2} style={styles.text}>
					{caption}
				</AppText>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	// The list scrolls under the panel's margins.
	list: { marginHorizontal: -theme.spacing.lg },
	listContent: { gap: theme.spacing.xs, paddingHorizontal: theme.spacing.sm },
	credit: { alignItems: 'center', gap: 2 },
	avatar: {
		width: AVATAR_SIZE,
		height: AVATAR_SIZE,
		alignItems: 'center',
		justifyContent: 'center',
		marginBottom: theme.spacing.xs,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.surfaceRaised
	},
	text: { textAlign: 'center' }
}))
