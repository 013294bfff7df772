import { useState } from 'react'
import { Keyboard } from 'react-native'

import { selectIsOnline } from '@/store/connectivity/connectivity.slice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { isQueryLongEnough, normalizeQueryText } from '@/store/search/searchQuery'
import { recentQueryAdded } from '@/store/settings/settings.slice'

export interface QueryInput {
	text: string
	isTooShort: boolean
	changeText: (text: string) => void
	/** Does nothing while offline. Records a valid query in the history and calls `onSubmit`. */
	submitText: (text: string) => void
}

interface Options {
	initialText?: string
	shouldClearOnSubmit?: boolean
	onSubmit: (text: string) => void
}

export function useQueryInput({
	initialText = '',
	shouldClearOnSubmit = false,
	onSubmit
}: Options): QueryInput {
	const dispatch = useAppDispatch()
	const isOnline = useAppSelector(selectIsOnline)
	const [text, setText] = useState(initialText)
	const [isTooShort, setIsTooShort] = useState(false)

	return {
		text,
		isTooShort,
		changeText: nextText => {
			setText(nextText)
			setIsTooShort(false)
		},
		submitText: rawText => {
			if (!isOnline) return
			const queryText = normalizeQueryText(rawText)
			const isValid = isQueryLongEnough(queryText)
			setIsTooShort(!isValid)
			if (!isValid) return
			Keyboard.dismiss()
			dispatch(recentQueryAdded(queryText))
			setText(shouldClearOnSubmit ? '' : queryText)
			onSubmit(queryText)
		}
	}
}
