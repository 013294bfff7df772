import { parseYearRange } from './yearRange'

beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 5, 1) }))

test.each([
	['', '', null, null],
	['1900', '2031', 1900, 2031],
	['1995', '1995', 1995, 1995],
	['', '1980', null, 1980]
])('accepts %j to %j', (from, to, yearFrom, yearTo) => {
	expect(parseYearRange({ from, to })).toEqual({ yearFrom, yearTo, error: null })
})

test.each([
	['1899', '', ['from']],
	['', '2032', ['to']],
	['0', '99', ['from', 'to']]
])('rejects %j to %j as outside the range', (from, to, fields) => {
	expect(parseYearRange({ from, to }).error).toEqual({
		message: 'Enter a year from 1900 to 2031',
		fields
	})
})
