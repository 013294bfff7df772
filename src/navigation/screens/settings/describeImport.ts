import type { ImportPreview } from '@/store/backup/backup.thunks'
import { formatCount } from '@/utils/format'

function describeOutcome({ addedCount, replacedCount }: ImportPreview): string {
	const changes = [
		addedCount > 0 && `adds ${formatCount(addedCount, 'item')}`,
		replacedCount > 0 && `replaces ${formatCount(replacedCount, 'older item')}`
	].filter(Boolean)
	if (changes.length === 0) return 'None of it is newer than what you already have.'
	return `Importing ${changes.join(' and ')}. Everything else stays as it is.`
}

/** The text of the dialog that precedes an import. */
export function describeImport(preview: ImportPreview): string {
	const { favorite, watchLater, rating, note } = preview.fieldCounts
	const contents =
		`This file has ${formatCount(favorite, 'favorite')}, ` +
		`${formatCount(watchLater, 'Watch Later title')}, ` +
		`${formatCount(rating, 'rating')} and ${formatCount(note, 'note')}.`
	const skipped =
		preview.skippedTitleCount > 0 &&
		`${formatCount(preview.skippedTitleCount, 'title')} with unreadable data on this device will be left out.`
	return [contents, describeOutcome(preview), skipped].filter(Boolean).join('\n\n')
}
