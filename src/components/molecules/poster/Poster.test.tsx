import { act, fireEvent, screen } from '@testing-library/react-native'
import { buildTitle } from '@/test/buildTitle'
import { renderApp } from '@/test/renderApp'
import { createMemoryFiles } from '../../../../dev/files/memoryFiles'
import { Poster } from './Poster'

const INCLUDE_HIDDEN = { includeHiddenElements: true }

const titleWithPoster = buildTitle({
	thumbnailUrl: '/posters/small.webp',
	posterUrl: '/posters/large.webp'
})

afterEach(() => jest.useRealTimers())

test('shows generated art with the name and the year when the title has no poster', async () => {
	await renderApp({ ui: <Poster title={buildTitle()} width={80} /> })

	expect(screen.getByText(/^heat$/i, INCLUDE_HIDDEN)).toBeOnTheScreen()
	expect(screen.getByText('1995', INCLUDE_HIDDEN)).toBeOnTheScreen()
	expect(screen.queryByTestId('poster-image', INCLUDE_HIDDEN)).toBeNull()
})

test('is hidden from screen readers, because its name is always repeated beside it', async () => {
	await renderApp({ ui: <Poster title={buildTitle()} width={80} /> })

	expect(screen.queryByText(/^heat$/i)).toBeNull()
})

test('fades the image in only after it has loaded', async () => {
	await renderApp({ ui: <Poster title={titleWithPoster} width={80} /> })
	const image = await screen.findByTestId('poster-image', INCLUDE_HIDDEN)
	expect(image).toHaveAnimatedStyle({ opacity: 0 })

	jest.useFakeTimers()
	fireEvent(image, 'load')
	act(() => jest.advanceTimersByTime(1000))

	expect(image).toHaveAnimatedStyle({ opacity: 1 })
})

test('keeps the generated art when the download fails', async () => {
	const files = { ...createMemoryFiles(), downloadPoster: jest.fn().mockRejectedValue(new Error()) }

	await renderApp({ adapters: { files }, ui: <Poster title={titleWithPoster} width={80} /> })

	expect(files.downloadPoster).toHaveBeenCalled()
	expect(screen.queryByTestId('poster-image', INCLUDE_HIDDEN)).toBeNull()
	expect(screen.getByText(/^heat$/i, INCLUDE_HIDDEN)).toBeOnTheScreen()
})

test.each([
	{ props: { size: 'thumbnail' }, expectedPaths: ['/posters/small.webp'] },
	{ props: { size: 'large' }, expectedPaths: ['/posters/small.webp', '/posters/large.webp'] },
	{ props: { size: 'large', cacheOnly: true }, expectedPaths: [] }
])('downloads $expectedPaths for $props', async ({ props, expectedPaths }) => {
	const { adapters } = await renderApp({
		ui: <Poster title={titleWithPoster} width={80} {...props} />
	})

	expect(adapters.files.downloadedPaths).toEqual(expectedPaths)
})
