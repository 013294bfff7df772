import { z } from 'zod'
import { previewOptionsSchema } from './preview/previewOptions'

const DESKTOP_MEDIA_QUERY = '(min-width: 900px) and (pointer: fine)'

/** An iframe gives the app a phone's window dimensions, which breakpoints and modals read. */
function createPhoneFrame(parameters: Record<string, string>): HTMLIFrameElement {
	const frame = document.createElement('iframe')
	frame.className = 'phone-frame'
	frame.title = 'Logline'
	frame.src = `?${new URLSearchParams({ insetTop: '47', insetBottom: '34', ...parameters, frame: 'off' })}`
	return frame
}

const container = document.getElementById('root')!
const parameters = Object.fromEntries(new URLSearchParams(window.location.search))
const { data: options, error } = previewOptionsSchema.safeParse(parameters)

if (error) {
	container.innerText = `Invalid URL parameter\n${z.prettifyError(error)}`
} else if (options.frame === 'auto' && window.matchMedia(DESKTOP_MEDIA_QUERY).matches) {
	container.append(createPhoneFrame(parameters))
} else {
	const { mountApp } = await import('./preview/mountApp')
	await mountApp(container, options)
}
