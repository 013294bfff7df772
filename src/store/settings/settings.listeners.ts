import { isAnyOf } from '@reduxjs/toolkit'

import type { AppStartListening } from '../listenerMiddleware'
import { selectIsKeyWritable } from '../storage/storage.slice'
import { flushWrites } from '../storage/storage.thunks'
import { SETTINGS_KEY } from '../storage/storageKeys'
import { settingsSlice } from './settings.slice'

export function addSettingsListeners(startListening: AppStartListening): void {
	startListening({
		matcher: isAnyOf(...Object.values(settingsSlice.actions)),
		effect: async (_action, { dispatch, extra, getState }) => {
			if (!selectIsKeyWritable(getState(), SETTINGS_KEY)) return
			extra.writeQueue.set(SETTINGS_KEY, getState().settings)
			await dispatch(flushWrites())
		}
	})
}
