import { useState } from 'react'

import type { InferredFilter } from '@/api/searchApi'
import type { ResultsParams } from '@/navigation/routes'

/**
 * Returns the enabled inferred filters of `query`. While the same query reloads, `loadedFilters` is
 * undefined and the previous ones are returned, so that their chips do not flicker.
 */
export function useInferredFilters(
	{ query, disabledInferredFilters = [] }: ResultsParams,
	loadedFilters: InferredFilter[] | undefined
): InferredFilter[] {
	const [latest, setLatest] = useState({ query, filters: loadedFilters })
	if (latest.query !== query || (loadedFilters && loadedFilters !== latest.filters)) {
		setLatest({ query, filters: loadedFilters })
	}
	return (latest.filters ?? []).filter(({ key }) => !disabledInferredFilters.includes(key))
}
