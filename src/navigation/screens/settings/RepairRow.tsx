import { useState } from 'react'

import { ConfirmDialog } from '@/components/organisms/ConfirmDialog'
import { useToast } from '@/hooks/useToast'
import { useAppDispatch } from '@/store/hooks'
import { quarantineUnreadableValues } from '@/store/storage/quarantine.thunks'
import { isRecordKey, isSnapshotKey, SETTINGS_KEY } from '@/store/storage/storageKeys'
import { formatCount } from '@/utils/format'

import { SettingsRow } from './SettingsRow'

function describeRepair(unreadableKeys: string[]): string {
	const recordCount = unreadableKeys.filter(isRecordKey).length
	const snapshotCount = unreadableKeys.filter(isSnapshotKey).length
	return [
		unreadableKeys.includes(SETTINGS_KEY) && 'Your settings will be saved again, as they are now.',
		recordCount > 0 &&
			`Saving will work again for ${formatCount(recordCount, 'title')} missing from your lists.`,
		snapshotCount > 0 &&
			`Missing details of ${formatCount(snapshotCount, 'title')} will return when opened online.`,
		'A copy of the unreadable data stays on this device. Nothing else changes.'
	]
		.filter(Boolean)
		.join('\n\n')
}

export function RepairRow({ unreadableKeys }: { unreadableKeys: string[] }) {
	const dispatch = useAppDispatch()
	const { showToast } = useToast()
	const [isConfirming, setIsConfirming] = useState(false)

	async function repairData() {
		setIsConfirming(false)
		const isRepaired = await dispatch(quarantineUnreadableValues())
		showToast({
			message: isRepaired ? 'Saved data repaired' : "The repair didn't finish. Try again."
		})
	}

	return (
		<>
			<SettingsRow icon='warning' label='Repair saved data' onPress={() => setIsConfirming(true)} />
			<ConfirmDialog
				isVisible={isConfirming}
				title='Repair saved data?'
				message={describeRepair(unreadableKeys)}
				confirmLabel='Repair'
				onConfirm={() => void repairData()}
				onCancel={() => setIsConfirming(false)}
			/>
		</>
	)
}
