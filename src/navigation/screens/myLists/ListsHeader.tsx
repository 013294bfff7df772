import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Touchable } from '@/components/atoms/Touchable'
import { RECORD_FIELDS } from '@/store/savedTitles/titleRecord'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

import { LIST_TABS } from './listTabs'
import { RandomPicker } from './RandomPicker'

/** In points at a font scale of 1. Below it, the tabs form two rows: scrolling could hide one. */
const MIN_WIDTH_FOR_ONE_ROW = 300

export function ListsHeader({ state, navigation }: MaterialTopTabBarProps) {
	const { width, fontScale } = useWindowDimensions()
	const isOneRow = width / Math.min(fontScale, COMPACT_MAX_FONT_SCALE) >= MIN_WIDTH_FOR_ONE_ROW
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
						style={styles.tab(isOneRow)}>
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
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: theme.spacing.sm,
		minHeight: theme.sizes.control
	},
	tabs: { flexDirection: 'row', flexWrap: 'wrap' },
	tab: (isOneRow: boolean) => ({
		flexGrow: 1,
		flexBasis: isOneRow ? 'auto' : '50%',
		alignItems: 'center',
		justifyContent: 'center',
		minHeight: theme.sizes.control,
		paddingHorizontal: theme.spacing.xs
	}),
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
