import { Pressable, StyleSheet, Text, View } from 'react-native'
import type { TrailerPlayerProps } from '@/platform/trailer/trailerPlayer'

/** Stands in for the YouTube player. It contacts nothing and has a button for each callback. */
export function FakeTrailerPlayer({
	videoId,
	width,
	height,
	onFailure,
	onLinkPress
}: TrailerPlayerProps) {
	const actions = {
		'Tap a link': () => onLinkPress(`https://www.youtube.com/watch?v=${videoId}`),
		'Refuse embedding': () => onFailure('embedRefused'),
		'Fail to load': () => onFailure('loadFailed')
	}
	return (
		<View testID='trailer-player' style={[styles.player, { width, height }]}>
			<Text style={styles.text}>YouTube video {videoId}</Text>
			<View style={styles.actions}>
				{Object.entries(actions).map(([label, onPress]) => (
					<Pressable key={label} role='button' onPress={onPress} style={styles.action}>
						<Text style={styles.text}>{label}</Text>
					</Pressable>
				))}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	player: { alignItems: 'center', justifyContent: 'center', gap: 12, backgroundColor: '#000000' },
	actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
	action: { padding: 8, borderRadius: 6, backgroundColor: '#2D2D2D' },
	text: { color: '#FFFFFF', fontFamily: 'Inter-Regular', fontSize: 12 }
})
