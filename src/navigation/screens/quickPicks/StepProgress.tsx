import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { Touchable } from '@/components/atoms/Touchable'

import { QUICK_PICK_STEPS } from './quickPickSteps'

interface Props {
	stepIndex: number
	onSelect: (stepIndex: number) => void
}

export function StepProgress({ stepIndex, onSelect }: Props) {
	return (
		<View role='tablist' style={styles.steps}>
			{QUICK_PICK_STEPS.map((step, index) => (
				<Touchable
					key={step.kind}
					role='tab'
					aria-label={step.name}
					aria-selected={index === stepIndex}
					onPress={() => onSelect(index)}
					style={styles.step}>
					<View style={styles.bar(index <= stepIndex)} />
				</Touchable>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	steps: { flex: 1, flexDirection: 'row', gap: 6 },
	step: { flex: 1, height: theme.sizes.touchTarget, justifyContent: 'center' },
	bar: (isReached: boolean) => ({
		height: 4,
		borderRadius: theme.radius.full,
		backgroundColor: isReached ? theme.colors.accent : theme.colors.border
	})
}))
