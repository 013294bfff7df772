import type { InferredFilter } from '@/api/searchApi'
import { GENRES } from '@/api/taxonomy'
import type { Title } from '@/api/title'
import { formatTag } from '@/utils/format'

const MIN_NAME_SIMILARITY = 0.7
const MAX_MATCH_REASON_COUNT = 3
const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'of', 'on', 'the', 'to', 'with'])

function splitWords(text: string): string[] {
	const words = text.toLowerCase().match(/[\p{L}\p{N}-]+/gu) ?? []
	return words.filter(word => !STOP_WORDS.has(word))
}

function getEditDistance(source: string, target: string): number {
	let previousRow = Array.from({ length: target.length + 1 }, (_, index) => index)
	for (let row = 1; row <= source.length; row++) {
		const currentRow = [row]
		for (let column = 1; column <= target.length; column++) {
			const substitutionCost = source[row - 1] === target[column - 1] ? 0 : 1
			currentRow[column] = Math.min(
				previousRow[column]! + 1,
				currentRow[column - 1]! + 1,
				previousRow[column - 1]! + substitutionCost
			)
		}
		previousRow = currentRow
	}
	return previousRow[target.length]!
}

/** Scores the name of `title` from 0 to 1, by edit distance or as a superstring of `text`. */
export function scoreName(text: string, title: Title): number {
	const query = splitWords(text).join(' ')
	const name = splitWords(title.name).join(' ')
	if (query === '') return 0
	const similarity = 1 - getEditDistance(query, name) / Math.max(query.length, name.length)
	if (similarity >= MIN_NAME_SIMILARITY) return similarity
	return name.includes(query) ? MIN_NAME_SIMILARITY / 2 : 0
}

/** Scores `title` by the share of the words of `text` that its tags or synopsis contain. */
export function matchDescription(text: string, title: Title) {
	const words = splitWords(text)
	if (words.length === 0) return { score: 1, matchReasons: [] }
	const tags = [...title.vibes, ...title.moods, ...title.genres]
	const description = [...tags, title.synopsis].join(' ').toLowerCase()
	return {
		score: words.filter(word => description.includes(word)).length / words.length,
		matchReasons: tags
			.filter(tag => splitWords(tag).some(word => words.includes(word)))
			.slice(0, MAX_MATCH_REASON_COUNT)
			.map(formatTag)
	}
}

interface Inference extends InferredFilter {
	accepts: (title: Title) => boolean
}

/** Extracts "90s" and "not horror" phrases from `text`; `description` is the remainder. */
export function inferFilters(text: string): { description: string; inferences: Inference[] } {
	const inferences: Inference[] = []
	const description = text
		.replace(/\b(?:19)?([5-9])0s\b/, (_phrase, digit: string) => {
			const decade = 1900 + Number(digit) * 10
			inferences.push({
				key: `decade:${decade}`,
				label: `${decade}s`,
				accepts: ({ year }) => year !== null && year >= decade && year < decade + 10
			})
			return ''
		})
		.replace(/\bnot? (\w+)/i, (phrase, word: string) => {
			const genre = GENRES.find(candidate => candidate.toLowerCase() === word.toLowerCase())
			if (!genre) return phrase
			inferences.push({
				key: `exclude:${genre}`,
				label: `No ${genre}`,
				accepts: ({ genres }) => !genres.includes(genre)
			})
			return ''
		})
	return { description, inferences }
}
