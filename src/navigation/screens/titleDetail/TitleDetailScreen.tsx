import { useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { AppText } from '@/components/atoms/AppText'
import { ActionButton } from '@/components/molecules/ActionButton'
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog'
import { NoteCard } from '@/components/organisms/saved/NoteCard'
import { SaveActions } from '@/components/organisms/saved/SaveActions'
import { UserRating } from '@/components/organisms/saved/UserRating'
import type { RootScreenProps } from '@/navigation/routes'
import { breakpoints, radius } from '@/theme/tokens'
import { AttributionList } from './AttributionList'
import { Backdrop, BACKDROP_HEIGHT } from './Backdrop'
import { CastAndCrew } from './CastAndCrew'
import { FramedPoster } from './FramedPoster'
import { StreamOptions } from './StreamOptions'
import { TitleHeading } from './TitleHeading'
import { TOP_BAR_HEIGHT, TopBar } from './TopBar'
import { Trailer } from './Trailer'
import { useDisplayedTitle } from './useDisplayedTitle'
import { useExternalLink } from './useExternalLink'
import { VibeChips } from './VibeChips'

const SIDE_COLUMN_WIDTH = 184
const MAX_CONTENT_WIDTH = 920

/** The scroll offset at which the panel reaches the top bar. */
const OPAQUE_BAR_OFFSET = BACKDROP_HEIGHT - TOP_BAR_HEIGHT - radius.lg

export function TitleDetailScreen({ navigation, route }: RootScreenProps<'TitleDetail'>) {
	const title = useDisplayedTitle(route.params.title, route.params.isFromLists ?? false)
	const { requestLink, dialogProps } = useExternalLink()
	const [isScrolled, setIsScrolled] = useState(false)
	const insets = useSafeAreaInsets()
	const hasTwoColumns = useWindowDimensions().width >= breakpoints.sm
	const streamOptions = <StreamOptions options={title.streaming} onLinkPress={requestLink} />

	return (
		<View testID='title-detail' style={styles.screen}>
			<TopBar name={title.name} isOpaque={isScrolled} onBack={navigation.goBack} />
			<ScrollView
				testID='title-detail-scroll'
				scrollEventThrottle={32}
				onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)}>
				<Backdrop title={title} />
				<View
					style={[
						styles.panel,
						{ paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom }
					]}>
					<View style={styles.columns}>
						{hasTwoColumns && (
							<View testID='side-column' style={styles.sideColumn}>
								<FramedPoster title={title} width={SIDE_COLUMN_WIDTH} />
								{streamOptions}
							</View>
						)}
						{/* The same tree in both layouts, so rotating the phone keeps the trailer playing. */}
						<View style={styles.mainColumn}>
							<TitleHeading title={title} hasPoster={!hasTwoColumns} />
							{title.trailerUrl && <Trailer url={title.trailerUrl} onLinkPress={requestLink} />}
							<View style={styles.actions}>
								<SaveActions title={title} />
								<ActionButton
									icon='wand'
									label='More like this'
									onPress={() =>
										navigation.navigate('RelatedResults', { query: { kind: 'similar', title } })
									}
								/>
							</View>
							{title.synopsis !== '' && <AppText selectable>{title.synopsis}</AppText>}
							<VibeChips
								vibes={title.vibes}
								onPress={vibe =>
									navigation.navigate('RelatedResults', { query: { kind: 'vibe', vibe } })
								}
							/>
							<UserRating title={title} />
							<NoteCard title={title} />
							{!hasTwoColumns && streamOptions}
							<CastAndCrew credits={title.cast} />
							<AttributionList sources={title.attribution} onLinkPress={requestLink} />
						</View>
					</View>
				</View>
			</ScrollView>
			<ConfirmDialog {...dialogProps} />
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	screen: { flex: 1, backgroundColor: theme.colors.background },
	panel: {
		alignItems: 'center',
		marginTop: -theme.radius.lg,
		borderTopLeftRadius: theme.radius.lg,
		borderTopRightRadius: theme.radius.lg,
		backgroundColor: theme.colors.background
	},
	columns: {
		flexDirection: 'row',
		gap: theme.spacing.xl,
		width: '100%',
		maxWidth: MAX_CONTENT_WIDTH,
		padding: theme.spacing.lg
	},
	sideColumn: { width: SIDE_COLUMN_WIDTH, gap: theme.spacing.md },
	mainColumn: { flex: 1, gap: theme.spacing.md },
	actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -theme.spacing.sm }
}))
