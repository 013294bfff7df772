import { StyleSheet } from 'react-native-unistyles'

import { themes, type Theme } from './themes'
import { breakpoints } from './tokens'

declare module 'react-native-unistyles' {
	export interface UnistylesThemes {
		light: Theme
		dark: Theme
	}
	export interface UnistylesBreakpoints {
		xs: number
		sm: number
		md: number
	}
}

StyleSheet.configure({ themes, breakpoints, settings: { adaptiveThemes: true } })
