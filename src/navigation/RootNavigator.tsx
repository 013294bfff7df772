import {
	DarkTheme,
	DefaultTheme,
	NavigationContainer,
	type InitialState
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { useUnistyles } from 'react-native-unistyles'

import { FiltersSheet } from './modals/filters/FiltersSheet'
import type { RootStackParamList } from './routes'
import { NoteEditorScreen } from './screens/noteEditor/NoteEditorScreen'
import { QuickPicksScreen } from './screens/quickPicks/QuickPicksScreen'
import { ResultsScreen } from './screens/results/ResultsScreen'
import { CreditsScreen } from './screens/settings/CreditsScreen'
import { PrivacyScreen } from './screens/settings/PrivacyScreen'
import { TitleDetailScreen } from './screens/titleDetail/TitleDetailScreen'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<RootStackParamList>()

const DOCUMENT_TITLE = { enabled: false }

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
	const { theme } = useUnistyles()
	const navigationTheme = useMemo(() => {
		const baseTheme = theme.isDark ? DarkTheme : DefaultTheme
		const { background, bar: card, border, primary, text } = theme.colors
		return {
			...baseTheme,
			colors: { ...baseTheme.colors, background, border, card, primary, text }
		}
	}, [theme])

	return (
		<NavigationContainer
			theme={navigationTheme}
			initialState={initialState}
			documentTitle={DOCUMENT_TITLE}>
			<Stack.Navigator
				screenOptions={{ headerShown: false, statusBarStyle: theme.isDark ? 'light' : 'dark' }}>
				<Stack.Screen name='Tabs' component={TabNavigator} />
				<Stack.Screen name='QuickPicks' component={QuickPicksScreen} />
				<Stack.Screen name='TitleDetail' component={TitleDetailScreen} />
				<Stack.Screen name='RelatedResults' component={ResultsScreen} />
				<Stack.Screen name='NoteEditor' component={NoteEditorScreen} />
				<Stack.Screen name='Privacy' component={PrivacyScreen} />
				<Stack.Screen name='Credits' component={CreditsScreen} />
				<Stack.Screen
					name='Filters'
					component={FiltersSheet}
					options={{ presentation: 'containedTransparentModal', animation: 'none' }}
				/>
			</Stack.Navigator>
		</NavigationContainer>
	)
}
