import type { IconName } from '@/assets/icons/icons'
import type { ListSort } from '@/store/savedTitles/listQuery'
import type { RecordField } from '@/store/savedTitles/titleRecord'

interface ListTab {
	label: string
	icon: IconName
	emptyTitle: string
	emptyMessage: string
	datePrefix: string
	removeLabel: string
	/** Precedes the title's name in the undo message. */
	removedPrefix: string
	sorts: ListSort[]
}

export const LIST_TABS: Record<RecordField, ListTab> = {
	favorite: {
		label: 'Favorites',
		icon: 'star',
		emptyTitle: 'No favorites yet',
		emptyMessage: 'Tap Favorite on the movies and shows you love, and they will be kept here.',
		datePrefix: 'Added',
		removeLabel: 'Remove',
		removedPrefix: 'Removed',
		sorts: ['date', 'title']
	},
	watchLater: {
		label: 'Watch Later',
		icon: 'bookmark',
		emptyTitle: 'Nothing to watch later yet',
		emptyMessage: 'Tap Watch Later on a title, or press and hold a search result, to line it up.',
		datePrefix: 'Added',
		removeLabel: 'Remove',
		removedPrefix: 'Removed',
		sorts: ['date', 'title']
	},
	rating: {
		label: 'Rated',
		icon: 'starFill',
		emptyTitle: 'No ratings yet',
		emptyMessage: "Give one to five stars to the titles you've seen. Only you see your ratings.",
		datePrefix: 'Rated',
		removeLabel: 'Clear rating',
		removedPrefix: 'Cleared your rating of',
		sorts: ['date', 'title', 'stars']
	},
	note: {
		label: 'Notes',
		icon: 'editNote',
		emptyTitle: 'No notes yet',
		emptyMessage: 'Tap Note on a title to write down who recommended it or what you thought.',
		datePrefix: 'Edited',
		removeLabel: 'Delete note',
		removedPrefix: 'Deleted your note on',
		sorts: ['date', 'title']
	}
}

export const SORT_LABELS: Record<ListSort, string> = {
	date: 'Date added',
	title: 'Title',
	stars: 'Your rating'
}
