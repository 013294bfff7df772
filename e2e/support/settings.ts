import path from 'node:path'
import { OUTPUT_DIRECTORY } from '../../scripts/lib/environment'

/** Names this run's database and directory, so that runs with different names can be concurrent. */
export const RUN_NAME = process.env.E2E_NAME ?? 'e2e'

export const RUN_DIRECTORY = path.join(OUTPUT_DIRECTORY, RUN_NAME)

/** With `E2E_API=fake`, no server starts and the app uses the fake `SearchApi`. */
export const DEFAULT_API = process.env.E2E_API === 'fake' ? 'fake' : 'server'
