import type { Interest, Page, StartupCard } from '@founder-video/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { belongsIn, INTEREST_LISTS, LIST_ROUTES } from '@/utils/interestLists';
import { interestOf, stanceOf } from '@/utils/stance';
import { queryClient } from './queryClient';
import {
  findPagedItem,
  patchPagedItems,
  patchRoute,
  prependPagedItem,
  readRoute,
  routeKey,
} from './routeCache';

/** It may run twice on one row, so it must be safe to repeat. */
type Revise = (row: Interest) => Interest;

/** Queries are also added and observed while a screen is drawn, when no other may be redrawn. */
export const watchCache = (listener: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') listener();
  });

/** From the list that was fetched last, since the others may predate a change made elsewhere. */
export function findListedRow(id: string): Interest | undefined {
  const lists = Object.values(LIST_ROUTES)
    .flatMap((route) => queryClient.getQueryCache().findAll({ queryKey: routeKey(route) }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const { state } of lists) {
    for (const { items } of (state.data as InfiniteData<Page<Interest>> | undefined)?.pages ?? []) {
      const row = items.find((item) => item.id === id);
      if (row) return row;
    }
  }
  return undefined;
}

export function findCard(id: string): StartupCard | undefined {
  return findPagedItem('discover', (card) => card.id === id);
}

/** The fullest record of a startup that the cache has. */
function findCachedRow(id: string): Interest | undefined {
  const subject = findListedRow(id) ?? readRoute('getStartup', { params: { id } }) ?? findCard(id);
  return subject && interestOf(subject);
}

/** Revises a startup wherever it is cached: its cards, its profile and its rows. */
export function reviseCachedStance(id: string, revise: Revise): void {
  const reviseCard = <Card extends StartupCard>(card: Card): Card =>
    card.id === id ? { ...card, mine: stanceOf(revise(interestOf(card))) } : card;
  patchPagedItems('discover', {}, reviseCard);
  patchRoute('getStartup', { params: { id } }, reviseCard);
  for (const list of INTEREST_LISTS) {
    // A row that no longer belongs is hidden rather than removed, so that Undo finds its place.
    patchPagedItems(LIST_ROUTES[list], {}, (row) => (row.id === id ? revise(row) : row));
  }
}

/** Revises a startup and adds it to the lists that it now belongs in. */
export function recordStance(seen: Interest, revise: Revise): void {
  const before = findCachedRow(seen.id) ?? seen;
  const after = revise(before);
  reviseCachedStance(seen.id, revise);
  for (const list of INTEREST_LISTS) {
    if (belongsIn(list, after) && !belongsIn(list, before)) {
      prependPagedItem(LIST_ROUTES[list], { query: { q: '' } }, after);
    }
  }
  markListsStale();
}

/** They are fetched when next shown. Fetching now would move rows under the person's finger. */
export function markListsStale(): void {
  for (const route of Object.values(LIST_ROUTES)) {
    void queryClient.invalidateQueries({ queryKey: routeKey(route), refetchType: 'none' });
  }
}
