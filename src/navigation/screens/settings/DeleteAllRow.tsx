import { useState } from 'react'

import { ConfirmDialog } from '@/components/organisms/ConfirmDialog'
import { useToast } from '@/hooks/useToast'
import { useAppDispatch } from '@/store/hooks'
import { deleteAllData } from '@/store/storage/storage.thunks'

import { SettingsRow } from './SettingsRow'

const FAILURE_TOAST_DURATION_MS = 10_000

export function DeleteAllRow() {
	const dispatch = useAppDispatch()
	const { showToast } = useToast()
	const [isConfirming, setIsConfirming] = useState(false)

	async function deleteData() {
		setIsConfirming(false)
		if (await dispatch(deleteAllData())) {
			showToast({ message: 'All your data has been deleted' })
		} else {
			showToast({
				message: "Some of your data couldn't be deleted. Please try again.",
				durationMs: FAILURE_TOAST_DURATION_MS
			})
		}
	}

	return (
		<>
			<SettingsRow
				icon='deleteForever'
				label='Delete all my data'
				isDestructive
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmDialog
				isVisible={isConfirming}
				isDestructive
				title='Delete all my data?'
				message="This erases your lists, ratings, notes, search history and settings from this device. It can't be undone."
				requiredText='DELETE'
				confirmLabel='Delete everything'
				onConfirm={() => void deleteData()}
				onCancel={() => setIsConfirming(false)}
			/>
		</>
	)
}
