import { useUnistyles } from 'react-native-unistyles'

import { icons, type IconName } from '@/assets/icons/icons'
import type { ColorName } from '@/theme/themes'

interface Props {
	name: IconName
	size?: number
	color?: ColorName
}

/** Decorative: the control that contains the icon carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
	const { theme } = useUnistyles()
	const Glyph = icons[name]
	return (
		<Glyph width={size} height={size} fill={theme.colors[color]} style={glyphStyle} aria-hidden />
	)
}

const glyphStyle = { flexShrink: 0 }
