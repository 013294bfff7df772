import { useEffect, useState } from 'react'
import type { Title } from '@/api/title'
import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectSnapshot } from '@/store/savedTitles/savedTitles.selectors'
import { refreshSnapshot } from '@/store/savedTitles/savedTitles.thunks'

/** Returns `routeTitle`, or its refreshed snapshot when the screen was opened from My Lists. */
export function useDisplayedTitle(routeTitle: Title, isFromLists: boolean): Title {
	const dispatch = useAppDispatch()
	const isOnline = useAppSelector(selectIsOnline)
	const snapshot = useAppSelector(state =>
		isFromLists ? selectSnapshot(state, routeTitle.id) : undefined
	)

	useEffect(() => {
		if (isFromLists && isOnline) dispatch(refreshSnapshot(routeTitle.id))
	}, [dispatch, isFromLists, isOnline, routeTitle.id])

	// Unsaving the title deletes its snapshot, which must not bring the older record back on screen.
	const [title, setTitle] = useState(routeTitle)
	if (snapshot && snapshot !== title) setTitle(snapshot)
	return title.id === routeTitle.id ? title : routeTitle
}
