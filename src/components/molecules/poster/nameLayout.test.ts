import fc from 'fast-check'
import { estimateTextWidth, layOutName, NAME_BOX } from './nameLayout'
import { TYPEFACES } from './typefaces'

test('sets a short name on one line at the maximum size', () => {
	expect(layOutName('Heat', TYPEFACES.condensed)).toEqual({
		lines: ['HEAT'],
		fontSize: TYPEFACES.condensed.maxFontSize
	})
})

test('breaks a longer name between words', () => {
	expect(layOutName('Dog Day Afternoon', TYPEFACES.serif).lines).toEqual(['Dog Day', 'Afternoon'])
})

test('breaks Japanese text, which has no spaces, between characters', () => {
	const name = '千と千尋の神隠しと魔法の物語'

	const { lines } = layOutName(name, TYPEFACES.universal)

	expect(lines.length).toBeGreaterThan(1)
	expect(lines.join('')).toBe(name)
})

test('ends a name that cannot fit with an ellipsis', () => {
	const { lines } = layOutName('Night of the Day of the Dawn '.repeat(10), TYPEFACES.serif)

	expect(lines.at(-1)).toMatch(/…$/)
})

test('keeps any name inside the name box', () => {
	const nameArbitrary = fc.oneof(
		fc.lorem({ maxCount: 30 }),
		fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' })
	)
	fc.assert(
		fc.property(nameArbitrary, fc.constantFrom(...Object.values(TYPEFACES)), (name, typeface) => {
			const { lines, fontSize } = layOutName(name, typeface)

			const width = Math.max(0, ...lines.map(line => estimateTextWidth(line, typeface))) * fontSize
			expect(Math.floor(width)).toBeLessThanOrEqual(NAME_BOX.width)
			expect(lines.length * typeface.lineHeight * fontSize).toBeLessThanOrEqual(NAME_BOX.height)
		}),
		{ seed: 1, numRuns: 300 }
	)
})
