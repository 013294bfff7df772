import { Chip } from './Chip'

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
	return (
		<Chip
			isSelected
			icon='close'
			label={label}
			accessibilityLabel={`Remove ${label}`}
			onPress={onRemove}
		/>
	)
}
