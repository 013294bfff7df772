import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { SearchMode } from '@/api/filters'

import { DEFAULT_SETTINGS } from '../settings/settings.schema'
import { defaultModeChanged } from '../settings/settings.slice'
import { storageLoaded } from '../storage/storage.slice'

export const searchSlice = createSlice({
	name: 'search',
	initialState: { mode: DEFAULT_SETTINGS.defaultMode },
	reducers: {
		searchModeChanged(state, { payload: mode }: PayloadAction<SearchMode>) {
			state.mode = mode
		}
	},
	extraReducers: builder => {
		builder.addCase(storageLoaded, (state, { payload }) => {
			state.mode = payload.settings.defaultMode
		})
		builder.addCase(defaultModeChanged, (state, { payload: mode }) => {
			state.mode = mode
		})
	},
	selectors: { selectSearchMode: state => state.mode }
})

export const { searchModeChanged } = searchSlice.actions
export const { selectSearchMode } = searchSlice.selectors
