export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radius = { sm: 6, md: 8, lg: 16, full: 999 } as const

export const sizes = { touchTarget: 44, control: 48, tabBar: 62, contentMaxWidth: 720 } as const

export const breakpoints = { xs: 0, sm: 576, md: 768 } as const

/** PostScript names. Each weight is a family of its own, so styles never set `fontWeight`. */
export const fonts = {
	regular: 'Inter-Regular',
	medium: 'Inter-Medium',
	semiBold: 'Inter-SemiBold',
	bold: 'Inter-Bold',
	display: 'DMSerifDisplay-Regular'
} as const

export const typography = {
	display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
	title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
	heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
	body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
	bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
	callout: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
	label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
	caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
	micro: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 }
} as const

export type TextVariant = keyof typeof typography

export const MAX_FONT_SCALE = 2

/** Font scale limit for the largest text, where one long word could exceed a 320-point screen. */
export const HEADLINE_MAX_FONT_SCALE = 1.5

/** Font scale limit for labels in controls of fixed width, such as tabs and segments. */
export const COMPACT_MAX_FONT_SCALE = 1.3

/** Font scale from which side-by-side layouts stack vertically. */
export const STACKED_LAYOUT_FONT_SCALE = 1.4
