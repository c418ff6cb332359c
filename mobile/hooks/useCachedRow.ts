import type { Interest } from '@founder-video/contract';
import { useSyncExternalStore } from 'react';
import { findListedRow, watchCache } from '@/services/stanceCache';

/** Keeps a row current, also after a change has taken it out of the list where it was found. */
export function useCachedRow(row: Interest): Interest {
  return useSyncExternalStore(watchCache, () => findListedRow(row.id) ?? row);
}
