import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { addListener, removeListener } from '@reduxjs/toolkit'
import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { allDataDeleted } from '@/store/storage/storage.slice'

import type { SearchStackParamList, TabParamList } from './routes'
import { MyListsScreen } from './screens/myLists/MyListsScreen'
import { ResultsScreen } from './screens/results/ResultsScreen'
import { SearchScreen } from './screens/search/SearchScreen'
import { SettingsScreen } from './screens/settings/SettingsScreen'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParamList>()
const SearchStack = createNativeStackNavigator<SearchStackParamList>()

function SearchNavigator() {
	return (
		<SearchStack.Navigator screenOptions={{ headerShown: false }}>
			<SearchStack.Screen name='Search' component={SearchScreen} />
			<SearchStack.Screen name='Results' component={ResultsScreen} />
		</SearchStack.Navigator>
	)
}

function renderTabBar(props: BottomTabBarProps) {
	return <TabBar {...props} />
}

/** Returns a key that changes each time the user deletes all data. */
function useDataDeletionKey(): string {
	const dispatch = useDispatch()
	const [deletionCount, setDeletionCount] = useState(0)
	useEffect(() => {
		const effect = () => setDeletionCount(count => count + 1)
		const listener = { actionCreator: allDataDeleted, effect }
		dispatch(addListener(listener))
		return () => void dispatch(removeListener(listener))
	}, [dispatch])
	return String(deletionCount)
}

export function TabNavigator() {
	// Routes and text fields hold queries outside the store. A new `navigationKey` discards them.
	const deletionKey = useDataDeletionKey()
	return (
		<Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
			<Tab.Group navigationKey={deletionKey}>
				<Tab.Screen name='SearchTab' component={SearchNavigator} />
				<Tab.Screen name='MyLists' component={MyListsScreen} />
			</Tab.Group>
			<Tab.Screen name='Settings' component={SettingsScreen} />
		</Tab.Navigator>
	)
}
