import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Button } from '@/components/atoms/Button'
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog'
import { useAdapters } from '@/platform/adapters'
import type { TrailerFailure } from '@/platform/trailer/trailerPlayer'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectHasTrailerConsent, trailerConsentGiven } from '@/store/settings/settings.slice'
import { getYouTubeVideoId } from './links'
import { TrailerNotice } from './TrailerNotice'

const ASPECT_RATIO = 16 / 9

type TrailerStatus = 'idle' | 'confirming' | 'playing' | TrailerFailure

interface TrailerProps {
	url: string
	onLinkPress(url: string): void
}

export function Trailer({ url, onLinkPress }: TrailerProps) {
	const isOnline = useAppSelector(selectIsOnline)
	const videoId = getYouTubeVideoId(url)
	if (!isOnline) return <TrailerNotice icon='cloudOff' message='Trailer unavailable offline' />
	if (!videoId) {
		return <Button label='Watch trailer' icon='openInNew' onPress={() => onLinkPress(url)} />
	}
	return <InlineTrailer url={url} videoId={videoId} onLinkPress={onLinkPress} />
}

/** Mounts the player, which contacts YouTube, only after a tap and the user's one-time consent. */
function InlineTrailer({ url, videoId, onLinkPress }: TrailerProps & { videoId: string }) {
	const { TrailerPlayer } = useAdapters()
	const dispatch = useAppDispatch()
	const hasConsent = useAppSelector(selectHasTrailerConsent)
	const [status, setStatus] = useState<TrailerStatus>('idle')
	const [width, setWidth] = useState(0)
	const stopPlayback = useCallback(() => setStatus('idle'), [])

	// A screen stays mounted under the next one, where its audio would keep playing.
	useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]))

	function confirmPlayback(): void {
		dispatch(trailerConsentGiven())
		setStatus('playing')
	}

	return (
		<View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
			{(status === 'idle' || status === 'confirming') && (
				<Button
					label='Play trailer'
					icon='playArrow'
					onPress={() => setStatus(hasConsent ? 'playing' : 'confirming')}
				/>
			)}
			{status === 'playing' && (
				<>
					<View style={styles.player}>
						<TrailerPlayer
							videoId={videoId}
							width={width}
							height={width / ASPECT_RATIO}
							onFailure={setStatus}
							onLinkPress={onLinkPress}
						/>
					</View>
					<Button label='Close trailer' variant='text' size='small' onPress={stopPlayback} />
				</>
			)}
			{status === 'embedRefused' && (
				<TrailerNotice
					icon='block'
					message="YouTube won't play this trailer inside other apps."
					action={{ label: 'Open in browser', onPress: () => onLinkPress(url) }}
				/>
			)}
			{status === 'loadFailed' && (
				<TrailerNotice
					icon='error'
					message="The trailer didn't load."
					action={{ label: 'Try again', onPress: () => setStatus('playing') }}
				/>
			)}
			<ConfirmDialog
				isVisible={status === 'confirming'}
				title='Play from YouTube?'
				message="Trailers are streamed from YouTube, which will see your IP address and the trailer you watch. Logline won't ask again."
				confirmLabel='Play'
				onConfirm={confirmPlayback}
				onCancel={stopPlayback}
			/>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	player: { borderRadius: theme.radius.md, overflow: 'hidden', backgroundColor: '#000000' }
}))
