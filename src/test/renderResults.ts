import { act } from '@testing-library/react-native'

import type { SearchQuery } from '@/store/search/searchQuery'
import type { AppStore } from '@/store/store'

import type { FakeSearchApiOptions } from '../../dev/fakeSearchApi'
import { createFakeNetwork } from '../../dev/network/fakeNetwork'
import { renderApp } from './renderApp'
import { spyOnSearchApi } from './spyOnSearchApi'

interface Options extends FakeSearchApiOptions {
	mode?: 'exact' | 'meaning'
	isOnline?: boolean
}

export function advanceTime(durationMs: number): Promise<void> {
	return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the app on Results. A string is a typed query in `mode`. Requires fake timers. */
export async function renderResults(
	textOrQuery: string | SearchQuery,
	{ mode = 'meaning', isOnline = true, ...apiOptions }: Options = {}
) {
	const query: SearchQuery =
		typeof textOrQuery === 'string' ? { kind: 'text', mode, text: textOrQuery } : textOrQuery
	const spies = spyOnSearchApi(apiOptions)
	const network = createFakeNetwork(isOnline)
	const { store, user, pressButton } = await renderApp({
		adapters: { searchApi: spies.searchApi, network },
		routes: [{ name: 'RelatedResults', params: { query } }]
	})
	await advanceTime(100)
	return {
		...spies,
		network,
		user,
		pressButton,
		dispatchAction: async (action: Parameters<AppStore['dispatch']>[0]) => {
			await act(async () => store.dispatch(action))
			await advanceTime(100)
		}
	}
}
