import { createContext, useContext, type ComponentType, type JSXElementConstructor } from 'react'
import type { ViewProps } from 'react-native'
import type { SearchApi } from '@/api/searchApi'
import type { Files } from './files/files'
import type { Network } from './network/network'
import type { KeyValueStorage } from './storage/keyValueStorage'
import type { TrailerPlayerProps } from './trailer/trailerPlayer'

export interface LinearGradientProps extends ViewProps {
	colors: string[]
	/** The position of each color, from 0 to 1. */
	locations?: number[]
	/** A point in the view, where `{ x: 1, y: 1 }` is the bottom right corner. */
	start?: { x: number; y: number }
	end?: { x: number; y: number }
}

export interface SplashScreen {
	hide(): Promise<void>
}

/** Everything that needs a native module or the server. Each entry point passes its own set. */
export interface Adapters {
	searchApi: SearchApi
	network: Network
	splashScreen: SplashScreen
	storage: KeyValueStorage
	files: Files
	LinearGradient: JSXElementConstructor<LinearGradientProps>
	TrailerPlayer: ComponentType<TrailerPlayerProps>
}

const AdaptersContext = createContext<Adapters | null>(null)

export const AdaptersProvider = AdaptersContext.Provider

export function useAdapters(): Adapters {
	const adapters = useContext(AdaptersContext)
	if (!adapters) throw new Error('useAdapters requires an enclosing AdaptersProvider.')
	return adapters
}
