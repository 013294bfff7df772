import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import type { ColorName } from '@/theme/themes'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

export type OptionState = 'neutral' | 'included' | 'excluded'

const STATE_STYLES: Record<OptionState, { fill: ColorName; content: ColorName; icon?: IconName }> =
	{
		neutral: { fill: 'surface', content: 'text' },
		included: { fill: 'accentSurface', content: 'onAccentSurface', icon: 'check' },
		excluded: { fill: 'dangerSurface', content: 'onDangerSurface', icon: 'block' }
	}

interface Props extends Omit<TouchableProps, 'style' | 'children'> {
	label: string
	state: OptionState
}

export function OptionCell({ label, state, ...touchableProps }: Props) {
	const { fill, content, icon } = STATE_STYLES[state]
	return (
		<Touchable {...touchableProps} style={styles.cell(fill)}>
			<AppText variant='label' color={content} style={styles.label}>
				{label}
			</AppText>
			<View style={styles.iconSlot}>{icon && <Icon name={icon} size={18} color={content} />}</View>
		</Touchable>
	)
}

const styles = StyleSheet.create(theme => ({
	cell: (fill: ColorName) => ({
		flexGrow: 1,
		flexDirection: 'row',
		alignItems: 'center',
		minHeight: theme.sizes.touchTarget,
		paddingLeft: theme.spacing.md,
		paddingRight: theme.spacing.sm,
		paddingVertical: theme.spacing.xs,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors[fill]
	}),
	label: { flex: 1 },
	// Reserved in every state, so that the label does not wrap differently when the icon appears.
	iconSlot: { width: 18 }
}))
