/** `embedRefused`: the video may still play on YouTube's own site. */
export type TrailerFailure = 'embedRefused' | 'loadFailed'

export interface TrailerPlayerProps {
	/** A YouTube video id. Mounting the player contacts YouTube and starts playback. */
	videoId: string
	width: number
	height: number
	onFailure(failure: TrailerFailure): void
	/** Called instead of navigating when the user taps a link inside the player. */
	onLinkPress(url: string): void
}
