// Unistyles must be configured before any module creates a style sheet.
import '@/theme/unistyles'

import { useState } from 'react'

import type { Adapters } from '@/platform/adapters'
import { createStore } from '@/store/store'

import { AppContent } from './AppContent'
import { AppProviders } from './AppProviders'

export function App({ adapters }: { adapters: Adapters }) {
	const [store] = useState(() => createStore(adapters))
	return (
		<AppProviders adapters={adapters} store={store}>
			<AppContent />
		</AppProviders>
	)
}
