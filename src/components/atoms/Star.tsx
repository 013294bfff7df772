import { Icon } from './Icon'

export function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
	return (
		<Icon
			name={isFilled ? 'starFill' : 'star'}
			color={isFilled ? 'star' : 'textSecondary'}
			size={size}
		/>
	)
}
