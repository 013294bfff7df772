import type { Title } from '@/api/title'
import type { Adapters } from '@/platform/adapters'
import { buildTitle } from './buildTitle'
import { renderApp } from './renderApp'

/** Renders the app on the Title Detail screen of `buildTitle(fields)`. */
export function renderTitleDetail(fields: Partial<Title> = {}, adapters: Partial<Adapters> = {}) {
	return renderApp({
		adapters,
		routes: [{ name: 'TitleDetail', params: { title: buildTitle(fields) } }]
	})
}
