import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { Title } from '@/api/title'
import { Poster } from '@/components/molecules/poster/Poster'

const FRAME_WIDTH = 5

/** The distance from the poster's top edge to the top of the panel's content. */
const OVERHANG = 100

/** The large poster, extending above the panel into the backdrop. */
export function FramedPoster({ title, width }: { title: Title; width: number }) {
	return (
		<View style={styles.frame}>
			<Poster title={title} width={width} size='large' />
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	frame: {
		alignSelf: 'flex-start',
		marginTop: -OVERHANG - FRAME_WIDTH,
		marginBottom: -FRAME_WIDTH,
		marginHorizontal: -FRAME_WIDTH,
		padding: FRAME_WIDTH,
		borderRadius: theme.radius.sm + FRAME_WIDTH,
		backgroundColor: theme.colors.background
	}
}))
