import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

export function resolvePath(...segments: string[]): string {
	return path.resolve(__dirname, '../..', ...segments)
}

export function readText(...segments: string[]): string {
	return readFileSync(resolvePath(...segments), 'utf8')
}

export function listFontFileNames(): string[] {
	return readdirSync(resolvePath('src/assets/fonts')).filter(name => name.endsWith('.ttf'))
}
