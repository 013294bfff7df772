import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'
import { RECORD_FIELDS } from '@/store/savedTitles/titleRecord'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

import { LIST_TABS } from './listTabs'
import { RandomPicker } from './RandomPicker'

export function ListsHeader({ state, navigation }: MaterialTopTabBarProps) {
	const activeField = RECORD_FIELDS[state.index]
	return (
		<View style={styles.header}>
			<View style={styles.titleRow}>
				<AppText variant='display' role='heading'>
					My Lists
				</AppText>
				{activeField === 'watchLater' && <RandomPicker />}
			</View>
			<View role='tablist' style={styles.tabs}>
				{RECORD_FIELDS.map(field => (
					<Touchable
						key={field}
						role='tab'
						aria-selected={field === activeField}
						onPress={() => navigation.navigate(field)}
						style={styles.tab}>
						<AppText
							color={field === activeField ? 'text' : 'textSecondary'}
							maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
							style={styles.label}>
							{LIST_TABS[field].label}
						</AppText>
						<View style={styles.underline(field === activeField)} />
					</Touchable>
				))}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	header: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.sm },
	titleRow: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		alignContent: 'center',
		justifyContent: 'space-between',
		columnGap: theme.spacing.sm,
		minHeight: theme.sizes.control
	},
	// With large text the tabs wrap, because a scrolling row could hide a whole tab.
	tabs: { flexDirection: 'row', flexWrap: 'wrap' },
	tab: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		minHeight: theme.sizes.control,
		paddingHorizontal: theme.spacing.xs
	},
	label: { fontFamily: theme.fonts.medium, fontSize: 15 },
	underline: (isActive: boolean) => ({
		position: 'absolute',
		left: 0,
		right: 0,
		bottom: 0,
		height: isActive ? 2 : 1,
		backgroundColor: isActive ? theme.colors.accent : theme.colors.border
	})
}))
