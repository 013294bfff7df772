import type { Typeface } from './typefaces'

interface NameLayout {
	lines: string[]
	/** In canvas units. */
	fontSize: number
}

/** The area of the canvas that holds the name. */
export const NAME_BOX = { width: 172, height: 66 }
const MIN_FONT_SIZE = 13

const MAX_LINE_COUNT = 4
/** A further line must enlarge the text by this factor to be worth the break. */
const LINE_BREAK_GAIN = 1.15

const ZERO_WIDTH = /\p{Mn}/u
const NARROW = /[ iIjl.,:;!'’|]/
const SEMI_NARROW = /[frt1()-]/
const WIDE = /[mwMW&%@…—ЖШЩЮМжшщюм]/
/** CJK, Hangul and emoji: one em wide in every font. */
const FULL_WIDTH = /[\u2E80-\uD7FF\uFF00-\uFFEF\u{10000}-\u{10FFFF}]/u

function estimateCharacterWidth(character: string, typeface: Typeface): number {
	const { letterWidth, isUppercase } = typeface
	if (ZERO_WIDTH.test(character)) return 0
	if (FULL_WIDTH.test(character)) return 1.05
	if (NARROW.test(character)) return letterWidth * 0.52
	if (SEMI_NARROW.test(character)) return letterWidth * 0.75
	if (WIDE.test(character)) return letterWidth * (isUppercase ? 1.4 : 1.6)
	const isCapital = !isUppercase && character !== character.toLowerCase()
	return isCapital ? letterWidth * 1.2 : letterWidth
}

/** The width in ems. An estimate lets a list row lay out its poster without a native measurement. */
export function estimateTextWidth(text: string, typeface: Typeface): number {
	return Array.from(text).reduce(
		(width, character) =>
			width + estimateCharacterWidth(character, typeface) + typeface.letterSpacing,
		0
	)
}

interface Segment {
	text: string
	width: number
}

/** Splits after spaces and hyphens, and between the characters of CJK text and overlong words. */
function splitIntoSegments(text: string, typeface: Typeface): Segment[] {
	const maxWidth = NAME_BOX.width / MIN_FONT_SIZE
	return (text.match(/[^ -]*[ -]+|[^ -]+/g) ?? [])
		.flatMap(word => {
			const isBreakable =
				estimateTextWidth(word, typeface) > (FULL_WIDTH.test(word) ? maxWidth / 2 : maxWidth)
			return isBreakable ? (word.match(/.\p{M}* ?/gu) ?? []) : [word]
		})
		.map(segment => ({ text: segment, width: estimateTextWidth(segment, typeface) }))
}

function wrapSegments(segments: Segment[], maxWidth: number, typeface: Typeface): string[] {
	const spaceWidth = estimateTextWidth(' ', typeface)
	const lines: Segment[] = []
	for (const { text, width } of segments) {
		const line = lines.at(-1)
		const visibleWidth = text.endsWith(' ') ? width - spaceWidth : width
		if (line && line.width + visibleWidth <= maxWidth) {
			line.text += text
			line.width += width
		} else {
			lines.push({ text, width })
		}
	}
	return lines.map(line => line.text.trimEnd())
}

/** Returns the largest layout of at most `lineCount` lines that fits, or null. */
function fitLines(segments: Segment[], lineCount: number, typeface: Typeface): NameLayout | null {
	const heightLimit = NAME_BOX.height / (lineCount * typeface.lineHeight)
	const widestSegment = Math.max(...segments.map(segment => segment.width))
	const startSize = Math.min(typeface.maxFontSize, heightLimit, NAME_BOX.width / widestSegment)
	for (let fontSize = Math.floor(startSize); fontSize >= MIN_FONT_SIZE; fontSize--) {
		const lines = wrapSegments(segments, NAME_BOX.width / fontSize, typeface)
		if (lines.length <= lineCount) return { lines, fontSize }
	}
	return null
}

function truncateLines(segments: Segment[], typeface: Typeface): NameLayout {
	const lineCount = Math.floor(NAME_BOX.height / (MIN_FONT_SIZE * typeface.lineHeight))
	const lines = wrapSegments(segments, NAME_BOX.width / MIN_FONT_SIZE, typeface)
	if (lines.length <= lineCount) return { lines, fontSize: MIN_FONT_SIZE }
	const lastLine = Array.from(lines[lineCount - 1] ?? '').slice(0, -3)
	return {
		lines: [...lines.slice(0, lineCount - 1), `${lastLine.join('').trimEnd()}…`],
		fontSize: MIN_FONT_SIZE
	}
}

/** Breaks `name` into lines that fill `NAME_BOX`. A name too long for it ends in an ellipsis. */
export function layOutName(name: string, typeface: Typeface): NameLayout {
	const text = name.trim().replace(/\s+/g, ' ')
	const segments = splitIntoSegments(typeface.isUppercase ? text.toUpperCase() : text, typeface)
	let bestLayout: NameLayout | null = null
	for (let lineCount = 1; lineCount <= MAX_LINE_COUNT; lineCount++) {
		const layout = fitLines(segments, lineCount, typeface)
		if (layout && layout.fontSize >= (bestLayout?.fontSize ?? 0) * LINE_BREAK_GAIN) {
			bestLayout = layout
		}
	}
	return bestLayout ?? truncateLines(segments, typeface)
}
