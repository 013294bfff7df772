import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import { AppContent } from '@/AppContent'
import { AppProviders } from '@/AppProviders'
import type { RootStackParamList, TabParamList } from '@/navigation/routes'
import type { Adapters } from '@/platform/adapters'
import { selectStorageStatus } from '@/store/storage/storage.slice'
import { createStore } from '@/store/store'

import { createFakeSearchApi } from '../../dev/fakeSearchApi'
import { createMemoryFiles } from '../../dev/files/memoryFiles'
import { createFakeNetwork } from '../../dev/network/fakeNetwork'
import { createMemoryStorage } from '../../dev/storage/memoryStorage'
import { SvgLinearGradient } from '../../dev/SvgLinearGradient'
import { FakeTrailerPlayer } from '../../dev/trailer/FakeTrailerPlayer'

type RootRoute = {
	[Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] }
}[keyof RootStackParamList]

interface Options {
	adapters?: Partial<Adapters>
	/** The selected bottom tab. */
	tab?: keyof TabParamList
	/** Routes that are pushed above the tabs. */
	routes?: RootRoute[]
	/** An element to render in the providers instead of the navigator. */
	ui?: ReactElement
}

/** Renders the app with in-memory adapters and resolves once the storage is read. */
export async function renderApp({ adapters: overrides, tab, routes = [], ui }: Options = {}) {
	const adapters: Adapters = {
		searchApi: createFakeSearchApi(),
		network: createFakeNetwork(),
		splashScreen: { hide: async () => {} },
		storage: createMemoryStorage(),
		files: createMemoryFiles(),
		LinearGradient: SvgLinearGradient,
		TrailerPlayer: FakeTrailerPlayer,
		...overrides
	}
	const store = createStore(adapters)
	const tabsRoute = { name: 'Tabs', params: tab && { screen: tab } }
	const initialState = { index: routes.length, routes: [tabsRoute, ...routes] }

	render(
		<AppProviders adapters={adapters} store={store}>
			{ui ?? <AppContent initialState={initialState} />}
		</AppProviders>
	)
	await waitFor(() => expect(selectStorageStatus(store.getState())).not.toBe('loading'))
	await act(async () => {})
	const user = userEvent.setup()
	const pressButton = (name: string | RegExp) => user.press(screen.getByRole('button', { name }))
	return { store, adapters, user, pressButton }
}
