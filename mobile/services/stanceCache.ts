import type { Interest, StartupCard } from '@founder-video/contract';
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

export function findListedRow(id: string): Interest | undefined {
  return INTEREST_LISTS.map((list) =>
    findPagedItem(LIST_ROUTES[list], (row) => row.id === id),
  ).find(Boolean);
}

export function findCard(id: string): StartupCard | undefined {
  return findPagedItem('discover', (card) => card.id === id);
}

/** The fullest record of a startup that the cache has. */
export function findCachedRow(id: string): Interest | undefined {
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
