const fontUrlsByPath = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
	eager: true,
	query: '?url',
	import: 'default'
})

/** Registers each bundled font under its file name, as Android and iOS do. */
export async function loadFonts(): Promise<void> {
	const fonts = Object.entries(fontUrlsByPath).map(
		([path, url]) => new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`)
	)
	fonts.forEach(font => document.fonts.add(font))
	await Promise.all(fonts.map(font => font.load()))
}
