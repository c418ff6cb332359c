import type { Message, Thread } from '@founder-video/contract';
import { useEffect, useMemo } from 'react';
import { isTemporary } from '@/services/apiError';
import { markSeen } from '@/services/conversationCache';
import { forgetHistory, holdsHistory } from '@/services/threadHistory';
import { useOpenThread } from '@/store/openThread';
import { useUser } from '@/store/session';
import { threadRows, type ThreadRow } from '@/utils/threadRows';
import { useIsSaved } from './useConversations';
import { useIsOnline } from './useIsOnline';
import { useAddressOf, useUnsentMessages } from './useMessageDraft';
import { useIsScreenVisible } from './usePlayback';
import { usePagedRoute, useRouteMutation, type PagedQuery } from './useRouteQuery';

export function useMessages(thread: Thread): { query: PagedQuery<Message>; rows: ThreadRow[] } {
  const { id } = thread;
  const query = usePagedRoute(
    'listMessages',
    { params: { id: id ?? '' } },
    {
      saved: useIsSaved(),
      enabled: id !== null,
      // A long thread has its own way to catch up, which leaves its history unread.
      refetchOnWindowFocus: (cached) => !holdsHistory(cached),
      refetchOnReconnect: (cached) => !holdsHistory(cached),
    },
  );
  const address = useAddressOf(thread);
  const unsent = useUnsentMessages();
  const rows = useMemo(
    () =>
      threadRows(
        query.items,
        unsent.filter(({ input }) => input.params.id === address),
      ),
    [query.items, unsent, address],
  );
  useEffect(() => (id ? () => forgetHistory(id) : undefined), [id]);
  return { query, rows };
}

/** Marks the other side's messages as seen, but only while the newest are really before the reader. */
export function useReadReceipts(thread: Thread, rows: ThreadRow[], isAtEnd: boolean): void {
  const { id, startupId } = thread;
  const byFounder = useUser().role === 'founder';
  const isInFront = useIsScreenVisible();
  const isOnline = useIsOnline();
  const position = rows.find(({ message }) => message?.fromFounder === !byFounder && !message.seen)
    ?.message?.position;

  const { mutate } = useRouteMutation('markConversationRead', {
    retry: (failures, error) => isTemporary(error) && failures < 3,
    onSuccess: (_, { params, body }) => markSeen({ conversationId: params.id, ...body, byFounder }),
  });

  useEffect(() => {
    if (id && position && isInFront && isAtEnd && isOnline) {
      mutate({ params: { id }, body: { position } });
    }
  }, [id, position, isInFront, isAtEnd, isOnline, mutate]);

  useEffect(() => {
    if (!isInFront) return;
    const open = { id, startupId };
    useOpenThread.setState({ thread: open });
    return () =>
      useOpenThread.setState((state) => (state.thread === open ? { thread: null } : state));
  }, [id, startupId, isInFront]);
}
