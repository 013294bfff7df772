import type { AppThunk } from '../store'
import type { PosterCache } from './posterCache'

export const getPosterCache =
	(): AppThunk<PosterCache> =>
	(_dispatch, _getState, { posterCache }) =>
		posterCache
