import type { KeyValueStorage } from '@/platform/storage/keyValueStorage'

import {
	FORMAT_VERSION_KEY,
	isSnapshotKey,
	splitIntoBatches,
	STORAGE_FORMAT_VERSION
} from './storageKeys'

interface Write {
	key: string
	/** null removes the key. */
	value: object | null
}

/**
 * Applies writes to storage in order. A write stays queued until it succeeds or a later write to
 * its key replaces it, so every flush also retries the earlier failures.
 */
export class WriteQueue {
	private readonly pendingWrites = new Map<string, Write>()
	private isClearPending = false
	private lastFlush: Promise<unknown> = Promise.resolve()

	constructor(private readonly storage: KeyValueStorage) {}

	set(key: string, value: object): void {
		this.pendingWrites.set(key, { key, value })
	}

	remove(key: string): void {
		this.pendingWrites.set(key, { key, value: null })
	}

	/** Discards the queued writes and queues the removal of every key. */
	clear(): void {
		this.pendingWrites.clear()
		this.isClearPending = true
	}

	/** Resolves when everything queued so far is stored. */
	flush(): Promise<void> {
		const currentFlush = this.lastFlush.then(() => this.applyPendingWrites())
		this.lastFlush = currentFlush.catch(() => undefined)
		return currentFlush
	}

	private async applyPendingWrites(): Promise<void> {
		const writes = [...this.pendingWrites.values()]
		if (this.isClearPending) await this.clearStorage()

		// In this order an interruption can leave a snapshot without its record, which the next
		// launch removes, but never a record without its snapshot.
		const snapshotWrites = writes.filter(({ key }) => isSnapshotKey(key))
		const otherWrites = writes.filter(({ key }) => !isSnapshotKey(key))
		await this.applySets(snapshotWrites)
		await this.applySets(otherWrites)
		await this.applyRemovals(otherWrites)
		await this.applyRemovals(snapshotWrites)

		for (const write of writes) {
			if (this.pendingWrites.get(write.key) === write) this.pendingWrites.delete(write.key)
		}
	}

	private async clearStorage(): Promise<void> {
		this.isClearPending = false
		try {
			await this.storage.clear()
		} catch (error) {
			this.isClearPending = true
			throw error
		}
	}

	private async applySets(writes: Write[]): Promise<void> {
		for (const batch of splitIntoBatches(writes.filter(({ value }) => value !== null))) {
			await this.storage.setMany({
				[FORMAT_VERSION_KEY]: JSON.stringify(STORAGE_FORMAT_VERSION),
				...Object.fromEntries(batch.map(({ key, value }) => [key, JSON.stringify(value)]))
			})
		}
	}

	private async applyRemovals(writes: Write[]): Promise<void> {
		for (const batch of splitIntoBatches(writes.filter(({ value }) => value === null))) {
			await this.storage.removeMany(batch.map(({ key }) => key))
		}
	}
}
