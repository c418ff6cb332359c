import type { Interest, StartupCard } from '@founder-video/contract';
import { useSyncExternalStore } from 'react';
import { findCard, findListedRow, watchCache } from '@/services/stanceCache';

/** Keeps a row current, also after a change has taken it out of the list where it was found. */
export function useCachedRow(row: Interest): Interest {
  return useSyncExternalStore(watchCache, () => findListedRow(row.id) ?? row);
}

/** Keeps a card current for a sheet that holds on to it. */
export function useCachedCard(card: StartupCard): StartupCard {
  return useSyncExternalStore(watchCache, () => findCard(card.id) ?? card);
}
