import type { Update } from '@founder-video/contract';
import { findPagedItem, patchPagedItems, patchRoute } from './routeCache';

const LISTS = ['getFeed', 'listStartupUpdates', 'listLikedUpdates'] as const;

export function findListedUpdate(id: string): Update | undefined {
  return LISTS.map((list) => findPagedItem(list, (update) => update.id === id)).find(Boolean);
}

/** Returning null takes the update out of every list. */
export function patchListedUpdate(id: string, change: (update: Update) => Update | null): void {
  for (const list of LISTS) {
    patchPagedItems(list, {}, (update) => (update.id === id ? change(update) : update));
  }
}

export function patchUpdate(id: string, change: (update: Update) => Update): void {
  patchListedUpdate(id, change);
  patchRoute('getUpdate', { params: { id } }, change);
}

export function withLike(update: Update, liked: boolean): Update {
  if (update.liked === liked) return update;
  return { ...update, liked, likeCount: update.likeCount + (liked ? 1 : -1) };
}
