const SHARD_COUNT = 256

/**
 * A string-keyed map for Redux state. An immutable update copies one small shard, where a single
 * object would copy every entry.
 */
export type ShardedMap<Value> = Record<string, Value>[]

export function createShardedMap<Value>(entries: [string, Value][] = []): ShardedMap<Value> {
	const map: ShardedMap<Value> = Array.from({ length: SHARD_COUNT }, () => ({}))
	for (const [key, value] of entries) setValue(map, key, value)
	return map
}

function getShard<Value>(map: ShardedMap<Value>, key: string): Record<string, Value> {
	let hash = 0
	for (let index = 0; index < key.length; index++) {
		hash = (hash * 31 + key.charCodeAt(index)) % SHARD_COUNT
	}
	return map[hash] as Record<string, Value>
}

export function getValue<Value>(map: ShardedMap<Value>, key: string): Value | undefined {
	return getShard(map, key)[key]
}

export function setValue<Value>(map: ShardedMap<Value>, key: string, value: Value): void {
	getShard(map, key)[key] = value
}

export function deleteValue<Value>(map: ShardedMap<Value>, key: string): void {
	delete getShard(map, key)[key]
}

export function listEntries<Value>(map: ShardedMap<Value>): [string, Value][] {
	return map.flatMap(shard => Object.entries(shard))
}

/** Lists the keys whose values were added, replaced or deleted between two versions of a map. */
export function listChangedKeys<Value>(
	previous: ShardedMap<Value>,
	current: ShardedMap<Value>
): string[] {
	return current.flatMap((shard, index) => {
		const previousShard = previous[index]
		if (shard === previousShard) return []
		return Object.keys({ ...previousShard, ...shard }).filter(
			key => shard[key] !== previousShard?.[key]
		)
	})
}
