import { titleSchema, type Title } from '@/api/title'

export function buildTitle(overrides: Partial<Title> = {}): Title {
	const defaults = titleSchema.parse({
		id: 'mv:949',
		kind: 'movie',
		name: 'Heat',
		year: 1995,
		synopsis: 'A master thief and his crew rob a bank, with a detective close behind.',
		genres: ['Crime', 'Drama'],
		vibes: ['heist'],
		certification: 'R',
		rating: 8.3,
		runtimeMin: 170,
		fetchedAt: '2026-01-01T00:00:00Z'
	})
	return { ...defaults, ...overrides }
}

/** Returns titles named "Heist 1" to "Heist `count`", in descending order of popularity. */
export function buildHeistCatalog(count: number): Title[] {
	return Array.from({ length: count }, (_, index) =>
		buildTitle({ id: `mv:${index + 1}`, name: `Heist ${index + 1}`, popularity: count - index })
	)
}
