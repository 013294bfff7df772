import { Children, type ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'

interface Props {
	title?: string
	footer?: string
	children: ReactNode
}

/** An inset group of rows with a separator between its children. */
export function SettingsGroup({ title, footer, children }: Props) {
	return (
		<View style={styles.group}>
			{title && (
				<AppText variant='label' color='textSecondary' role='heading' style={styles.text}>
					{title}
				</AppText>
			)}
			<View style={styles.card}>
				{Children.map(children, (child, index) => (
					<>
						{index > 0 && <View style={styles.separator} />}
						{child}
					</>
				))}
			</View>
			{footer && (
				<AppText variant='caption' color='textSecondary' style={styles.text}>
					{footer}
				</AppText>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	group: { gap: theme.spacing.sm },
	text: { paddingHorizontal: theme.spacing.xs },
	card: { borderRadius: theme.radius.md, backgroundColor: theme.colors.surface },
	separator: {
		height: StyleSheet.hairlineWidth,
		marginLeft: 56,
		backgroundColor: theme.colors.border
	}
}))
