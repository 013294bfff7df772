import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { ROOT_DIRECTORY } from './environment'

/** Writes a generated file. With `--check` on the command line, throws if it differs instead. */
export function updateGeneratedFile(relativePath: string, content: string): void {
	const filePath = path.join(ROOT_DIRECTORY, relativePath)
	if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) return
	if (process.argv.includes('--check')) {
		throw new Error(
			`${relativePath} is outdated. Run \`npm run ${process.env.npm_lifecycle_event}\`.`
		)
	}
	writeFileSync(filePath, content)
}
