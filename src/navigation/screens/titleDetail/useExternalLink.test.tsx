import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { renderTitleDetail } from '@/test/renderTitleDetail'
import { createFakeNetwork } from '../../../../dev/network/fakeNetwork'

const store = { label: 'Apple TV', kind: 'store', url: 'https://tv.apple.com/search?term=Heat' }

async function pressStoreLink(url = store.url) {
	const { user } = await renderTitleDetail({ streaming: [{ ...store, url }] })
	await user.press(screen.getByRole('link', { name: 'Store: Apple TV' }))
	return user
}

beforeEach(() => jest.useFakeTimers())

test('names the host before opening a link', async () => {
	await pressStoreLink()

	expect(screen.getByText(/This opens tv\.apple\.com/)).toBeOnTheScreen()
	expect(Linking.openURL).not.toHaveBeenCalled()
})

test('opens a link after the confirmation', async () => {
	const user = await pressStoreLink()

	await user.press(screen.getByRole('button', { name: 'Open' }))

	expect(Linking.openURL).toHaveBeenCalledWith(store.url)
})

test('opens nothing when the confirmation is cancelled', async () => {
	const user = await pressStoreLink()

	await user.press(screen.getByRole('button', { name: 'Cancel' }))

	expect(screen.queryByText('Leave Logline?')).toBeNull()
	expect(Linking.openURL).not.toHaveBeenCalled()
})

test('refuses a link that is not http or https', async () => {
	await pressStoreLink('tel:123')

	expect(screen.getByText("This link can't be opened")).toBeOnTheScreen()
	expect(screen.queryByText('Leave Logline?')).toBeNull()
})

test('reports a link that the system cannot open', async () => {
	Linking.openURL.mockRejectedValueOnce(new Error('No application handles this URL.'))
	const user = await pressStoreLink()

	await user.press(screen.getByRole('button', { name: 'Open' }))

	expect(await screen.findByText("This link can't be opened")).toBeOnTheScreen()
})

test('shows a network without a URL as plain text', async () => {
	await renderTitleDetail({ streaming: [{ label: 'HBO', kind: 'network', url: null }] })

	expect(screen.getByLabelText('Originally on: HBO')).toBeOnTheScreen()
	expect(screen.queryByRole('link')).toBeNull()
})

test('shows a stream link as unavailable while offline', async () => {
	await renderTitleDetail({ streaming: [store] }, { network: createFakeNetwork(false) })

	expect(screen.getByLabelText('Unavailable offline: Apple TV')).toBeOnTheScreen()
	expect(screen.queryByRole('link')).toBeNull()
})

test('links the attribution to its source', async () => {
	const attribution = [{ text: 'Data from TVmaze', url: 'https://www.tvmaze.com/shows/1' }]
	const { user } = await renderTitleDetail({ attribution })

	await user.press(screen.getByRole('link', { name: 'Data from TVmaze' }))

	expect(screen.getByText(/This opens tvmaze\.com/)).toBeOnTheScreen()
})
