import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { ROOT_DIRECTORY } from './environment'

const INSTALL_REMEDY = 'The server is not installed. Run `poetry -P server install` (Poetry 2).'

function findPoetryEnvironment(): string {
	try {
		return execFileSync('poetry', ['-P', 'server', 'env', 'info', '--path'], {
			cwd: ROOT_DIRECTORY,
			encoding: 'utf8',
			stdio: 'pipe'
		}).trim()
	} catch (cause) {
		throw new Error(INSTALL_REMEDY, { cause })
	}
}

/** Returns an executable's path in server/.venv, or in the activated virtual environment. */
export function findServerExecutable(name: 'logline' | 'python'): string {
	const binDirectory = path.join(findPoetryEnvironment(), 'bin')
	if (!existsSync(path.join(binDirectory, 'logline'))) throw new Error(INSTALL_REMEDY)
	return path.join(binDirectory, name)
}
