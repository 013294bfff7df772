/** Writes server/openapi.json and the app's types for it. `--check` only verifies both files. */
import { execFileSync } from 'node:child_process'
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript'
import { updateGeneratedFile } from './lib/generatedFiles'
import { runScript } from './lib/runScript'
import { findServerExecutable } from './lib/serverEnvironment'

runScript(async () => {
	const document = execFileSync(findServerExecutable('logline'), ['openapi'], { encoding: 'utf8' })
	const types = await generateTypes(document, { defaultNonNullable: false, enumValues: true })
	updateGeneratedFile('server/openapi.json', document)
	updateGeneratedFile('src/api/generated/schema.ts', COMMENT_HEADER + astToString(types))
})
