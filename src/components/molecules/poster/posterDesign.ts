import type { Title } from '@/api/title'
import glyphPaths from '@/assets/posterGlyphs/glyphPaths.json'
import { COMPOSITIONS, type Composition, type CompositionName } from './compositions'
import { PALETTES, type Palette, type PaletteFamily } from './palettes'
import { TYPEFACES, type Typeface, type TypefaceName } from './typefaces'

interface PosterDesign {
	composition: Composition
	isMirrored: boolean
	palette: Palette
	typeface: Typeface
	/** Path data in the Material Symbols view box, `0 -960 960 960`. */
	glyphPath: string
}

interface GenreStyle {
	genres: string[]
	paletteFamily: PaletteFamily
	typefaces: TypefaceName[]
	compositions: CompositionName[]
}

/** The first style that shares a genre with the title applies, so distinctive genres come first. */
const GENRE_STYLES: GenreStyle[] = [
	{
		genres: ['Horror'],
		paletteFamily: 'eerie',
		typefaces: ['inscriptional', 'condensed', 'serif'],
		compositions: ['doorway', 'eclipse', 'cutout', 'rings', 'spotlight', 'peaks', 'blinds']
	},
	{
		genres: ['Family', 'Kids', 'Animation'],
		paletteFamily: 'bright',
		typefaces: ['rounded', 'serif'],
		compositions: ['hills', 'sunburst', 'rosette', 'peaks', 'rings', 'eclipse', 'sunset']
	},
	{
		genres: ['Science Fiction'],
		paletteFamily: 'neon',
		typefaces: ['geometric'],
		compositions: ['grid', 'eclipse', 'rings', 'spotlight', 'facets', 'sunset', 'stripes']
	},
	{
		genres: ['Western', 'War', 'Fantasy', 'History'],
		paletteFamily: 'earth',
		typefaces: ['inscriptional', 'serif'],
		compositions: ['peaks', 'sunset', 'sunburst', 'doorway', 'facets', 'hills', 'eclipse']
	},
	{
		genres: ['Crime', 'Thriller', 'Mystery', 'Action'],
		paletteFamily: 'noir',
		typefaces: ['condensed', 'condensed', 'geometric', 'serif'],
		compositions: [
			'stripes',
			'skyline',
			'spotlight',
			'blinds',
			'cutout',
			'rings',
			'sunset',
			'facets'
		]
	},
	{
		genres: ['Romance'],
		paletteFamily: 'rose',
		typefaces: ['serif'],
		compositions: ['sunset', 'hills', 'skyline', 'doorway', 'rings', 'eclipse', 'facets']
	},
	{
		genres: ['Comedy', 'Music', 'Sport', 'Reality', 'Talk'],
		paletteFamily: 'bright',
		typefaces: ['rounded', 'serif', 'condensed'],
		compositions: ['rosette', 'sunburst', 'cutout', 'spotlight', 'stripes', 'skyline', 'hills']
	}
]

const DEFAULT_STYLE: Omit<GenreStyle, 'genres'> = {
	paletteFamily: 'dusk',
	typefaces: ['serif', 'serif', 'geometric', 'condensed'],
	compositions: ['sunset', 'hills', 'doorway', 'spotlight', 'skyline', 'peaks', 'rings', 'cutout']
}

const PALETTE_FAMILY_BY_MOOD = new Map<string | undefined, PaletteFamily>([
	['cozy', 'warm'],
	['tense', 'noir'],
	['mind-bending', 'neon'],
	['feel-good', 'bright'],
	['romantic', 'rose'],
	['funny', 'bright'],
	['scary', 'eerie'],
	['tearjerker', 'dusk'],
	['epic', 'earth'],
	['dark', 'noir'],
	['inspiring', 'warm'],
	['nostalgic', 'warm']
])

const GLYPH_PATH_BY_NAME = new Map<string | null, string>(Object.entries(glyphPaths))

/** Latin-1, Latin Extended-A and general punctuation: the range that every display face covers. */
const DISPLAY_FACE_TEXT = /^[ -\u017F\u2010-\u2026]*$/

/** FNV-1a, with a final shift that mixes the high bits into the low ones. */
function hashText(text: string): number {
	let hash = 0x811c9dc5
	for (let index = 0; index < text.length; index++) {
		hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
	}
	return (hash ^ (hash >>> 16)) >>> 0
}

function pickOption<Option>(options: Option[], seed: string): Option {
	return options[hashText(seed) % options.length] as Option
}

/** A pure function of the title, so its art is the same on every screen and device. */
export function designPoster(title: Title): PosterDesign {
	const style =
		GENRE_STYLES.find(({ genres }) => genres.some(genre => title.genres.includes(genre))) ??
		DEFAULT_STYLE
	const paletteFamily = PALETTE_FAMILY_BY_MOOD.get(title.moods[0]) ?? style.paletteFamily
	const typefaceName = DISPLAY_FACE_TEXT.test(title.name)
		? pickOption(style.typefaces, `${title.id} typeface`)
		: 'universal'
	return {
		composition: COMPOSITIONS[pickOption(style.compositions, `${title.id} composition`)],
		isMirrored: pickOption([false, true], `${title.id} mirror`),
		palette: pickOption(PALETTES[paletteFamily], `${title.id} palette`),
		typeface: TYPEFACES[typefaceName],
		glyphPath:
			GLYPH_PATH_BY_NAME.get(title.posterIconName) ??
			(title.kind === 'tv' ? glyphPaths.tv : glyphPaths.movie)
	}
}
