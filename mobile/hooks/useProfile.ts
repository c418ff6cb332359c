import type { StartupCard, StartupProfile } from '@founder-video/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { api } from '@/services/api';
import { isDeadLink } from '@/services/apiError';
import { removePagedItem } from '@/services/routeCache';
import {
  findCard,
  findListedRow,
  markListsStale,
  reviseCachedStance,
  watchCache,
} from '@/services/stanceCache';
import { useIsForeground } from './useIsForeground';
import { useRouteQuery } from './useRouteQuery';

export interface Profile {
  query: UseQueryResult<StartupProfile>;
  /** The profile, or until it arrives the Discover card that led here. */
  card: StartupCard | undefined;
}

export function useProfile(id: string): Profile {
  const query = useRouteQuery('getStartup', { params: { id } }, { saved: true, staleTime: 0 });
  const card = useSyncExternalStore(watchCache, () => query.data ?? findCard(id));
  const isGone = isDeadLink(query.error);

  useEffect(() => {
    if (!isGone) return;
    removePagedItem('discover', id);
    markListsStale();
  }, [id, isGone]);

  return { query, card: isGone ? undefined : card };
}

/** A followed startup's updates count as new until its profile is next opened. */
export function useMarkUpdatesSeen({ id, mine }: StartupCard): void {
  const isDue = useIsForeground() && mine.following;
  useEffect(() => {
    if (!isDue) return;
    const clearCount = () => {
      if (!findListedRow(id)?.newUpdates) return;
      const updatesSeenAt = new Date().toISOString();
      reviseCachedStance(id, (row) => ({ ...row, updatesSeenAt, newUpdates: 0 }));
    };
    // If the mark is lost, the updates merely stay new until the next visit.
    api('markUpdatesSeen', { params: { id } }).then(clearCount, () => {});
  }, [id, isDue]);
}
