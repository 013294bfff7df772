import { formatLength, formatTag } from './format'

test.each([
	[{ kind: 'movie', runtimeMin: 170, seasons: null }, '2h 50m'],
	[{ kind: 'movie', runtimeMin: 120, seasons: null }, '2h'],
	[{ kind: 'movie', runtimeMin: null, seasons: null }, null],
	[{ kind: 'tv', runtimeMin: 45, seasons: 1 }, '1 season'],
	[{ kind: 'tv', runtimeMin: 45, seasons: 5 }, '5 seasons'],
	[{ kind: 'tv', runtimeMin: 45, seasons: null }, '45m']
])('the length of %j is %s', (title, expected) => {
	expect(formatLength(title)).toBe(expected)
})

test.each([
	['time loop', 'Time loop'],
	['robots and ai', 'Robots and AI'],
	['world war ii', 'World War II'],
	['fairy tale', 'Fairy tale']
])('the label of %s is %s', (tag, expected) => {
	expect(formatTag(tag)).toBe(expected)
})
