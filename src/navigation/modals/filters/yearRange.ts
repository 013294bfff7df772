export const MIN_YEAR = 1900

export interface YearTexts {
	from: string
	to: string
}

export interface YearRange {
	yearFrom: number | null
	yearTo: number | null
	error: { message: string; fields: (keyof YearTexts)[] } | null
}

export function getMaxYear(): number {
	return new Date().getFullYear() + 1
}

/** An empty text is an open bound. The years are meaningful only if `error` is null. */
export function parseYearRange(texts: YearTexts): YearRange {
	const maxYear = getMaxYear()
	const parseYear = (text: string) => (text === '' ? null : Number(text))
	const range = { yearFrom: parseYear(texts.from), yearTo: parseYear(texts.to) }

	const invalidFields = (['from', 'to'] as const).filter(field => {
		const year = parseYear(texts[field])
		return year !== null && !(year >= MIN_YEAR && year <= maxYear)
	})
	if (invalidFields.length > 0) {
		const message = `Enter a year from ${MIN_YEAR} to ${maxYear}`
		return { ...range, error: { message, fields: invalidFields } }
	}
	if ((range.yearFrom ?? MIN_YEAR) > (range.yearTo ?? maxYear)) {
		const message = "The start year can't be after the end year"
		return { ...range, error: { message, fields: ['from', 'to'] } }
	}
	return { ...range, error: null }
}
