import { RemovableChip } from '@/components/atoms/RemovableChip'
import type { ActiveFilter } from '@/store/filters/filters.selectors'
import { filtersChanged } from '@/store/filters/filters.slice'
import { useAppDispatch } from '@/store/hooks'

export function ActiveFilterChips({ activeFilters }: { activeFilters: readonly ActiveFilter[] }) {
	const dispatch = useAppDispatch()
	return activeFilters.map(({ label, removal }) => (
		<RemovableChip key={label} label={label} onRemove={() => dispatch(filtersChanged(removal))} />
	))
}
