import { buildTitle } from '@/test/buildTitle'

import { filterSavedTitles, sortSavedTitles } from './listQuery'

function buildSavedTitle(name, { day = 1, stars = 3, text = '' } = {}) {
	const savedAt = `2026-01-0${day}T10:00:00.000Z`
	return {
		title: buildTitle({ name }),
		record: { rating: { savedAt, stars }, note: { savedAt, text } }
	}
}

const listNames = savedTitles => savedTitles.map(({ title }) => title.name)

test('the title sort ignores a leading article, case and accents', () => {
	const savedTitles = ['Them', 'The Godfather', 'Élite', 'A Quiet Place', 'heat', 'Arrival'].map(
		name => buildSavedTitle(name)
	)

	expect(listNames(sortSavedTitles(savedTitles, 'rating', 'title'))).toEqual([
		'Arrival',
		'Élite',
		'The Godfather',
		'heat',
		'A Quiet Place',
		'Them'
	])
})

test('the date sort puts the newest first', () => {
	const savedTitles = [buildSavedTitle('Alien', { day: 1 }), buildSavedTitle('Heat', { day: 2 })]

	expect(listNames(sortSavedTitles(savedTitles, 'rating', 'date'))).toEqual(['Heat', 'Alien'])
})

test('the rating sort puts the most stars first and breaks ties by name', () => {
	const savedTitles = [
		buildSavedTitle('Heat', { stars: 2 }),
		buildSavedTitle('Alien', { stars: 2 }),
		buildSavedTitle('Up', { stars: 5 })
	]

	expect(listNames(sortSavedTitles(savedTitles, 'rating', 'stars'))).toEqual([
		'Up',
		'Alien',
		'Heat'
	])
})

test.each([
	['AMELIE', ['Amélie']],
	['eleven ocean’s', ["Ocean's Eleven"]],
	['  ', ['Amélie', "Ocean's Eleven"]],
	['.*', []]
])('the text %j matches %j', (text, expectedNames) => {
	const savedTitles = [buildSavedTitle('Amélie'), buildSavedTitle("Ocean's Eleven")]

	expect(listNames(filterSavedTitles(savedTitles, 'rating', text))).toEqual(expectedNames)
})

test('the text of a note is searched only among the notes', () => {
	const savedTitles = [buildSavedTitle('Heat', { text: 'The diner scene' })]

	expect(filterSavedTitles(savedTitles, 'note', 'diner')).toHaveLength(1)
	expect(filterSavedTitles(savedTitles, 'rating', 'diner')).toHaveLength(0)
})
