/** Formats an ISO timestamp as a local day and month, with the year unless it is the current one. */
export function formatDate(timestamp: string): string {
	const date = new Date(timestamp)
	const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric'
	return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year })
}
