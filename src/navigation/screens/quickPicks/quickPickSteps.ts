import type { QuickPick } from '@/api/filters'

interface QuickPickStep {
	kind: QuickPick['kind']
	name: string
	heading: string
}

export const QUICK_PICK_STEPS: readonly [QuickPickStep, ...QuickPickStep[]] = [
	{ kind: 'mood', name: 'Moods', heading: 'Pick a mood' },
	{ kind: 'genre', name: 'Genres', heading: 'Add a genre' },
	{ kind: 'vibe', name: 'Vibes', heading: 'Add a vibe' }
]
