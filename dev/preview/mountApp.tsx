import { createRoot } from 'react-dom/client'
import { App } from '@/App'
import { loadFonts } from './loadFonts'
import { createPreviewAdapters } from './previewAdapters'
import type { PreviewOptions } from './previewOptions'

export async function mountApp(container: HTMLElement, options: PreviewOptions): Promise<void> {
	const { insetTop, insetBottom } = options
	if (insetTop) document.body.style.setProperty('--inset-top', `${insetTop}px`)
	if (insetBottom) document.body.style.setProperty('--inset-bottom', `${insetBottom}px`)
	await loadFonts()
	createRoot(container).render(<App adapters={createPreviewAdapters(options)} />)
}
