import { useState } from 'react'

import { ConfirmDialog } from '@/components/organisms/ConfirmDialog'
import { useToast } from '@/hooks/useToast'
import { applyImport, type ImportPreview, previewImport } from '@/store/backup/backup.thunks'
import { ImportError } from '@/store/backup/exportFile'
import { useAppDispatch } from '@/store/hooks'

import { describeImport } from './describeImport'
import { SettingsRow } from './SettingsRow'

/** A dialog with a `preview` asks for confirmation. One without it is a notice. */
interface Dialog {
	title: string
	message: string
	preview?: ImportPreview
}

function buildPreviewDialog(preview: ImportPreview): Dialog {
	const message = describeImport(preview)
	if (preview.addedCount + preview.replacedCount === 0) return { title: 'Nothing new', message }
	return { title: 'Import these lists?', message, preview }
}

function buildErrorDialog(error: unknown): Dialog {
	const cause = error instanceof ImportError ? error.message : "The file couldn't be opened."
	return { title: "Can't import this file", message: `${cause}\n\nYour lists haven't changed.` }
}

export function ImportRow({ disabled }: { disabled: boolean }) {
	const dispatch = useAppDispatch()
	const { showToast } = useToast()
	const [isBusy, setIsBusy] = useState(false)
	const [dialog, setDialog] = useState<Dialog | null>(null)

	async function pickFile() {
		setIsBusy(true)
		try {
			const preview = await dispatch(previewImport())
			if (preview) setDialog(buildPreviewDialog(preview))
		} catch (error) {
			setDialog(buildErrorDialog(error))
		}
		setIsBusy(false)
	}

	async function confirmDialog({ preview }: Dialog) {
		setDialog(null)
		if (!preview) return
		setIsBusy(true)
		// StorageBanner reports a failed write and offers the retry.
		if (await dispatch(applyImport(preview))) showToast({ message: 'Lists imported' })
		setIsBusy(false)
	}

	return (
		<>
			<SettingsRow
				icon='download'
				label='Import lists'
				disabled={disabled}
				isLoading={isBusy}
				onPress={() => void pickFile()}
			/>
			{dialog && (
				<ConfirmDialog
					isVisible
					title={dialog.title}
					message={dialog.message}
					confirmLabel={dialog.preview ? 'Import' : 'OK'}
					cancelLabel={dialog.preview ? 'Cancel' : null}
					onConfirm={() => void confirmDialog(dialog)}
					onCancel={() => setDialog(null)}
				/>
			)}
		</>
	)
}
