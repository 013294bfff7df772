import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props<Item extends string> {
	items: readonly Item[]
	columnCount: number
	renderItem: (item: Item) => ReactNode
}

export function Grid<Item extends string>({ items, columnCount, renderItem }: Props<Item>) {
	return (
		<View style={styles.grid}>
			{items.map(item => (
				<View key={item} style={styles.cell(columnCount)}>
					{renderItem(item)}
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.spacing.xs },
	// Rounded down, because three cells of exactly 100/3 percent can overflow the row and wrap.
	cell: (columnCount: number) => ({
		width: `${Math.floor(10000 / columnCount) / 100}%`,
		padding: theme.spacing.xs
	})
}))
