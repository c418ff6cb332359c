import { mkdirSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config/config';

/** Longer than any request or job may run. */
const STALE_AFTER_MS = 3_600_000;

/** For files in transit. It is beside the data, since the system's temporary folder may be memory. */
export function scratchFolder({ dataDir }: Config): string {
  const folder = join(dataDir, 'scratch');
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Removes what a killed process left behind. */
export async function clearStaleScratch(config: Config, now: Date): Promise<void> {
  const folder = scratchFolder(config);
  for (const name of await readdir(folder)) {
    const entry = await stat(join(folder, name)).catch(() => undefined);
    if (entry && now.getTime() - entry.mtimeMs > STALE_AFTER_MS) {
      await rm(join(folder, name), { recursive: true, force: true });
    }
  }
}
