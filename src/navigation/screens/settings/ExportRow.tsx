import { useState } from 'react'

import { useToast } from '@/hooks/useToast'
import { exportLists } from '@/store/backup/backup.thunks'
import { useAppDispatch } from '@/store/hooks'

import { SettingsRow } from './SettingsRow'

export function ExportRow({ disabled }: { disabled: boolean }) {
	const dispatch = useAppDispatch()
	const { showToast } = useToast()
	const [isExporting, setIsExporting] = useState(false)

	async function shareLists() {
		setIsExporting(true)
		try {
			const fileCount = await dispatch(exportLists())
			if (fileCount === 0) showToast({ message: 'Nothing to export yet. Save a title first.' })
			if (fileCount > 1)
				showToast({ message: `Your lists take ${fileCount} files. Keep them all.` })
		} catch {
			showToast({ message: "Your lists couldn't be exported. Free up some space and try again." })
		}
		setIsExporting(false)
	}

	return (
		<SettingsRow
			icon='upload'
			label='Export lists'
			disabled={disabled}
			isLoading={isExporting}
			onPress={() => void shareLists()}
		/>
	)
}
