import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import type { KeyValueStorage } from './keyValueStorage'

// The name selects the SQLite file, so changing it would hide every installed user's data.
const DATABASE_NAME = 'logline'

export function createNativeStorage(): KeyValueStorage {
	return createAsyncStorage(DATABASE_NAME)
}
