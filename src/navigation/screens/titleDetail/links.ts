// React Native's `URL` accepts any string and misreads some hosts, so these patterns do the parsing.

/** Excludes credentials and backslashes, with which a link could display one host and open another. */
const WEB_URL = /^https?:\/\/(?:www\.)?([a-z\d.-]+)(?::\d+)?(?:[/?#]\S*)?$/i

const YOUTUBE_VIDEO_URL =
	/^https?:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:embed\/|watch\?(?:[^#]*&)?v=))([\w-]{11})(?:[?&#]|$)/i

/** Returns the host of an http or https URL without "www.", and null for any other text. */
export function getWebHost(url: string): string | null {
	return WEB_URL.exec(url)?.[1]?.toLowerCase() ?? null
}

/** The player interpolates the id into a script, so only the 11 characters of a real id match. */
export function getYouTubeVideoId(url: string): string | null {
	return YOUTUBE_VIDEO_URL.exec(url)?.[1] ?? null
}
