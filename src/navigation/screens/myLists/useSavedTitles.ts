import { useIsFocused } from '@react-navigation/native'
import { useMemo } from 'react'

import { useAppSelector } from '@/store/hooks'
import { listSavedTitles } from '@/store/savedTitles/savedTitles.selectors'
import type { SavedTitle } from '@/store/savedTitles/savedTitles.slice'
import type { RecordField } from '@/store/savedTitles/titleRecord'

/**
 * Returns the titles that have `field`. A screen without focus keeps its previous result, so that
 * saving a title on another screen does not rebuild and sort the lists.
 */
export function useSavedTitles(field: RecordField): SavedTitle[] {
	const isFocused = useIsFocused()
	const savedTitlesState = useAppSelector(
		state => state.savedTitles,
		(previous, next) => previous === next || !isFocused
	)
	return useMemo(
		() => listSavedTitles(savedTitlesState).filter(({ record }) => record[field]),
		[field, savedTitlesState]
	)
}
