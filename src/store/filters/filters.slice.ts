import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { DEFAULT_FILTERS, type Depth, type FilterSet } from '@/api/filters'

import { DEFAULT_SETTINGS } from '../settings/settings.schema'
import { defaultDepthChanged } from '../settings/settings.slice'
import { storageLoaded } from '../storage/storage.slice'

export interface Filters extends FilterSet {
	/** Applied on the device only: sending it would disclose that the user has ratings. */
	excludeRated: boolean
}

export function createDefaultFilters(defaultDepth: Depth): Filters {
	return { ...DEFAULT_FILTERS, depth: defaultDepth, excludeRated: false }
}

export const filtersSlice = createSlice({
	name: 'filters',
	initialState: createDefaultFilters(DEFAULT_SETTINGS.defaultDepth),
	reducers: {
		filtersChanged(state, { payload: changes }: PayloadAction<Partial<Filters>>) {
			Object.assign(state, changes)
		}
	},
	extraReducers: builder => {
		builder.addCase(storageLoaded, (state, { payload }) => {
			state.depth = payload.settings.defaultDepth
		})
		builder.addCase(defaultDepthChanged, (state, { payload: depth }) => {
			state.depth = depth
		})
	},
	selectors: { selectFilters: state => state }
})

export const { filtersChanged } = filtersSlice.actions
export const { selectFilters } = filtersSlice.selectors
