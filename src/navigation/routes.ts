import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { Mood } from '@/api/taxonomy'
import type { Title } from '@/api/title'
import type { SearchQuery } from '@/store/search/searchQuery'

export type ResultsParams = {
	query: SearchQuery
	/** Keys of the inferred filters that the user removed from `query`. */
	disabledInferredFilters?: string[]
}

export type SearchStackParamList = {
	Search: undefined
	Results: ResultsParams
}

export type TabParamList = {
	SearchTab: NavigatorScreenParams<SearchStackParamList> | undefined
	MyLists: undefined
	Settings: undefined
}

export type RootStackParamList = {
	Tabs: NavigatorScreenParams<TabParamList> | undefined
	TitleDetail: { title: Title; isFromLists?: boolean }
	/** Results above Title Detail, so that Back returns to the title. */
	RelatedResults: ResultsParams
	NoteEditor: { title: Title }
	QuickPicks: { mood: Mood } | undefined
	Filters: undefined
	Privacy: undefined
	Credits: undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
	RootStackParamList,
	Name
>

type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
	BottomTabScreenProps<TabParamList, Name>,
	RootScreenProps<'Tabs'>
>

export type SearchScreenProps<Name extends keyof SearchStackParamList> = CompositeScreenProps<
	NativeStackScreenProps<SearchStackParamList, Name>,
	TabScreenProps<'SearchTab'>
>

declare global {
	// eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
	namespace ReactNavigation {
		// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
		interface RootParamList extends RootStackParamList {}
	}
}
