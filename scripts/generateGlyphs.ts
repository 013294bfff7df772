/** Extracts the outline of each poster icon that the server names. `--check` only verifies them. */
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { updateGeneratedFile } from './lib/generatedFiles'
import { runScript } from './lib/runScript'
import { findServerExecutable } from './lib/serverEnvironment'

const PRINT_ICON_NAMES =
	'from logline.taxonomy.poster_icons import POSTER_ICON_SUBJECTS; print(*sorted(POSTER_ICON_SUBJECTS))'

function readGlyphPath(iconName: string): string {
	const filePath = require.resolve(`@material-symbols/svg-400/rounded/${iconName}-fill.svg`)
	const pathData = /<path d="([^"]+)"/.exec(readFileSync(filePath, 'utf8'))?.[1]
	if (!pathData) throw new Error(`${filePath} has no path element.`)
	return pathData
}

runScript(async () => {
	const output = execFileSync(findServerExecutable('python'), ['-c', PRINT_ICON_NAMES])
	const iconNames = output.toString().trim().split(' ')
	const pathsByName = Object.fromEntries(iconNames.map(name => [name, readGlyphPath(name)]))
	const content = `${JSON.stringify(pathsByName, null, '\t')}\n`
	updateGeneratedFile('src/assets/posterGlyphs/glyphPaths.json', content)
})
