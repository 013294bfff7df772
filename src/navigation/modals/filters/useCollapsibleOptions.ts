import { useState } from 'react'

/**
 * Lists `featured` options first. While collapsed, it adds only the options that are selected or
 * were selected when it collapsed, so that deselecting one does not change the layout.
 */
export function useCollapsibleOptions<Option>(
	options: readonly Option[],
	featured: readonly Option[],
	selected: readonly Option[]
) {
	const [isExpanded, setIsExpanded] = useState(false)
	const [pinned, setPinned] = useState(selected)
	const others = isExpanded ? options : [...pinned, ...selected]
	return {
		visibleOptions: [...new Set([...featured, ...others])],
		isExpanded,
		toggleExpanded: () => {
			setPinned(selected)
			setIsExpanded(!isExpanded)
		}
	}
}
