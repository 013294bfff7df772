import { fonts, radius, sizes, spacing, typography } from './tokens'

const darkColors = {
	background: '#1E1E1E',
	surface: '#2D2D2D',
	surfaceRaised: '#3A3A3A',
	bar: '#262626',
	barBorder: '#303030',
	border: '#454545',
	outline: '#6B6B6B',
	thumb: '#4A4A4A',
	track: '#2D2D2D',
	shimmer: '#3F3F3F',
	text: '#FFFFFF',
	textSecondary: '#A8A8A8',
	primary: '#0B6FE0',
	onPrimary: '#FFFFFF',
	accent: '#69B4FF',
	accentSurface: '#12365C',
	onAccentSurface: '#A9D3FF',
	danger: '#FF8A80',
	dangerFill: '#C62828',
	dangerSurface: '#4A1F1F',
	onDangerSurface: '#FFB4AB',
	star: '#FFC53D',
	ratingHigh: '#5FD068',
	ratingMedium: '#E6C15A',
	ratingLow: '#FF8A80',
	inverseSurface: '#F0F5F9',
	onInverseSurface: '#1E2022',
	inverseAccent: '#0B5CC0',
	scrim: 'rgba(0, 0, 0, 0.65)',
	artworkScrim: 'rgba(0, 0, 0, 0.6)',
	onArtwork: '#FFFFFF',
	starOnArtwork: '#FFC53D'
}

export type ColorName = keyof typeof darkColors

const lightColors: Record<ColorName, string> = {
	...darkColors,
	background: '#F0F5F9',
	surface: '#FFFFFF',
	surfaceRaised: '#DFE8EF',
	bar: '#FFFFFF',
	barBorder: '#DFE8EF',
	border: '#C9D6DF',
	outline: '#9AAAB6',
	thumb: '#FFFFFF',
	track: '#DFE8EF',
	shimmer: '#E9F0F5',
	text: '#1E2022',
	textSecondary: '#52616B',
	accent: '#0B5CC0',
	accentSurface: '#D6E7FB',
	onAccentSurface: '#0A4E9F',
	danger: '#B3261E',
	dangerSurface: '#FBDEDC',
	onDangerSurface: '#9A1B15',
	star: '#B97A00',
	ratingHigh: '#17752B',
	ratingMedium: '#846200',
	ratingLow: '#B3261E',
	inverseSurface: '#1E2022',
	onInverseSurface: '#FFFFFF',
	inverseAccent: '#69B4FF',
	scrim: 'rgba(16, 24, 32, 0.5)'
}

const tokens = { fonts, radius, sizes, spacing, typography }

export const themes = {
	light: { ...tokens, isDark: false, colors: lightColors },
	dark: { ...tokens, isDark: true, colors: darkColors }
}

export type Theme = typeof themes.light
