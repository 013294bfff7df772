import fc from 'fast-check'

import { buildTitle } from '@/test/buildTitle'

import { createDefaultFilters } from '../filters/filters.slice'
import { buildSearchParameters, normalizeQueryText } from './searchQuery'

const filters = createDefaultFilters(50)

describe('normalizeQueryText', () => {
	test('collapses and trims whitespace', () => {
		expect(normalizeQueryText('  heist\n gone\twrong ')).toBe('heist gone wrong')
	})

	test('cuts at 200 characters without splitting an emoji', () => {
		expect(normalizeQueryText(`${'a'.repeat(199)}🎬🎬`)).toBe(`${'a'.repeat(199)}🎬`)
	})

	test('returns text that can be put in a URL, whatever its code units', () => {
		const codeUnits = fc.array(fc.integer({ min: 0xd700, max: 0xe100 }), { maxLength: 300 })

		fc.assert(
			fc.property(codeUnits, units => {
				const text = normalizeQueryText(String.fromCharCode(...units))
				expect(() => encodeURIComponent(text)).not.toThrow()
			}),
			{ seed: 1 }
		)
	})
})

describe('buildSearchParameters', () => {
	const horrorPicks = { kind: 'quickPicks', picks: [{ kind: 'genre', value: 'Horror' }] }

	test('uses the genre labels as the text when only genres are picked', () => {
		expect(buildSearchParameters(horrorPicks, filters).text).toBe('Horror')
	})

	test('lets a picked genre override its exclusion', () => {
		const parameters = buildSearchParameters(horrorPicks, {
			...filters,
			genreExclude: ['Horror', 'War']
		})

		expect(parameters.filters).toMatchObject({ genreInclude: ['Horror'], genreExclude: ['War'] })
	})

	test('sends no filter for a vibe that left the taxonomy', () => {
		const parameters = buildSearchParameters({ kind: 'vibe', vibe: 'retired vibe' }, filters)

		expect(parameters).toMatchObject({ text: 'retired vibe', filters: { vibes: [] } })
	})

	test('seeds a search for similar titles with the synopsis and the id', () => {
		const title = buildTitle()

		const parameters = buildSearchParameters({ kind: 'similar', title }, filters)

		expect(parameters).toMatchObject({
			mode: 'meaning',
			text: title.synopsis,
			seedTitleId: title.id
		})
	})

	test('omits the filter on rated titles', () => {
		const parameters = buildSearchParameters(horrorPicks, { ...filters, excludeRated: true })

		expect(parameters.filters).not.toHaveProperty('excludeRated')
	})
})
