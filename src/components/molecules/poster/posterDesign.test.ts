import glyphPaths from '@/assets/posterGlyphs/glyphPaths.json'
import { buildTitle } from '@/test/buildTitle'
import { getContrastRatio } from '@/test/getContrastRatio'
import { PALETTES } from './palettes'
import { designPoster } from './posterDesign'
import { TYPEFACES } from './typefaces'

test('keeps the design when the rating or the synopsis changes', () => {
	const title = buildTitle()

	expect(designPoster({ ...title, rating: 1, synopsis: 'Revised.' })).toEqual(designPoster(title))
})

test('gives twenty titles of one genre and mood different designs', () => {
	const designs = Array.from({ length: 20 }, (_, index) =>
		designPoster(buildTitle({ id: `mv:${index}`, genres: ['Crime'], moods: ['tense'] }))
	)

	expect(new Set(designs.map(design => JSON.stringify(design))).size).toBeGreaterThanOrEqual(18)
})

test('takes the palette from the first mood', () => {
	const { palette } = designPoster(buildTitle({ genres: ['Crime'], moods: ['cozy', 'tense'] }))

	expect(PALETTES.warm).toContain(palette)
})

test('takes the palette from the genre when the mood is unknown', () => {
	const { palette } = designPoster(buildTitle({ genres: ['Horror'], moods: ['constructor'] }))

	expect(PALETTES.eerie).toContain(palette)
})

test('takes the typeface from the genre', () => {
	const { typeface } = designPoster(buildTitle({ genres: ['Drama', 'Science Fiction'] }))

	expect(typeface).toBe(TYPEFACES.geometric)
})

test.each(['Сталкер', '七人の侍', 'وجدة'])('sets %s in the universal typeface', name => {
	expect(designPoster(buildTitle({ name })).typeface).toBe(TYPEFACES.universal)
})

test('draws the glyph that posterIconName names', () => {
	expect(designPoster(buildTitle({ posterIconName: 'diamond' })).glyphPath).toBe(glyphPaths.diamond)
})

test.each([
	{ kind: 'movie', posterIconName: 'added_in_a_later_release' },
	{ kind: 'tv', posterIconName: null }
])('draws the $kind glyph for posterIconName $posterIconName', fields => {
	expect(designPoster(buildTitle(fields)).glyphPath).toBe(glyphPaths[fields.kind])
})

test('every palette gives the name and the glyph enough contrast', () => {
	for (const { light, accent, bottom } of Object.values(PALETTES).flat()) {
		expect(getContrastRatio(light, bottom)).toBeGreaterThanOrEqual(7)
		expect(getContrastRatio(accent, bottom)).toBeGreaterThanOrEqual(3)
	}
})
