import { useEffect, useEffectEvent, useState } from 'react'
import type { WebViewProps } from 'react-native-webview'
import YoutubeIframe from 'react-native-youtube-iframe'
import type { TrailerPlayerProps } from './trailerPlayer'

/**
 * The origin of the local player page; it is never requested. YouTube refuses playback without a
 * referrer and asks apps to send their bundle id as one.
 */
const PLAYER_PAGE_URL = 'https://app.logline/'

/** The page reports no error when YouTube's script fails to load. */
export const READY_TIMEOUT_MS = 15_000

/** Android dispatches the `play` command on `document`, and the page listens on `window`. */
const FORWARD_MESSAGES_SCRIPT = `
document.addEventListener('message', function (event) {
	window.dispatchEvent(new MessageEvent('message', { data: event.data }))
})
true`

export function YouTubeTrailerPlayer({
	videoId,
	width,
	height,
	onFailure,
	onLinkPress
}: TrailerPlayerProps) {
	const [isReady, setIsReady] = useState(false)
	const reportTimeout = useEffectEvent(() => onFailure('loadFailed'))

	useEffect(() => {
		if (isReady) return
		const timer = setTimeout(() => reportTimeout(), READY_TIMEOUT_MS)
		return () => clearTimeout(timer)
	}, [isReady])

	const webViewProps: WebViewProps = {
		incognito: true,
		injectedJavaScript: FORWARD_MESSAGES_SCRIPT,
		onError: () => onFailure('loadFailed'),
		onOpenWindow: event => onLinkPress(event.nativeEvent.targetUrl),
		onShouldStartLoadWithRequest: ({ url, isTopFrame }) => {
			// Android omits `isTopFrame`, so only an explicit false identifies the player's own frames.
			if (isTopFrame === false || url === PLAYER_PAGE_URL || url === 'about:blank') return true
			onLinkPress(url)
			return false
		}
	}

	return (
		<YoutubeIframe
			videoId={videoId}
			width={width}
			height={height}
			play
			useLocalHTML
			baseUrlOverride={PLAYER_PAGE_URL}
			webViewProps={webViewProps}
			onReady={() => setIsReady(true)}
			onError={() => onFailure('embedRefused')}
		/>
	)
}
