import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import type { IconName } from '@/assets/icons/icons'
import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens'

import type { TabParamList } from './routes'

const TABS: Record<keyof TabParamList, { label: string; icon: IconName }> = {
	SearchTab: { label: 'Search', icon: 'search' },
	MyLists: { label: 'My Lists', icon: 'bookmarks' },
	Settings: { label: 'Settings', icon: 'settings' }
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	return (
		<View style={styles.bar(insets.bottom)}>
			<View role='tablist' style={styles.tabs}>
				{state.routes.map((route, index) => {
					const { label, icon } = TABS[route.name as keyof TabParamList]
					const isSelected = index === state.index
					const selectTab = () => {
						// The selected tab's stack and lists handle this event by returning to their top.
						const event = navigation.emit({
							type: 'tabPress',
							target: route.key,
							canPreventDefault: true
						})
						if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name)
					}
					return (
						<Touchable
							key={route.key}
							role='tab'
							aria-label={label}
							aria-selected={isSelected}
							onPress={selectTab}
							style={styles.tab}>
							<View style={styles.iconSquare(isSelected)}>
								<Icon name={icon} size={22} color={isSelected ? 'onPrimary' : 'textSecondary'} />
							</View>
							<AppText
								variant='micro'
								color={isSelected ? 'text' : 'textSecondary'}
								maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
								{label}
							</AppText>
						</Touchable>
					)
				})}
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	bar: (bottomInset: number) => ({
		alignItems: 'center',
		paddingBottom: bottomInset,
		borderTopWidth: 1,
		borderTopColor: theme.colors.barBorder,
		backgroundColor: theme.colors.bar
	}),
	tabs: { flexDirection: 'row', width: '100%', maxWidth: theme.sizes.contentMaxWidth },
	tab: {
		flex: 1,
		height: theme.sizes.tabBar,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 2
	},
	iconSquare: (isSelected: boolean) => ({
		width: 32,
		height: 32,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: theme.radius.sm,
		backgroundColor: isSelected ? theme.colors.primary : 'transparent'
	})
}))
