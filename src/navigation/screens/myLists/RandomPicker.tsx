import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { Title } from '@/api/title'
import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { IconButton } from '@/components/atoms/IconButton'
import { Poster } from '@/components/molecules/poster/Poster'
import { TitleFacts } from '@/components/molecules/TitleFacts'
import { DialogFrame } from '@/components/organisms/DialogFrame'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAppSelector } from '@/store/hooks'
import { selectSnapshotStatus } from '@/store/storage/storage.slice'
import { STACKED_LAYOUT_FONT_SCALE } from '@/theme/tokens'

import { useSavedTitles } from './useSavedTitles'

/** In points at a font scale of 1. Below it, the label would not fit beside the screen's title. */
const MIN_WIDTH_FOR_LABEL = 310

function pickRandomTitle(titles: Title[]): Title | null {
	return titles[Math.floor(Math.random() * titles.length)] ?? null
}

/** "Pick for me": suggests a random title from Watch Later. */
export function RandomPicker() {
	const navigation = useNavigation()
	const { width, fontScale } = useWindowDimensions()
	const hasPoster = fontScale < STACKED_LAYOUT_FONT_SCALE
	const isLoaded = useAppSelector(selectSnapshotStatus) === 'ready'
	const titles = useSavedTitles('watchLater').map(({ title }) => title)
	const [pickedTitle, setPickedTitle] = useState<Title | null>(null)
	useAnnouncement(pickedTitle && `Picked ${pickedTitle.name}`)
	if (!isLoaded || titles.length === 0) return null

	const pickTitle = () =>
		setPickedTitle(pickRandomTitle(titles.filter(title => title.id !== pickedTitle?.id)))
	const closeDialog = () => setPickedTitle(null)

	function openTitle(title: Title) {
		closeDialog()
		navigation.navigate('TitleDetail', { title, isFromLists: true })
	}

	return (
		<>
			{width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
				<Button
					label='Pick for me'
					icon='shuffle'
					variant='secondary'
					size='small'
					onPress={pickTitle}
				/>
			) : (
				<IconButton label='Pick for me' icon='shuffle' onPress={pickTitle} />
			)}
			{pickedTitle && (
				<DialogFrame isVisible title='How about this one?' onDismiss={closeDialog}>
					<View style={styles.pick}>
						{hasPoster && <Poster title={pickedTitle} width={96} cacheOnly />}
						<View style={styles.details}>
							<AppText variant='heading' numberOfLines={2}>
								{pickedTitle.name}
							</AppText>
							<TitleFacts title={pickedTitle} />
							<AppText variant='caption' color='textSecondary' numberOfLines={3}>
								{pickedTitle.synopsis}
							</AppText>
						</View>
					</View>
					<View style={styles.actions}>
						<Button label='See details' onPress={() => openTitle(pickedTitle)} />
						{titles.length > 1 && (
							<Button label='Pick another' icon='shuffle' variant='secondary' onPress={pickTitle} />
						)}
						<Button label='Close' variant='text' size='small' onPress={closeDialog} />
					</View>
				</DialogFrame>
			)}
		</>
	)
}

const styles = StyleSheet.create(theme => ({
	pick: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 152 },
	details: { flex: 1, gap: theme.spacing.xs },
	actions: { gap: theme.spacing.sm }
}))
