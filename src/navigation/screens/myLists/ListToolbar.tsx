import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { AppText } from '@/components/atoms/AppText'
import { Icon } from '@/components/atoms/Icon'
import { Touchable } from '@/components/atoms/Touchable'
import { SearchField } from '@/components/molecules/SearchField'
import { OptionMenu } from '@/components/organisms/OptionMenu'
import type { ListSort } from '@/store/savedTitles/listQuery'
import { STACKED_LAYOUT_FONT_SCALE } from '@/theme/tokens'
import { formatCount } from '@/utils/format'

import { SORT_LABELS } from './listTabs'

/** In points at a font scale of 1. Below it, the sort label leaves too little width for the search field. */
const MIN_WIDTH_FOR_SORT_LABEL = 360

interface Props {
	titleCount: number
	text: string
	onTextChange: (text: string) => void
	sorts: ListSort[]
	sort: ListSort
	onSortChange: (sort: ListSort) => void
}

export function ListToolbar({ titleCount, text, onTextChange, sorts, sort, onSortChange }: Props) {
	const { width, fontScale } = useWindowDimensions()
	const [isMenuVisible, setIsMenuVisible] = useState(false)

	return (
		<View style={styles.toolbar}>
			<View style={styles.search}>
				<SearchField
					label='Search this list'
					placeholder={
						fontScale >= STACKED_LAYOUT_FONT_SCALE
							? 'Search'
							: `Search ${formatCount(titleCount, 'title')}`
					}
					autoCorrect={false}
					value={text}
					onChangeText={onTextChange}
				/>
			</View>
			<Touchable
				aria-label={`Sort by: ${SORT_LABELS[sort]}`}
				onPress={() => setIsMenuVisible(true)}
				style={styles.sort}>
				<Icon name='sort' size={20} />
				{width / fontScale >= MIN_WIDTH_FOR_SORT_LABEL && (
					<AppText variant='label'>{SORT_LABELS[sort]}</AppText>
				)}
			</Touchable>
			<OptionMenu
				isVisible={isMenuVisible}
				title='Sort by'
				options={sorts.map(value => ({ value, label: SORT_LABELS[value] }))}
				value={sort}
				onSelect={onSortChange}
				onClose={() => setIsMenuVisible(false)}
			/>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	toolbar: {
		flexDirection: 'row',
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.lg,
		paddingTop: theme.spacing.md,
		paddingBottom: 7
	},
	search: { flex: 1 },
	sort: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: 6,
		minWidth: theme.sizes.control,
		paddingHorizontal: theme.spacing.md,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.surface
	}
}))
