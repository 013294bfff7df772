/** The part of async-storage that the app uses. A batch write is not assumed to be atomic. */
export interface KeyValueStorage {
	getAllKeys(): Promise<string[]>
	getMany(keys: string[]): Promise<Record<string, string | null>>
	setMany(entries: Record<string, string>): Promise<void>
	removeMany(keys: string[]): Promise<void>
	clear(): Promise<void>
}
