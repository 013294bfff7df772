import { existsSync } from 'node:fs'
import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

/** Holds everything that the scripts and tests generate. Git ignores it. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output')

/** Loads `.env` as the server does: a variable that is already set takes precedence. */
export function loadEnvironmentFile(): void {
	const filePath = path.join(ROOT_DIRECTORY, '.env')
	if (existsSync(filePath)) process.loadEnvFile(filePath)
}

export function getDatabaseUrl(): string {
	return process.env.DATABASE_URL || 'postgresql://localhost/logline'
}

/** Returns the URL of the database `databaseName` on the PostgreSQL server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
	const url = new URL(databaseUrl)
	url.pathname = `/${databaseName}`
	return url.href
}
