import { useState } from 'react'

import type { IconName } from '@/assets/icons/icons'
import { OptionMenu } from '@/components/organisms/OptionMenu'

import { SettingsRow } from './SettingsRow'

interface Props<Value> {
	icon: IconName
	label: string
	options: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: Value) => void
}

export function ChoiceRow<Value>({ icon, label, options, value, onChange }: Props<Value>) {
	const [isMenuVisible, setIsMenuVisible] = useState(false)
	return (
		<>
			<SettingsRow
				icon={icon}
				label={label}
				value={options.find(option => option.value === value)?.label}
				hasChevron
				onPress={() => setIsMenuVisible(true)}
			/>
			<OptionMenu
				isVisible={isMenuVisible}
				title={label}
				options={options}
				value={value}
				onSelect={onChange}
				onClose={() => setIsMenuVisible(false)}
			/>
		</>
	)
}
