export interface Typeface {
	fontFamily: string
	isUppercase: boolean
	/** The size of a short name, in canvas units. */
	maxFontSize: number
	/** The remaining metrics are multiples of the font size. */
	lineHeight: number
	letterSpacing: number
	/** The advance width of a typical letter, such as "n" or "N". */
	letterWidth: number
}

export type TypefaceName = keyof typeof TYPEFACES

export const TYPEFACES = {
	condensed: {
		fontFamily: 'BebasNeue-Regular',
		isUppercase: true,
		maxFontSize: 52,
		lineHeight: 1,
		letterSpacing: 0.02,
		letterWidth: 0.41
	},
	serif: {
		fontFamily: 'DMSerifDisplay-Regular',
		isUppercase: false,
		maxFontSize: 38,
		lineHeight: 1.08,
		letterSpacing: 0,
		letterWidth: 0.54
	},
	geometric: {
		fontFamily: 'SpaceGrotesk-Bold',
		isUppercase: true,
		maxFontSize: 28,
		lineHeight: 1.15,
		letterSpacing: 0.08,
		letterWidth: 0.64
	},
	inscriptional: {
		fontFamily: 'Cinzel-Bold',
		isUppercase: true,
		maxFontSize: 32,
		lineHeight: 1.12,
		letterSpacing: 0.01,
		letterWidth: 0.74
	},
	rounded: {
		fontFamily: 'Fredoka-SemiBold',
		isUppercase: false,
		maxFontSize: 38,
		lineHeight: 1.08,
		letterSpacing: 0,
		letterWidth: 0.55
	},
	/** For scripts that the display faces lack. The system supplies the glyphs that Inter lacks. */
	universal: {
		fontFamily: 'Inter-Bold',
		isUppercase: false,
		maxFontSize: 32,
		lineHeight: 1.25,
		letterSpacing: 0,
		letterWidth: 0.66
	}
} satisfies Record<string, Typeface>
