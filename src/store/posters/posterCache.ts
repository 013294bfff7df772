import type { Files, PosterFile } from '@/platform/files/files'

/** The limit for posters of titles that are not saved. Posters of saved titles are always kept. */
const MAX_UNSAVED_POSTER_BYTE_COUNT = 50 * 1024 * 1024

// Evicting below the limit leaves room for many downloads before the next eviction.
const EVICTION_TARGET_RATIO = 0.8

/** Flattens a server path into one file name that needs no escaping in a file URI. */
function getFileName(serverPath: string): string {
	return serverPath.replace(/[^\w.-]/g, character => `~${character.charCodeAt(0).toString(16)}~`)
}

const sumByteCounts = (posters: PosterFile[]): number =>
	posters.reduce((sum, poster) => sum + poster.byteCount, 0)

/** Poster files on the device, by server path. */
export class PosterCache {
	/** By file name, least recently used first. */
	private readonly posters = new Map<string, PosterFile>()
	private readonly downloads = new Map<string, Promise<void>>()
	private readonly listeners = new Set<() => void>()
	private indexLoad: Promise<void>
	private clearCount = 0

	/** `getSavedPaths` returns null while the saved titles are unknown, which suspends eviction. */
	constructor(
		private readonly files: Files,
		private readonly getSavedPaths: () => string[] | null,
		private readonly maxUnsavedByteCount = MAX_UNSAVED_POSTER_BYTE_COUNT
	) {
		// Without the index the posters are downloaded again.
		this.indexLoad = this.loadIndex().catch(() => undefined)
	}

	subscribe = (listener: () => void): (() => void) => {
		this.listeners.add(listener)
		return () => this.listeners.delete(listener)
	}

	/** Never uses the network. */
	getUri(serverPath: string): string | null {
		return this.posters.get(getFileName(serverPath))?.uri ?? null
	}

	/** Downloads the poster unless it is cached. After a failure it stays uncached. */
	load(serverPath: string): Promise<void> {
		const download =
			this.downloads.get(serverPath) ??
			this.downloadIfMissing(serverPath)
				.catch(() => undefined)
				.finally(() => this.downloads.delete(serverPath))
		this.downloads.set(serverPath, download)
		return download
	}

	async clear(): Promise<void> {
		this.clearCount++
		const removal = this.indexLoad.then(() => {
			this.posters.clear()
			this.notifyListeners()
			return this.files.removeAllPosters()
		})
		this.indexLoad = removal.catch(() => undefined)
		await removal
	}

	private async loadIndex(): Promise<void> {
		const posters = await this.files.listPosters()
		posters.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
		for (const poster of posters) this.posters.set(poster.name, poster)
		this.notifyListeners()
	}

	private async downloadIfMissing(serverPath: string): Promise<void> {
		const initialClearCount = this.clearCount
		await this.indexLoad
		const name = getFileName(serverPath)
		const cachedPoster = this.posters.get(name)
		if (cachedPoster) {
			this.posters.delete(name)
			this.posters.set(name, cachedPoster)
			return
		}

		const poster = await this.files.downloadPoster(serverPath, name)
		if (this.clearCount !== initialClearCount) return this.files.removePoster(name)
		this.posters.set(name, poster)
		this.notifyListeners()
		await this.evictUnsavedPosters()
	}

	private async evictUnsavedPosters(): Promise<void> {
		const posters = [...this.posters.values()]
		if (sumByteCounts(posters) <= this.maxUnsavedByteCount) return
		const savedPaths = this.getSavedPaths()
		if (savedPaths === null) return

		const savedNames = new Set(savedPaths.map(getFileName))
		const unsavedPosters = posters.filter(poster => !savedNames.has(poster.name))
		let byteCount = sumByteCounts(unsavedPosters)
		if (byteCount <= this.maxUnsavedByteCount) return

		const removals: Promise<void>[] = []
		for (const poster of unsavedPosters) {
			if (byteCount <= this.maxUnsavedByteCount * EVICTION_TARGET_RATIO) break
			byteCount -= poster.byteCount
			this.posters.delete(poster.name)
			removals.push(this.files.removePoster(poster.name))
		}
		this.notifyListeners()
		await Promise.all(removals)
	}

	private notifyListeners(): void {
		this.listeners.forEach(listener => listener())
	}
}
