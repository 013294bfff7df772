import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import type { Title } from '@/api/title'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { selectNote } from '@/store/savedTitles/savedTitles.selectors'
import { REFUSED_CHANGE_MESSAGE, saveNote } from '@/store/savedTitles/savedTitles.thunks'
import { countCharacters, MAX_NOTE_LENGTH } from '@/store/savedTitles/titleRecord'
import { formatCount } from '@/utils/format'

type Status = 'editing' | 'saving' | 'stored' | 'failed' | 'refused'

const ERROR_MESSAGES: Partial<Record<Status, string>> = {
	failed: "This change couldn't be saved to your device. Try again.",
	refused: REFUSED_CHANGE_MESSAGE
}

/** The editor's text and its lifecycle. The screen closes only after the write has succeeded. */
export function useNoteDraft(title: Title) {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const savedText = useAppSelector(state => selectNote(state, title.id)?.text ?? '')
	const [isExistingNote] = useState(savedText !== '')
	const [text, setText] = useState(savedText)
	const [status, setStatus] = useState<Status>('editing')
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

	const hasUnsavedText = text.trim() !== savedText.trim() && status !== 'stored'
	usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action))

	useEffect(() => {
		if (status === 'stored') navigation.goBack()
	}, [navigation, status])

	async function storeText(newText: string): Promise<void> {
		setStatus('saving')
		setStatus(await dispatch(saveNote(title, newText)))
	}

	const characterCount = countCharacters(text)
	const excessCount = characterCount - MAX_NOTE_LENGTH
	const isBusy = status === 'saving' || status === 'stored'
	return {
		text,
		setText,
		characterCount,
		isExistingNote,
		isBusy,
		isTooLong: excessCount > 0,
		canSave: excessCount <= 0 && text.trim() !== '',
		errorMessage:
			excessCount > 0
				? `Too long by ${formatCount(excessCount, 'character')}.`
				: ERROR_MESSAGES[status],
		saveText: () => void storeText(text),
		deleteNote: () => void storeText(''),
		isConfirmingDiscard: blockedAction !== null,
		cancelDiscard: () => setBlockedAction(null),
		discardText: () => {
			setBlockedAction(null)
			if (blockedAction) navigation.dispatch(blockedAction)
		}
	}
}
