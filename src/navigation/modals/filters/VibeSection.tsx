import { useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

import { VIBES, type Vibe } from '@/api/taxonomy'
import { AppText } from '@/components/atoms/AppText'
import { SearchField } from '@/components/molecules/SearchField'
import { SectionHeader } from '@/components/molecules/SectionHeader'

import { ChipGroup } from './ChipGroup'
import { useCollapsibleOptions } from './useCollapsibleOptions'

const FEATURED_VIBES: Vibe[] = ['heist', 'time loop', 'found family']

/** Makes "rom com", "Rom-Com" and "romcom" equal. */
function normalizeName(text: string): string {
	return text.toLowerCase().replace(/[\s-]/g, '')
}

interface Props {
	vibes: readonly Vibe[]
	onChange: (vibes: Vibe[]) => void
}

export function VibeSection({ vibes, onChange }: Props) {
	const [searchText, setSearchText] = useState('')
	const { visibleOptions, isExpanded, toggleExpanded } = useCollapsibleOptions(
		VIBES,
		FEATURED_VIBES,
		vibes
	)
	const searchTerm = normalizeName(searchText)
	const options = searchTerm
		? VIBES.filter(vibe => normalizeName(vibe).includes(searchTerm))
		: visibleOptions

	return (
		<View>
			<SectionHeader
				title='Vibes'
				action={{
					label: isExpanded ? 'See fewer' : `See all ${VIBES.length}`,
					onPress: () => {
						setSearchText('')
						toggleExpanded()
					}
				}}
			/>
			<View style={styles.field}>
				<SearchField
					label='Search vibes'
					placeholder='Search vibes'
					enterKeyHint='done'
					autoCorrect={false}
					value={searchText}
					onChangeText={setSearchText}
				/>
			</View>
			<ChipGroup options={options} selected={vibes} onChange={onChange} />
			{options.length === 0 && (
				<AppText variant='callout' color='textSecondary' style={styles.noMatch}>
					No vibe has that name. Try it as a Meaning search instead.
				</AppText>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	field: { paddingBottom: theme.spacing.xs },
	noMatch: { paddingVertical: theme.spacing.md }
}))
