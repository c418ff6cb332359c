import type { DiscoverFilters, StartupCard } from '@founder-video/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { api } from '@/services/api';
import { pagedKey, prefetchRoute } from '@/services/routeCache';
import type { Playback } from '@/services/video/Playback';
import { holds } from '@/utils/playback/schedule';
import { videoOfPitch } from '@/utils/playback/video';
import { useIsOnline } from './useIsOnline';
import { prefetchPagedRoute, usePagedRoute, useRouteQuery, type PagedQuery } from './useRouteQuery';

const FRESH_FOR_MS = 5 * 60_000;
const SEEN_AFTER_SEC = 2;

export type DiscoverFeed = PagedQuery<StartupCard> & { restart: () => void };

export function useDiscoverFeed(filters: DiscoverFilters): DiscoverFeed {
  const queryClient = useQueryClient();
  const input = { query: filters };
  const feed = usePagedRoute('discover', input, {
    live: false,
    // Fetching "Not seen yet" again would take away the card that is being watched.
    ...(filters.unseen ? { staleTime: Infinity, gcTime: 0 } : { staleTime: FRESH_FOR_MS }),
  });
  const restart = () =>
    void queryClient.resetQueries({ queryKey: pagedKey('discover', input), exact: true });
  // A startup that stops being featured between two pages comes round again in the later one.
  const items = useMemo(
    () => [...new Map(feed.items.map((card) => [card.id, card])).values()],
    [feed.items],
  );
  return { ...feed, items, restart };
}

/** For finger-down on a way into Discover: the list then travels while the screen is drawn. */
export function prefetchDiscover(): void {
  prefetchPagedRoute('discover', { query: {} });
}

/** Earlier results stay only while their successors are on the way, and "none" never stays. */
export function useStartupSearch(text: string): PagedQuery<StartupCard> {
  const isOnline = useIsOnline();
  return usePagedRoute(
    'discover',
    { query: { q: text } },
    {
      placeholderData: (earlier) =>
        isOnline && earlier?.pages[0]?.items.length ? earlier : undefined,
    },
  );
}

export function useDiscoverCountries(enabled: boolean): UseQueryResult<{ countries: string[] }> {
  return useRouteQuery('discoverCountries', undefined, { enabled });
}

export function prefetchProfile(id: string): void {
  void prefetchRoute('getStartup', { params: { id } });
}

/** Marks a pitch as seen once it has played for a moment. Flicking past it does not count. */
export function useMarkSeen(card: StartupCard | undefined, playback: Playback): void {
  const marked = useRef(new Set<string>()).current;

  useEffect(() => {
    if (!card || marked.has(card.id)) return;
    const { id, durationSec } = card;
    const video = videoOfPitch(card);
    const unsubscribe = playback.store.subscribe((state) => {
      if (!holds(state, video) || state.position < Math.min(SEEN_AFTER_SEC, durationSec / 2))
        return;
      unsubscribe();
      marked.add(id);
      // A mark that did not arrive is sent again at the next viewing.
      api('markSeen', { params: { id } }).catch(() => marked.delete(id));
    });
    return unsubscribe;
  }, [card, marked, playback]);
}
