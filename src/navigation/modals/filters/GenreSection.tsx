import { View } from 'react-native'

import { GENRES, type Genre } from '@/api/taxonomy'
import { Button } from '@/components/atoms/Button'
import { Grid } from '@/components/atoms/Grid'
import { OptionCell, type OptionState } from '@/components/atoms/OptionCell'
import { SectionHeader } from '@/components/molecules/SectionHeader'
import { useColumnCount } from '@/hooks/useColumnCount'
import type { Filters } from '@/store/filters/filters.slice'

import { useCollapsibleOptions } from './useCollapsibleOptions'

const FEATURED_GENRES: Genre[] = [
	'Action',
	'Comedy',
	'Crime',
	'Drama',
	'Horror',
	'Romance',
	'Science Fiction',
	'Thriller'
]

const NEXT_ACTION_HINTS: Record<OptionState, string> = {
	neutral: 'Includes this genre',
	included: 'Excludes this genre',
	excluded: 'Stops filtering by this genre'
}

type GenreFilters = Pick<Filters, 'genreInclude' | 'genreExclude'>

interface Props {
	filters: GenreFilters
	onChange: (changes: GenreFilters) => void
}

export function GenreSection({ filters: { genreInclude, genreExclude }, onChange }: Props) {
	const columnCount = useColumnCount(136, 4)
	const { visibleOptions, isExpanded, toggleExpanded } = useCollapsibleOptions(
		GENRES,
		FEATURED_GENRES,
		[...genreInclude, ...genreExclude]
	)

	function getGenreState(genre: Genre): OptionState {
		if (genreInclude.includes(genre)) return 'included'
		return genreExclude.includes(genre) ? 'excluded' : 'neutral'
	}

	function cycleGenre(genre: Genre) {
		const state = getGenreState(genre)
		const omitGenre = (genres: Genre[]) => genres.filter(other => other !== genre)
		onChange({
			genreInclude: state === 'neutral' ? [...genreInclude, genre] : omitGenre(genreInclude),
			genreExclude: state === 'included' ? [...genreExclude, genre] : omitGenre(genreExclude)
		})
	}

	function renderGenre(genre: Genre) {
		const state = getGenreState(genre)
		return (
			<OptionCell
				label={genre}
				state={state}
				aria-label={state === 'neutral' ? genre : `${genre}, ${state}`}
				accessibilityHint={NEXT_ACTION_HINTS[state]}
				onPress={() => cycleGenre(genre)}
			/>
		)
	}

	return (
		<View>
			<SectionHeader title='Genres' hint='Tap to include, again to exclude' />
			<Grid items={visibleOptions} columnCount={columnCount} renderItem={renderGenre} />
			<Button
				label={isExpanded ? 'Fewer genres' : `All ${GENRES.length} genres`}
				icon={isExpanded ? 'expandLess' : 'expandMore'}
				variant='text'
				size='small'
				onPress={toggleExpanded}
			/>
		</View>
	)
}
