import { useLayoutEffect } from 'react'
import { UnistylesRuntime } from 'react-native-unistyles'

import { useAppSelector } from '@/store/hooks'
import { selectThemePreference } from '@/store/settings/settings.slice'

/** Keeps the active theme in sync with the theme setting. */
export function useThemePreference(): void {
	const preference = useAppSelector(selectThemePreference)
	useLayoutEffect(() => {
		UnistylesRuntime.setAdaptiveThemes(preference === 'system')
		if (preference !== 'system') UnistylesRuntime.setTheme(preference)
	}, [preference])
}
