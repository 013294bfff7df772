import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { READY_TIMEOUT_MS, YouTubeTrailerPlayer } from './YouTubeTrailerPlayer'

const mockPostMessage = jest.fn()

// Only the native view is replaced: the tests run the real react-native-youtube-iframe.
jest.mock('react-native-webview', () => {
	const { Component, createElement } = require('react')
	class WebView extends Component {
		postMessage = mockPostMessage
		render() {
			return createElement('WebView', { ...this.props, testID: 'web-view' })
		}
	}
	return { WebView }
})

const LINK_URL = 'https://www.youtube.com/watch?v=abcdefghijk'

function renderPlayer() {
	const callbacks = { onFailure: jest.fn(), onLinkPress: jest.fn() }
	render(<YouTubeTrailerPlayer videoId='abcdefghijk' width={320} height={180} {...callbacks} />)
	return { ...callbacks, webView: screen.getByTestId('web-view') }
}

function emitPlayerEvent(webView, eventType, data?) {
	fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify({ eventType, data }) } })
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('loads a local page with an https origin in an incognito web view', () => {
	const { webView } = renderPlayer()

	expect(webView.props.incognito).toBe(true)
	expect(webView.props.source).toEqual({
		html: expect.stringContaining("videoId: 'abcdefghijk'"),
		baseUrl: 'https://app.logline/'
	})
})

test('starts playback once the player is ready', () => {
	const { webView } = renderPlayer()

	emitPlayerEvent(webView, 'playerReady')

	expect(mockPostMessage).toHaveBeenCalledWith(expect.stringContaining('playVideo'))
})

test.each([
	{ url: 'https://app.logline/', isTopFrame: true },
	{ url: 'about:blank', isTopFrame: true },
	{ url: 'https://www.youtube.com/embed/abcdefghijk', isTopFrame: false }
])('lets the web view load $url', request => {
	const { webView } = renderPlayer()

	expect(webView.props.onShouldStartLoadWithRequest(request)).toBe(true)
})

test.each([true, undefined])('reports a link instead of opening it (isTopFrame %s)', isTopFrame => {
	const { webView, onLinkPress } = renderPlayer()

	const shouldLoad = webView.props.onShouldStartLoadWithRequest({ url: LINK_URL, isTopFrame })

	expect(shouldLoad).toBe(false)
	expect(onLinkPress).toHaveBeenCalledWith(LINK_URL)
	expect(Linking.openURL).not.toHaveBeenCalled()
})

test('reports a link that targets a new window', () => {
	const { webView, onLinkPress } = renderPlayer()

	fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl: LINK_URL } })

	expect(onLinkPress).toHaveBeenCalledWith(LINK_URL)
})

test.each([101, 150, 153])('reports YouTube error %i as a refusal', errorCode => {
	const { webView, onFailure } = renderPlayer()

	emitPlayerEvent(webView, 'playerError', errorCode)

	expect(onFailure).toHaveBeenCalledWith('embedRefused')
})

test('reports a load failure when the player never becomes ready', () => {
	const { onFailure } = renderPlayer()

	act(() => jest.advanceTimersByTime(READY_TIMEOUT_MS))

	expect(onFailure).toHaveBeenCalledWith('loadFailed')
})

test('does not time out once the player is ready', () => {
	const { webView, onFailure } = renderPlayer()
	emitPlayerEvent(webView, 'playerReady')

	act(() => jest.advanceTimersByTime(READY_TIMEOUT_MS))

	expect(onFailure).not.toHaveBeenCalled()
})
