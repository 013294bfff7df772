import { useEffect, useSyncExternalStore } from 'react'

import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { getPosterCache } from '@/store/posters/posters.thunks'

/**
 * Returns the local file URI of a poster, or null while it is not cached.
 * With `cacheOnly` a missing poster is not requested, so the server learns nothing.
 */
export function usePosterUri(
	serverPath: string | null,
	{ cacheOnly = false }: { cacheOnly?: boolean } = {}
): string | null {
	const posterCache = useAppDispatch()(getPosterCache())
	const canDownload = useAppSelector(state => !cacheOnly && selectIsOnline(state))

	useEffect(() => {
		if (serverPath !== null && canDownload) void posterCache.load(serverPath)
	}, [canDownload, posterCache, serverPath])

	return useSyncExternalStore(posterCache.subscribe, () =>
		serverPath === null ? null : posterCache.getUri(serverPath)
	)
}
