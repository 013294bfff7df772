import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'

import { Screen } from '@/components/atoms/Screen'
import { RECORD_FIELDS, type RecordField } from '@/store/savedTitles/titleRecord'

import { ListsHeader } from './ListsHeader'
import { SavedList } from './SavedList'
import { UndoToast } from './UndoToast'

const Tabs = createMaterialTopTabNavigator<Record<RecordField, undefined>>()

// A horizontal swipe removes a row, so it cannot also change the tab.
const screenOptions = { swipeEnabled: false, animationEnabled: false, lazy: true }

export function MyListsScreen() {
	return (
		<Screen>
			<Tabs.Navigator
				backBehavior='none'
				screenOptions={screenOptions}
				tabBar={props => <ListsHeader {...props} />}>
				{RECORD_FIELDS.map(field => (
					<Tabs.Screen key={field} name={field}>
						{() => <SavedList field={field} />}
					</Tabs.Screen>
				))}
			</Tabs.Navigator>
			<UndoToast />
		</Screen>
	)
}
