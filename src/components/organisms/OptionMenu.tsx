import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Button } from '@/components/atoms/Button'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'

import { DialogFrame } from './DialogFrame'

interface Props<Value> {
	isVisible: boolean
	title: string
	options: readonly { value: Value; label: string }[]
	value: Value
	onSelect: (value: Value) => void
	/** Also called after `onSelect`. */
	onClose: () => void
}

export function OptionMenu<Value>({
	isVisible,
	title,
	options,
	value,
	onSelect,
	onClose
}: Props<Value>) {
	return (
		<DialogFrame isVisible={isVisible} title={title} onDismiss={onClose}>
			<View role='radiogroup' aria-label={title}>
				{options.map(option => {
					const isSelected = option.value === value
					return (
						<Touchable
							key={option.label}
							role='radio'
							aria-checked={isSelected}
							onPress={() => {
								onSelect(option.value)
								onClose()
							}}
							style={styles.option(isSelected)}>
							<AppText color={isSelected ? 'onAccentSurface' : 'text'} style={styles.label}>
								{option.label}
							</AppText>
							{isSelected && <Icon name='check' size={20} color='onAccentSurface' />}
						</Touchable>
					)
				})}
			</View>
			<Button label='Cancel' variant='secondary' onPress={onClose} />
		</DialogFrame>
	)
}

const styles = StyleSheet.create(theme => ({
	option: (isSelected: boolean) => ({
		flexDirection: 'row',
		alignItems: 'center',
		minHeight: theme.sizes.control,
		paddingHorizontal: theme.spacing.md,
		borderRadius: theme.radius.md,
		backgroundColor: isSelected ? theme.colors.accentSurface : 'transparent'
	}),
	label: { flex: 1 }
}))
