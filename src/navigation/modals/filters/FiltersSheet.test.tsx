import { act, fireEvent, screen } from '@testing-library/react-native'

import { DEFAULT_FILTERS } from '@/api/filters'
import { defaultDepthChanged } from '@/store/settings/settings.slice'
import { renderApp } from '@/test/renderApp'
import { spyOnSearchApi } from '@/test/spyOnSearchApi'

beforeEach(() => jest.useFakeTimers())

/** Opens the sheet above the results for "heist". */
async function renderFilters(mode = 'meaning') {
	const { searchApi, ...spies } = spyOnSearchApi()
	const { store, user } = await renderApp({
		adapters: { searchApi },
		routes: [
			{ name: 'RelatedResults', params: { query: { kind: 'text', mode, text: 'heist' } } },
			{ name: 'Filters' }
		]
	})
	const pressControl = (role, name) => user.press(screen.getByRole(role, { name }))
	const closeWithButton = async name => {
		await pressControl('button', name)
		await act(() => jest.advanceTimersByTimeAsync(1000))
	}
	return { ...spies, store, pressControl, closeWithButton }
}

test('Apply closes the sheet and re-runs the search with every filter', async () => {
	const { pressControl, closeWithButton, searchMeaning } = await renderFilters()
	await pressControl('radio', 'Movies')
	await pressControl('button', 'Crime')
	await pressControl('checkbox', 'Heist')
	fireEvent.changeText(screen.getByLabelText('From year'), '1970')
	await pressControl('checkbox', 'R')
	await pressControl('radio', 'Rating')
	await pressControl('radio', 'Top 25')
	await pressControl('radio', '2 hours')
	await pressControl('checkbox', 'Hidden gems')

	await closeWithButton('Apply')

	expect(screen.queryByText('Apply')).toBeNull()
	expect(searchMeaning.mock.lastCall[0].filters).toEqual({
		type: 'movie',
		genreInclude: ['Crime'],
		genreExclude: [],
		vibes: ['heist'],
		yearFrom: 1970,
		yearTo: null,
		certifications: ['R'],
		sort: 'rating',
		depth: 25,
		maxRuntimeMin: 120,
		hiddenGemsOnly: true
	})
})

test('filters also apply in Exact mode', async () => {
	const { pressControl, closeWithButton, searchExact } = await renderFilters('exact')
	await pressControl('radio', 'TV')

	await closeWithButton('Apply')

	expect(searchExact.mock.lastCall[0]).toMatchObject({ q: 'heist', type: 'tv' })
})

test('closing the sheet discards the draft', async () => {
	const { pressControl, closeWithButton, searchMeaning } = await renderFilters()
	await pressControl('radio', 'TV')

	await closeWithButton('Close')

	expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen()
	expect(searchMeaning).toHaveBeenCalledTimes(1)
})

test("Reset restores the defaults, with the user's default depth", async () => {
	const { store, pressControl, closeWithButton, searchMeaning } = await renderFilters()
	await act(async () => store.dispatch(defaultDepthChanged(100)))
	await pressControl('radio', 'Top 10')
	await pressControl('button', 'Crime')
	fireEvent.changeText(screen.getByLabelText('To year'), '19')

	await pressControl('button', 'Reset')
	await closeWithButton('Apply')

	expect(searchMeaning.mock.lastCall[0].filters).toEqual({ ...DEFAULT_FILTERS, depth: 100 })
})

test('a genre cycles through included, excluded and neutral', async () => {
	const { pressControl } = await renderFilters()

	await pressControl('button', 'Horror')
	await pressControl('button', 'Horror, included')
	await pressControl('button', 'Horror, excluded')

	expect(screen.getByLabelText('Horror')).toBeOnTheScreen()
})

test('a selected genre stays visible when the list collapses', async () => {
	const { pressControl } = await renderFilters()
	await pressControl('button', /^All \d+ genres/)
	await pressControl('button', 'Western')

	await pressControl('button', 'Fewer genres')

	expect(screen.getByText('Western')).toBeOnTheScreen()
	expect(screen.queryByText('Soap')).toBeNull()
})

test('the vibe search ignores case, spaces and hyphens', async () => {
	await renderFilters()

	fireEvent.changeText(screen.getByLabelText('Search vibes'), 'Rom Com')

	expect(screen.getByRole('checkbox', { name: 'Rom-com' })).toBeOnTheScreen()
	expect(screen.queryByRole('checkbox', { name: 'Heist' })).toBeNull()
})

test('a reversed year range disables Apply and shows a message', async () => {
	await renderFilters()

	fireEvent.changeText(screen.getByLabelText('From year'), '2020')
	fireEvent.changeText(screen.getByLabelText('To year'), '2010')

	expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled()
	expect(screen.getByRole('alert')).toHaveTextContent("The start year can't be after the end year")
})

test('the action bar says why Apply is disabled', async () => {
	await renderFilters()

	fireEvent.changeText(screen.getByLabelText('From year'), '1800')

	expect(screen.getByText('Check the years to apply')).toBeOnTheScreen()
})

test('an incomplete year becomes an error only when its field loses focus', async () => {
	await renderFilters()
	const field = screen.getByLabelText('From year')
	fireEvent(field, 'focus')

	fireEvent.changeText(field, '19')
	expect(screen.queryByRole('alert')).toBeNull()

	fireEvent(field, 'blur')
	expect(screen.getByRole('alert')).toHaveTextContent(/Enter a year from 1900/)
})
