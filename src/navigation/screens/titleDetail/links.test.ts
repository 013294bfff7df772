import { getWebHost, getYouTubeVideoId } from './links'

test.each([
	['https://www.example.com/title/1?a=b', 'example.com'],
	['HTTP://TV.Example.com:8080', 'tv.example.com']
])('the host of %s is %s', (url, host) => {
	expect(getWebHost(url)).toBe(host)
})

test.each([
	'javascript:alert(1)',
	'intent://example.com',
	'tel:123',
	'//example.com',
	'https://example.com@example.org',
	'https://example.com\\.example.org',
	''
])('"%s" is not a web URL', url => {
	expect(getWebHost(url)).toBeNull()
})

test.each([
	'https://www.youtube.com/watch?v=aB3_-defghi',
	'https://m.youtube.com/watch?feature=share&v=aB3_-defghi&t=5',
	'https://youtu.be/aB3_-defghi?t=5',
	'https://www.youtube-nocookie.com/embed/aB3_-defghi'
])('reads the video id of %s', url => {
	expect(getYouTubeVideoId(url)).toBe('aB3_-defghi')
})

test.each([
	'https://youtube.com.example.org/watch?v=aB3_-defghi',
	"https://youtu.be/aB3_-defghi');",
	'https://www.youtube.com/watch?v=short'
])('finds no video id in %s', url => {
	expect(getYouTubeVideoId(url)).toBeNull()
})
