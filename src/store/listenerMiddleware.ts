import {
	createListenerMiddleware,
	type Middleware,
	type TypedStartListening
} from '@reduxjs/toolkit'

import { addSavedTitlesListeners } from './savedTitles/savedTitles.listeners'
import { addSettingsListeners } from './settings/settings.listeners'
import type { AppDispatch, RootState, ThunkExtra } from './store'

export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>

export function createAppListenerMiddleware(extra: ThunkExtra): Middleware {
	const { middleware, startListening } = createListenerMiddleware({ extra })
	const startAppListening = startListening.withTypes<RootState, AppDispatch, ThunkExtra>()
	addSavedTitlesListeners(startAppListening)
	addSettingsListeners(startAppListening)
	return middleware
}
