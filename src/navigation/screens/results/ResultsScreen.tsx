import { useNavigation, type RouteProp } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { useCallback } from 'react'
import { Keyboard } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Title } from '@/api/title'
import { Screen } from '@/components/atoms/Screen'
import { OfflineBanner } from '@/components/molecules/OfflineBanner'
import type { ResultsParams, RootStackParamList, SearchStackParamList } from '@/navigation/routes'
import { getQueryMode, getTypedText } from '@/store/search/searchQuery'

import { ResultsHeader } from './ResultsHeader'
import { ResultsIntro } from './ResultsIntro'
import { ResultsList } from './ResultsList'
import { ResultsMessage } from './ResultsMessage'
import { ResultsSkeleton } from './ResultsSkeleton'
import { ResultsToolbar } from './ResultsToolbar'
import { useSearchResults } from './useSearchResults'

/** The screen is registered in both the Search tab's stack and the root stack. */
type ParamList = RootStackParamList & SearchStackParamList
type RouteName = 'Results' | 'RelatedResults'

export function ResultsScreen({ route }: { route: RouteProp<ParamList, RouteName> }) {
	const navigation = useNavigation<NativeStackNavigationProp<ParamList, RouteName>>()
	const insets = useSafeAreaInsets()
	const search = useSearchResults(route.params)
	const { query } = route.params
	const mode = getQueryMode(query)
	const changeParams = (params: ResultsParams) => navigation.replaceParams(params)

	const openTitle = useCallback(
		(title: Title) => {
			Keyboard.dismiss()
			navigation.navigate('TitleDetail', { title })
		},
		[navigation]
	)

	function submitText(text: string) {
		const isRepeated = text === getTypedText(query)
		if (isRepeated && search.hasRequestFailed) search.retryRequest()
		changeParams({ query: { kind: 'text', mode, text } })
	}

	const intro = <ResultsIntro query={query} search={search} onOpenTitle={openTitle} />

	return (
		<Screen testID='results-screen'>
			<ResultsHeader
				mode={mode}
				initialText={getTypedText(query)}
				onSubmit={submitText}
				onBack={() => navigation.goBack()}
			/>
			<ResultsToolbar params={route.params} search={search} onChangeParams={changeParams} />
			<OfflineBanner />
			{search.status === 'ready' ? (
				<ResultsList
					key={search.listKey}
					search={search}
					header={intro}
					bottomInset={route.name === 'RelatedResults' ? insets.bottom : 0}
					onOpenTitle={openTitle}
				/>
			) : (
				<>
					{intro}
					{search.status === 'loading' ? (
						<ResultsSkeleton />
					) : (
						<ResultsMessage params={route.params} search={search} onChangeParams={changeParams} />
					)}
				</>
			)}
		</Screen>
	)
}
