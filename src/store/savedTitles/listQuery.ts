import type { SavedTitle } from './savedTitles.slice'
import type { RecordField } from './titleRecord'

export type ListSort = 'date' | 'title' | 'stars'

const collator = new Intl.Collator(undefined, { numeric: true })

/** Ignores letter case, accents and the difference between typed and typographic apostrophes. */
function normalizeText(text: string): string {
	return text
		.normalize('NFD')
		.replace(/[\u0300-\u036f'\u2019]/g, '')
		.toLowerCase()
}

/** Keeps the titles that contain every word of `text` in their name or, for notes, their note. */
export function filterSavedTitles(
	savedTitles: SavedTitle[],
	field: RecordField,
	text: string
): SavedTitle[] {
	const words = normalizeText(text).split(/\s+/).filter(Boolean)
	if (words.length === 0) return savedTitles
	return savedTitles.filter(({ title, record }) => {
		const noteText = field === 'note' ? (record.note?.text ?? '') : ''
		const searchedText = normalizeText(`${title.name} ${noteText}`)
		return words.every(word => searchedText.includes(word))
	})
}

/** Dates and stars descend. Names ascend, without a leading article, and break ties. */
export function sortSavedTitles(
	savedTitles: SavedTitle[],
	field: RecordField,
	sort: ListSort
): SavedTitle[] {
	const getRank = ({ record }: SavedTitle): number => {
		if (sort === 'date') return Date.parse(record[field]?.savedAt ?? '')
		return sort === 'stars' ? (record.rating?.stars ?? 0) : 0
	}
	return savedTitles
		.map(savedTitle => ({
			savedTitle,
			rank: getRank(savedTitle),
			name: savedTitle.title.name.replace(/^(the|an?)\s+/i, '')
		}))
		.sort((first, second) => second.rank - first.rank || collator.compare(first.name, second.name))
		.map(({ savedTitle }) => savedTitle)
}
