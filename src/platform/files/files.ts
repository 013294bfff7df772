export interface PosterFile {
	name: string
	/** A local URI that `Image` can display without the network. */
	uri: string
	byteCount: number
	modifiedAtMs: number
}

export interface TextFile {
	name: string
	text: string
}

export type PickedFile =
	{ status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' }

/** The app's files: cached posters, the temporary export and the file that the user imports. */
export interface Files {
	listPosters(): Promise<PosterFile[]>
	/** Downloads `serverPath` from the app's own server. Rejects unless the response is an image. */
	downloadPoster(serverPath: string, name: string): Promise<PosterFile>
	removePoster(name: string): Promise<void>
	removeAllPosters(): Promise<void>
	/** Writes temporary JSON files and opens the share sheet. */
	shareExport(files: TextFile[]): Promise<void>
	removeExports(): Promise<void>
	/** Opens the document picker. A file above `maxByteCount` is not read. */
	pickTextFile(maxByteCount: number): Promise<PickedFile>
}
