import type { RouteInput, RouteName } from '@founder-video/contract';
import { api } from './api';
import { isGone } from './apiError';
import { queryClient } from './queryClient';
import { isPagedKey, refreshQueries } from './routeCache';
import { catchUpLongThreads, holdsHistory } from './threadHistory';

const RECHECK_AFTER_MS = 10 * 60_000;

/** Events are not replayed, so whatever was read before a socket connected may have missed some. */
export function catchUp(): void {
  void refreshQueries({ predicate: (query) => query.meta?.live === true && !holdsHistory(query) });
  catchUpLongThreads();
}

/**
 * Reads again what is saved but not on screen, so that what the server has since hidden leaves the
 * phone. It goes one call at a time, to leave the link to the screen, and oldest first.
 */
export async function recheckSaved(isCancelled: () => boolean): Promise<void> {
  const cache = queryClient.getQueryCache();
  const due = cache
    .findAll({ type: 'inactive', predicate: (query) => query.meta?.saved === true })
    .filter(({ state }) => state.data && Date.now() - state.dataUpdatedAt > RECHECK_AFTER_MS)
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);

  for (const query of due) {
    if (isCancelled()) return;
    const [name, input] = query.queryKey as [RouteName, RouteInput<RouteName>];
    const before = query.state.data;
    try {
      const answer = await api(name, input);
      // A screen that opened or changed it meanwhile knows better.
      if (query.isActive() || query.state.data !== before) continue;
      query.setData(
        isPagedKey(query.queryKey) ? { pages: [answer], pageParams: [undefined] } : answer,
      );
    } catch (error) {
      if (!isGone(error)) return;
      if (!query.isActive()) cache.remove(query);
    }
  }
}
