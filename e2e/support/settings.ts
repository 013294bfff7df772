import { createHash } from 'node:crypto'
import path from 'node:path'
import { OUTPUT_DIRECTORY } from '../../scripts/lib/environment'

/** Runs with different `E2E_NAME` values can be concurrent. */
export const RUN_DIRECTORY = path.join(OUTPUT_DIRECTORY, process.env.E2E_NAME ?? 'e2e')

const runDigest = createHash('sha256').update(RUN_DIRECTORY).digest('hex').slice(0, 8)

/** Derived from the run's directory, so that two checkouts never share a database. */
export const DATABASE_NAME = `logline_e2e_${runDigest}`

/** With `E2E_API=fake`, no server starts and the app uses the fake `SearchApi`. */
export const DEFAULT_API = process.env.E2E_API === 'fake' ? 'fake' : 'server'
