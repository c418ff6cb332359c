import type { Message, Page } from '@founder-video/contract';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './queryClient';
import { pagedKey, patchPages, refreshRoute } from './routeCache';

interface CachedQuery {
  queryKey: QueryKey;
  state: { data?: unknown };
}

const pagesOf = ({ state }: CachedQuery) =>
  (state.data as InfiniteData<Page<Message>> | undefined)?.pages ?? [];

/** Whether a query is a thread that has been paged back, whose refetch would walk every page. */
export const holdsHistory = (query: CachedQuery): boolean =>
  query.queryKey[0] === 'listMessages' && pagesOf(query).length > 1;

/** Keeps the newest page only, so that opening the thread again costs one request. */
export function forgetHistory(id: string): void {
  const queryKey = pagedKey('listMessages', { params: { id } });
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query || query.isActive() || !holdsHistory(query)) return;
  query.setState({ data: { pages: pagesOf(query).slice(0, 1), pageParams: [undefined] } });
}

async function readAfter(position: number, params: { id: string }): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await api('listMessages', { params, query: { cursor } });
    messages.push(...items.filter((message) => message.position > position));
    const hasMore = items.every((message) => message.position > position + 1);
    cursor = (hasMore && nextCursor) || undefined;
  } while (cursor);
  return messages;
}

/** Reads a thread again down to where its older pages begin, and leaves those as they are. */
async function catchUpThread(query: Query): Promise<void> {
  const input = query.queryKey[1] as { params: { id: string } };
  const [newest, older] = pagesOf(query);
  const { dataUpdatedAt } = query.state;
  const fresh = await readAfter(older?.items[0]?.position ?? 0, input.params).catch(() => null);
  // After a failure, or beside another fetch, only the whole thread is sure to be right.
  const isOvertaken = query.state.dataUpdatedAt !== dataUpdatedAt || !holdsHistory(query);
  if (!fresh || isOvertaken || query.state.fetchStatus !== 'idle') {
    return refreshRoute('listMessages', input);
  }

  // Events may have brought messages and receipts since the server answered.
  const replaced = new Set([...(newest?.items ?? []), ...fresh].map(({ id }) => id));
  patchPages('listMessages', input, (items, pageIndex) => {
    if (pageIndex > 0) return items;
    const seen = new Set(items.filter((message) => message.seen).map(({ id }) => id));
    return [
      ...items.filter(({ id }) => !replaced.has(id)),
      ...fresh.map((message) => (seen.has(message.id) ? { ...message, seen: true } : message)),
    ];
  });
}

export function catchUpLongThreads(): void {
  for (const thread of queryClient.getQueryCache().findAll({ predicate: holdsHistory })) {
    void catchUpThread(thread);
  }
}
