import { InfoPage, type InfoSection } from './InfoPage'

const SECTIONS: InfoSection[] = [
	{
		icon: 'movie',
		heading: 'Movies and shows',
		paragraphs: [
			"Facts and ratings come from TMDB, IMDb, OMDb, JustWatch and other public data. Each title's page names its sources.",
			'Logline is not endorsed or certified by any of them.'
		]
	},
	{
		icon: 'wand',
		heading: 'Search by meaning',
		paragraphs: [
			"The search model is trained from spaCy's en_core_web_lg word vectors, the CMU Movie Summary Corpus, Wikipedia and Reddit-TOMT."
		]
	},
	{
		icon: 'palette',
		heading: 'Icons and fonts',
		paragraphs: [
			'Material Symbols by Google, under the Apache License 2.0.',
			'Inter, DM Serif Display, Bebas Neue, Cinzel, Fredoka and Space Grotesk, under the SIL Open Font License 1.1.'
		]
	}
]

export function CreditsScreen() {
	return <InfoPage title='Credits' sections={SECTIONS} />
}
