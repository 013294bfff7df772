import { WEB_LINK_PATTERN } from '@/api/title'

const YOUTUBE_VIDEO_URL =
	/^https?:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:embed\/|watch\?(?:[^#]*&)?v=))([\w-]{11})(?:[?&#]|$)/i

/** Returns the host of an http or https URL without "www.", and null for any other text. */
export function getWebHost(url: string): string | null {
	if (!WEB_LINK_PATTERN.test(url)) return null
	return url.toLowerCase().replace(/^https?:\/\/(?:www\.)?([^:/?#]*).*$/, '$1')
}

/** The player interpolates the id into a script, so only the 11 characters of a real id match. */
export function getYouTubeVideoId(url: string): string | null {
	return YOUTUBE_VIDEO_URL.exec(url)?.[1] ?? null
}
