import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { renderTitleDetail } from '@/test/renderTitleDetail'
import { createFakeNetwork } from '../../../../dev/network/fakeNetwork'

const trailerUrl = 'https://www.youtube.com/watch?v=abcdefghijk'

function renderTrailer(adapters = {}) {
	return renderTitleDetail({ trailerUrl }, adapters)
}

async function renderPlayingTrailer(adapters = {}) {
	const { pressButton } = await renderTrailer(adapters)
	await pressButton('Play trailer')
	await pressButton('Play')
	return { pressButton }
}

function queryPlayer() {
	return screen.queryByTestId('trailer-player', { includeHiddenElements: true })
}

beforeEach(() => jest.useFakeTimers())

test('asks before mounting the player for the first time', async () => {
	const { pressButton } = await renderTrailer()

	await pressButton('Play trailer')

	expect(screen.getByText('Play from YouTube?')).toBeOnTheScreen()
	expect(queryPlayer()).toBeNull()
})

test('asks again after the confirmation was cancelled', async () => {
	const { pressButton } = await renderTrailer()
	await pressButton('Play trailer')
	await pressButton('Cancel')

	await pressButton('Play trailer')

	expect(screen.getByText('Play from YouTube?')).toBeOnTheScreen()
	expect(queryPlayer()).toBeNull()
})

test('plays the video inline after the confirmation', async () => {
	await renderPlayingTrailer()

	expect(screen.getByText('YouTube video abcdefghijk')).toBeOnTheScreen()
})

test('does not ask a second time', async () => {
	const { pressButton } = await renderPlayingTrailer()
	await pressButton('Close trailer')

	await pressButton('Play trailer')

	expect(queryPlayer()).toBeOnTheScreen()
})

test('offers the browser when YouTube refuses embedding', async () => {
	const { pressButton } = await renderPlayingTrailer()

	await pressButton('Refuse embedding')
	await pressButton('Open in browser')
	await pressButton('Open')

	expect(Linking.openURL).toHaveBeenCalledWith(trailerUrl)
})

test('offers a retry when the player fails to load', async () => {
	const { pressButton } = await renderPlayingTrailer()

	await pressButton('Fail to load')
	await pressButton('Try again')

	expect(queryPlayer()).toBeOnTheScreen()
})

test('confirms a link that is tapped inside the player', async () => {
	const { pressButton } = await renderPlayingTrailer()

	await pressButton('Tap a link')

	expect(screen.getByText(/This opens youtube\.com/)).toBeOnTheScreen()
	expect(Linking.openURL).not.toHaveBeenCalled()
})

test('stops when another screen opens', async () => {
	const { pressButton } = await renderPlayingTrailer()

	await pressButton('More like this')

	expect(queryPlayer()).toBeNull()
})

test('stops and shows as unavailable when the device goes offline', async () => {
	const network = createFakeNetwork()
	await renderPlayingTrailer({ network })

	act(() => network.setIsOnline(false))

	expect(screen.getByText('Trailer unavailable offline')).toBeOnTheScreen()
	expect(queryPlayer()).toBeNull()
})

test('treats a trailer on another site as an external link', async () => {
	const { user } = await renderTitleDetail({ trailerUrl: 'https://video.example.com/1' })

	await user.press(screen.getByRole('button', { name: 'Watch trailer' }))

	expect(screen.getByText(/This opens video\.example\.com/)).toBeOnTheScreen()
})
