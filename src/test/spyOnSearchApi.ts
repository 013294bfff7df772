import { createFakeSearchApi, type FakeSearchApiOptions } from '../../dev/fakeSearchApi'

/** Returns the fake `SearchApi` with its search methods wrapped in Jest spies. */
export function spyOnSearchApi(options?: FakeSearchApiOptions) {
	const searchApi = createFakeSearchApi(options)
	return {
		searchApi,
		searchMeaning: jest.spyOn(searchApi, 'searchMeaning'),
		searchExact: jest.spyOn(searchApi, 'searchExact')
	}
}
