import { useNavigation } from '@react-navigation/native'
import { ScrollView } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { DEPTHS, formatDepth } from '@/api/filters'
import { AppText } from '@/components/atoms/AppText'
import { Screen } from '@/components/atoms/Screen'
import { useToast } from '@/hooks/useToast'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import {
	defaultDepthChanged,
	defaultModeChanged,
	searchHistoryCleared,
	themePreferenceChanged
} from '@/store/settings/settings.slice'
import {
	selectIsKeyWritable,
	selectSnapshotStatus,
	selectUnreadableKeys
} from '@/store/storage/storage.slice'
import { SETTINGS_KEY } from '@/store/storage/storageKeys'

import { ChoiceRow } from './ChoiceRow'
import { DeleteAllRow } from './DeleteAllRow'
import { ExportRow } from './ExportRow'
import { ImportRow } from './ImportRow'
import { RepairRow } from './RepairRow'
import { SettingsGroup } from './SettingsGroup'
import { SettingsRow } from './SettingsRow'

const MODE_OPTIONS = [
	{ value: 'meaning', label: 'Meaning' },
	{ value: 'exact', label: 'Exact' }
] as const

const DEPTH_OPTIONS = DEPTHS.map(depth => ({ value: depth, label: formatDepth(depth) }))

const THEME_OPTIONS = [
	{ value: 'system', label: 'System' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' }
] as const

export function SettingsScreen() {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const { showToast } = useToast()
	const settings = useAppSelector(state => state.settings)
	const areListsLoaded = useAppSelector(selectSnapshotStatus) === 'ready'
	const areSettingsWritable = useAppSelector(state => selectIsKeyWritable(state, SETTINGS_KEY))
	const unreadableKeys = useAppSelector(selectUnreadableKeys)

	function clearHistory() {
		dispatch(searchHistoryCleared())
		showToast({
			message: areSettingsWritable
				? 'Search history cleared'
				: "Earlier searches weren't cleared. Logline can't read its saved settings."
		})
	}

	return (
		<Screen>
			<AppText variant='display' role='heading' style={styles.title}>
				Settings
			</AppText>
			<ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
				{unreadableKeys.length > 0 && (
					<SettingsGroup footer="Some saved data can't be read, so changes to it aren't saved.">
						<RepairRow unreadableKeys={unreadableKeys} />
					</SettingsGroup>
				)}
				<SettingsGroup
					title='Search'
					footer='Depth is how many of the best matches a search shows.'>
					<ChoiceRow
						icon='search'
						label='Default mode'
						options={MODE_OPTIONS}
						value={settings.defaultMode}
						onChange={mode => dispatch(defaultModeChanged(mode))}
					/>
					<ChoiceRow
						icon='layers'
						label='Default depth'
						options={DEPTH_OPTIONS}
						value={settings.defaultDepth}
						onChange={depth => dispatch(defaultDepthChanged(depth))}
					/>
					<SettingsRow icon='history' label='Clear search history' onPress={clearHistory} />
				</SettingsGroup>
				<SettingsGroup title='Appearance'>
					<ChoiceRow
						icon='palette'
						label='Theme'
						options={THEME_OPTIONS}
						value={settings.themePreference}
						onChange={preference => dispatch(themePreferenceChanged(preference))}
					/>
				</SettingsGroup>
				<SettingsGroup
					title='Your data'
					footer='Your lists, ratings and notes are stored only on this device, with no account and no tracking. Device backups leave them out and uninstalling Logline erases them, so export a copy.'>
					<ExportRow disabled={!areListsLoaded} />
					<ImportRow disabled={!areListsLoaded} />
					<DeleteAllRow />
				</SettingsGroup>
				<SettingsGroup title='About'>
					<SettingsRow
						icon='lock'
						label='Privacy'
						hasChevron
						onPress={() => navigation.navigate('Privacy')}
					/>
					<SettingsRow
						icon='info'
						label='Credits'
						hasChevron
						onPress={() => navigation.navigate('Credits')}
					/>
				</SettingsGroup>
			</ScrollView>
		</Screen>
	)
}

const styles = StyleSheet.create(theme => ({
	title: { paddingHorizontal: theme.spacing.lg, paddingTop: 15, paddingBottom: theme.spacing.sm },
	content: {
		gap: 20,
		paddingHorizontal: theme.spacing.lg,
		paddingTop: theme.spacing.sm,
		paddingBottom: theme.spacing.xl
	}
}))
