import { InfoPage, type InfoSection } from './InfoPage'

// docs/privacy.md lists the requests behind these sentences. Change the two together.
const SECTIONS: InfoSection[] = [
	{
		icon: 'lock',
		heading: 'Your data stays with you',
		paragraphs: [
			'Your lists, ratings, notes, search history and settings are stored on this device. Logline never uploads them.',
			'There is no account, no advertising, no analytics and no tracking.'
		]
	},
	{
		icon: 'search',
		heading: 'What our server receives',
		paragraphs: [
			'A search sends its words and filters. Exact mode sends them as you type, to suggest titles, and More like this sends the title you are viewing.',
			'Posters are downloaded from our server. Opening a title from My Lists while online asks for the latest details of that one title.',
			'Saving, rating, writing a note and browsing My Lists send nothing.',
			'Requests carry no identifier. Like any server, ours sees your network address, but it logs no addresses, searches or titles.'
		]
	},
	{
		icon: 'openInNew',
		heading: 'Other services',
		paragraphs: [
			'Trailers play from YouTube, and Logline asks before the first one. Other links open in your browser after you confirm. Those services have their own privacy policies.'
		]
	},
	{
		icon: 'deleteForever',
		heading: 'Keeping and deleting',
		paragraphs: [
			'Export lists makes an unencrypted file, notes included, that goes only where you send it. Device backups leave out your Logline data, so export it before you change phones.',
			'Delete all my data, or uninstalling Logline, erases everything from this device.'
		]
	}
]

export function PrivacyScreen() {
	return <InfoPage title='Privacy' sections={SECTIONS} />
}
