import { createContext, useContext } from 'react'

export interface ToastOptions {
	message: string
	durationMs?: number
}

export interface ToastControls {
	/** Replaces the visible toast, if there is one. */
	showToast: (options: ToastOptions) => void
}

export const ToastContext = createContext<ToastControls | null>(null)

export function useToast(): ToastControls {
	const controls = useContext(ToastContext)
	if (!controls) throw new Error('useToast requires a ToastProvider ancestor')
	return controls
}
