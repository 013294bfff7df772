import { useAppDispatch } from '@/store/hooks'
import { type ChangeResult, REFUSED_CHANGE_MESSAGE } from '@/store/savedTitles/savedTitles.thunks'
import type { AppThunk } from '@/store/store'

import { useToast } from './useToast'

/** Returns a function that dispatches a change to a title's record and reports a refusal. */
export function useRecordChange(): (change: AppThunk<ChangeResult>) => void {
	const dispatch = useAppDispatch()
	const { showToast } = useToast()
	return change => {
		if (dispatch(change) === 'refused') showToast({ message: REFUSED_CHANGE_MESSAGE })
	}
}
