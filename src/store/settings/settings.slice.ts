import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Depth, QuickPick, SearchMode } from '@/api/filters'

import { storageLoaded } from '../storage/storage.slice'
import { DEFAULT_SETTINGS, MAX_RECENT_QUERY_COUNT, type ThemePreference } from './settings.schema'

export const settingsSlice = createSlice({
	name: 'settings',
	initialState: DEFAULT_SETTINGS,
	reducers: {
		defaultModeChanged(state, { payload: mode }: PayloadAction<SearchMode>) {
			state.defaultMode = mode
		},
		defaultDepthChanged(state, { payload: depth }: PayloadAction<Depth>) {
			state.defaultDepth = depth
		},
		themePreferenceChanged(state, { payload: preference }: PayloadAction<ThemePreference>) {
			state.themePreference = preference
		},
		recentQueryAdded(state, { payload: text }: PayloadAction<string>) {
			const others = state.recentQueries.filter(query => query.toLowerCase() !== text.toLowerCase())
			state.recentQueries = [text, ...others].slice(0, MAX_RECENT_QUERY_COUNT)
		},
		recentQueryRemoved(state, { payload: text }: PayloadAction<string>) {
			state.recentQueries = state.recentQueries.filter(query => query !== text)
		},
		searchHistoryCleared(state) {
			state.recentQueries = []
			state.lastQuickPicks = []
		},
		lastQuickPicksChanged(state, { payload: picks }: PayloadAction<QuickPick[]>) {
			state.lastQuickPicks = picks
		},
		trailerConsentGiven(state) {
			state.hasTrailerConsent = true
		}
	},
	extraReducers: builder => {
		builder.addCase(storageLoaded, (_state, { payload }) => payload.settings)
	},
	selectors: {
		selectDefaultDepth: state => state.defaultDepth,
		selectThemePreference: state => state.themePreference,
		selectRecentQueries: state => state.recentQueries,
		selectLastQuickPicks: state => state.lastQuickPicks,
		selectHasTrailerConsent: state => state.hasTrailerConsent
	}
})

export const {
	defaultModeChanged,
	defaultDepthChanged,
	themePreferenceChanged,
	recentQueryAdded,
	recentQueryRemoved,
	searchHistoryCleared,
	lastQuickPicksChanged,
	trailerConsentGiven
} = settingsSlice.actions

export const {
	selectDefaultDepth,
	selectThemePreference,
	selectRecentQueries,
	selectLastQuickPicks,
	selectHasTrailerConsent
} = settingsSlice.selectors
