import { buildTitle } from '@/test/buildTitle'

import { DEFAULT_FILTERS, matchesFilters } from './filters'

test.each([
	[{}, { year: null, runtimeMin: null, certification: null }, true],
	[{ type: 'tv' }, { kind: 'movie' }, false],
	[{ genreInclude: ['Crime', 'Drama'] }, { genres: ['Drama', 'Crime', 'War'] }, true],
	[{ genreInclude: ['Crime', 'Drama'] }, { genres: ['Crime'] }, false],
	[{ genreExclude: ['Horror', 'War'] }, { genres: ['Drama', 'War'] }, false],
	[{ vibes: ['heist', 'revenge'] }, { vibes: ['heist'] }, false],
	[{ yearFrom: 1995, yearTo: 1995 }, { year: 1995 }, true],
	[{ yearFrom: 1996 }, { year: 1995 }, false],
	[{ yearTo: 1994 }, { year: 1995 }, false],
	[{ yearTo: 2000 }, { year: null }, false],
	[{ certifications: ['PG', 'R'] }, { certification: 'R' }, true],
	[{ certifications: ['PG'] }, { certification: 'PG-13' }, false],
	[{ certifications: ['Unrated'] }, { certification: null }, true],
	[{ maxRuntimeMin: 90 }, { runtimeMin: 90 }, true],
	[{ maxRuntimeMin: 90 }, { runtimeMin: 91 }, false],
	[{ maxRuntimeMin: 90 }, { runtimeMin: null }, false],
	[{ hiddenGemsOnly: true }, { isHiddenGem: false }, false]
])('the filter %j on a title with %j gives %s', (filter, fields, expected) => {
	expect(matchesFilters(buildTitle(fields), { ...DEFAULT_FILTERS, ...filter })).toBe(expected)
})
