import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { renderApp } from '@/test/renderApp'
import { spyOnSearchApi } from '@/test/spyOnSearchApi'

import { createFakeNetwork } from '../../../../dev/network/fakeNetwork'

beforeEach(() => jest.useFakeTimers())

async function renderQuickPicks({ isOnline = true } = {}) {
	const { searchApi, searchMeaning } = spyOnSearchApi()
	const { user, pressButton } = await renderApp({
		adapters: { searchApi, network: createFakeNetwork(isOnline) },
		routes: [{ name: 'QuickPicks' }]
	})
	return {
		searchMeaning,
		pickOption: name => user.press(screen.getByRole('checkbox', { name })),
		pressButton
	}
}

test('starts with the 12 moods and nothing to show', async () => {
	await renderQuickPicks()

	expect(screen.getAllByRole('checkbox')).toHaveLength(12)
	expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled()
})

test('picking a mood adds its chip and advances to the genres', async () => {
	const { pickOption } = await renderQuickPicks()

	await pickOption('Cozy')

	expect(screen.getByRole('button', { name: 'Remove Cozy' })).toBeOnTheScreen()
	expect(screen.getByText('Add a genre')).toBeOnTheScreen()
})

test('a screen reader announces the next step', async () => {
	const { pickOption } = await renderQuickPicks()

	await pickOption('Cozy')

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Add a genre')
})

test('the vibes start with those that suit the mood', async () => {
	const { pickOption, pressButton } = await renderQuickPicks()
	await pickOption('Scary')

	await pressButton('Vibes')

	expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent('Ghosts')
})

test('moods and vibes become the text, and genres become includes', async () => {
	const { pickOption, pressButton, searchMeaning } = await renderQuickPicks()
	await pickOption('Cozy')
	await pickOption('Comedy')
	await pressButton('Vibes')
	await pickOption('Small town')

	await pressButton('Show results')

	expect(searchMeaning.mock.calls[0][0]).toMatchObject({
		text: 'cozy, small town',
		filters: { genreInclude: ['Comedy'] }
	})
})

test('the results leave the query field empty', async () => {
	const { pickOption, pressButton } = await renderQuickPicks()
	await pickOption('Cozy')

	await pressButton('Show results')

	expect(await screen.findByText('Paddington 2')).toBeOnTheScreen()
	expect(screen.getByLabelText('Search query')).toHaveDisplayValue('')
})

test('Search offers to repeat the last picks', async () => {
	const { pickOption, pressButton } = await renderQuickPicks()
	await pickOption('Cozy')
	await pickOption('Comedy')
	await pressButton('Show results')
	await pressButton('Back')

	await pressButton('Repeat Cozy · Comedy')

	expect(await screen.findByText('Paddington 2')).toBeOnTheScreen()
})

test('Back removes only the last chip', async () => {
	const { pickOption, pressButton } = await renderQuickPicks()
	await pickOption('Cozy')
	await pickOption('Comedy')

	await pressButton('Back')

	expect(screen.queryByRole('button', { name: 'Remove Comedy' })).toBeNull()
	expect(screen.getByRole('button', { name: 'Remove Cozy' })).toBeOnTheScreen()
})

test('Back without a chip leaves the screen', async () => {
	const { pickOption, pressButton } = await renderQuickPicks()
	await pickOption('Cozy')
	await pressButton('Back')

	await pressButton('Back')

	expect(screen.queryByTestId('quick-picks-screen')).toBeNull()
})

test('"Show results" is disabled while offline', async () => {
	const { pickOption } = await renderQuickPicks({ isOnline: false })

	await pickOption('Cozy')

	expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled()
})
