import { act, screen } from '@testing-library/react-native'
import { UnistylesRuntime } from 'react-native-unistyles'

import { themePreferenceChanged } from '@/store/settings/settings.slice'
import { allDataDeleted } from '@/store/storage/storage.slice'
import { renderApp } from '@/test/renderApp'

import { SvgLinearGradient } from '../dev/SvgLinearGradient'

beforeEach(() => jest.useFakeTimers())

test('hides the splash screen once the storage is read', async () => {
	const splashScreen = { hide: jest.fn() }

	await renderApp({ adapters: { splashScreen } })

	expect(splashScreen.hide).toHaveBeenCalledTimes(1)
})

test('applies the theme setting', async () => {
	const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme')
	const { store } = await renderApp()

	await act(async () => store.dispatch(themePreferenceChanged('dark')))

	expect(setTheme).toHaveBeenLastCalledWith('dark')
})

test('a rendering error shows a screen that leads back to Search', async () => {
	const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
	const LinearGradient = jest.fn(() => {
		throw new Error('Rendering failed')
	})
	const { user } = await renderApp({ adapters: { LinearGradient } })
	LinearGradient.mockImplementation(SvgLinearGradient)

	await user.press(screen.getByRole('button', { name: 'Back to Search' }))

	expect(screen.getByLabelText('Search query')).toBeOnTheScreen()
	consoleError.mockRestore()
})

test('deleting all data discards the open results and their query', async () => {
	const { store, user } = await renderApp()
	await user.press(screen.getByRole('button', { name: 'Cozy' }))
	await user.press(screen.getByRole('button', { name: 'Show results' }))
	await user.press(screen.getByRole('tab', { name: 'Settings' }))

	await act(async () => store.dispatch(allDataDeleted()))
	await user.press(screen.getByRole('tab', { name: 'Search' }))

	expect(screen.getByText('Try one of these')).toBeOnTheScreen()
	expect(screen.queryByTestId('results-screen', { includeHiddenElements: true })).toBeNull()
})
