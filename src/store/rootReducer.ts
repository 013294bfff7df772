import { combineReducers } from '@reduxjs/toolkit'

import { connectivitySlice } from './connectivity/connectivity.slice'
import { filtersSlice } from './filters/filters.slice'
import { savedTitlesSlice } from './savedTitles/savedTitles.slice'
import { searchApiSlice } from './search/search.api'
import { searchSlice } from './search/search.slice'
import { settingsSlice } from './settings/settings.slice'
import { allDataDeleted, storageSlice } from './storage/storage.slice'

const combinedReducer = combineReducers({
	connectivity: connectivitySlice.reducer,
	filters: filtersSlice.reducer,
	savedTitles: savedTitlesSlice.reducer,
	search: searchSlice.reducer,
	settings: settingsSlice.reducer,
	storage: storageSlice.reducer,
	[searchApiSlice.reducerPath]: searchApiSlice.reducer
})

/** Deleting all data resets every slice that is not listed here, including slices added later. */
export const rootReducer: typeof combinedReducer = (state, action) =>
	combinedReducer(
		allDataDeleted.match(action) ? { connectivity: state?.connectivity } : state,
		action
	)
