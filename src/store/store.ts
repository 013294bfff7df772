import {
	configureStore,
	type EnhancedStore,
	type ThunkAction,
	type ThunkDispatch,
	type UnknownAction
} from '@reduxjs/toolkit'

import type { Adapters } from '@/platform/adapters'

import { createAppListenerMiddleware } from './listenerMiddleware'
import { PosterCache } from './posters/posterCache'
import { rootReducer } from './rootReducer'
import { selectSavedPosterPaths } from './savedTitles/savedTitles.selectors'
import { searchApiSlice } from './search/search.api'
import { initializeStorage } from './storage/storage.thunks'
import { WriteQueue } from './storage/writeQueue'

export interface ThunkExtra {
	adapters: Pick<Adapters, 'files' | 'searchApi' | 'storage'>
	posterCache: PosterCache
	writeQueue: WriteQueue
}

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch }
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>

/** Creates the store and starts loading the device's data into it. */
export function createStore(adapters: ThunkExtra['adapters']): AppStore {
	const extra: ThunkExtra = {
		adapters,
		posterCache: new PosterCache(adapters.files, () => selectSavedPosterPaths(store.getState())),
		writeQueue: new WriteQueue(adapters.storage)
	}
	const store: AppStore = configureStore({
		reducer: rootReducer,
		middleware: getDefaultMiddleware =>
			getDefaultMiddleware({
				thunk: { extraArgument: extra },
				// These development checks traverse every saved title and search result on each action.
				immutableCheck: false,
				serializableCheck: false
			})
				.prepend(createAppListenerMiddleware(extra))
				.concat(searchApiSlice.middleware)
	})
	void store.dispatch(initializeStorage())
	return store
}
