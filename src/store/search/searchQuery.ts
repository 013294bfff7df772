import type { FilterSet, QuickPick, SearchMode } from '@/api/filters'
import { isGenre, isVibe, type Genre } from '@/api/taxonomy'
import type { Title } from '@/api/title'

import type { Filters } from '../filters/filters.slice'

export const MIN_QUERY_LENGTH = 2
export const MAX_QUERY_LENGTH = 200
const MAX_SYNOPSIS_LENGTH = 2000

/** What the user asked for. A Meaning query with empty `text` browses by the filters alone. */
export type SearchQuery =
	| { kind: 'text'; mode: SearchMode; text: string }
	| { kind: 'quickPicks'; picks: QuickPick[] }
	| { kind: 'similar'; title: Title }
	| { kind: 'vibe'; vibe: string }

/** Everything that identifies one list of results on the server. */
export interface SearchParameters {
	mode: SearchMode
	text: string
	filters: FilterSet
	seedTitleId?: string
	disabledInferredFilters?: string[]
}

/** Cuts at a code point and drops lone surrogates, which `encodeURIComponent` rejects. */
function truncateText(text: string, maxLength: number): string {
	const characters = Array.from(text).filter(character => !/^[\uD800-\uDFFF]$/.test(character))
	return characters.slice(0, maxLength).join('').trim()
}

export function normalizeQueryText(text: string): string {
	return truncateText(text.replace(/\s+/g, ' ').trim(), MAX_QUERY_LENGTH)
}

export function isQueryLongEnough(normalizedText: string): boolean {
	return Array.from(normalizedText).length >= MIN_QUERY_LENGTH
}

export function getQueryMode(query: SearchQuery): SearchMode {
	return query.kind === 'text' ? query.mode : 'meaning'
}

/** The text of the query field, which is empty unless the user typed the query. */
export function getTypedText(query: SearchQuery): string {
	return query.kind === 'text' ? query.text : ''
}

export function switchQueryMode(query: SearchQuery): SearchQuery {
	const mode = getQueryMode(query) === 'exact' ? 'meaning' : 'exact'
	return { kind: 'text', mode, text: getTypedText(query) }
}

function mergeValues<Value>(first: readonly Value[], second: readonly Value[]): Value[] {
	return [...new Set([...first, ...second])]
}

function listPickedGenres(query: SearchQuery): Genre[] {
	if (query.kind !== 'quickPicks') return []
	return query.picks.flatMap(({ kind, value }) => (kind === 'genre' && isGenre(value) ? value : []))
}

/** A picked genre overrides its exclusion; otherwise no title could match. */
export function omitOverriddenFilters(query: SearchQuery, filters: Filters): Filters {
	const pickedGenres = listPickedGenres(query)
	const genreExclude = filters.genreExclude.filter(genre => !pickedGenres.includes(genre))
	return { ...filters, genreExclude }
}

export function buildSearchParameters(query: SearchQuery, userFilters: Filters): SearchParameters {
	const { excludeRated: _excludeRated, ...filters } = omitOverriddenFilters(query, userFilters)
	switch (query.kind) {
		case 'text':
			return { mode: query.mode, text: query.text, filters }
		case 'similar': {
			const text = truncateText(query.title.synopsis, MAX_SYNOPSIS_LENGTH)
			return { mode: 'meaning', text, filters, seedTitleId: query.title.id }
		}
		case 'vibe': {
			const vibes = mergeValues(filters.vibes, [query.vibe].filter(isVibe))
			return { mode: 'meaning', text: query.vibe, filters: { ...filters, vibes } }
		}
		case 'quickPicks': {
			const labels = query.picks.filter(pick => pick.kind !== 'genre').map(pick => pick.value)
			const genres = listPickedGenres(query)
			return {
				mode: 'meaning',
				text: (labels.length > 0 ? labels : genres).join(', '),
				filters: { ...filters, genreInclude: mergeValues(filters.genreInclude, genres) }
			}
		}
	}
}
