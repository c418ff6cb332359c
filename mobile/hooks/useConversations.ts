import { anonymousLabel, type Conversation, type Thread } from '@founder-video/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { isDeadLink } from '@/services/apiError';
import { findPagedItem, readRoute } from '@/services/routeCache';
import { findCard } from '@/services/stanceCache';
import { useUser } from '@/store/session';
import { usePagedRoute, useRouteQuery, type PagedQuery } from './useRouteQuery';

/** Only an investor's conversations are kept on the phone: a founder's hold revealed names. */
export const useIsSaved = (): boolean => useUser().role === 'investor';

export const useConversationList = (): PagedQuery<Conversation> =>
  usePagedRoute('listConversations', undefined, { saved: useIsSaved() });

export const useUnreadCount = (): number => useRouteQuery('getUnreadCount').data?.count ?? 0;

export const useTeamChat = (): UseQueryResult<Conversation> => useRouteQuery('getTeamChat');

export function useConversation(id: string): UseQueryResult<Conversation> {
  const saved = useIsSaved();
  return useRouteQuery(
    'getConversation',
    { params: { id } },
    {
      saved,
      // A closed screen keeps no name that may be hidden by the time it opens again.
      ...(!saved && { gcTime: 0 }),
      placeholderData: () => findPagedItem('listConversations', (row) => row.id === id),
    },
  );
}

/** The name and poster of a startup that this phone has met. */
export function findKnownStartup(
  id: string,
): { name: string; posterUrl: string | null } | undefined {
  const thread = readRoute('getStartupThread', { params: { id } });
  return (
    (thread && { name: thread.title, posterUrl: thread.posterUrl }) ??
    readRoute('getStartup', { params: { id } }) ??
    findCard(id)
  );
}

export interface StartupThread {
  thread: Thread;
  /** Set while the server has not described the thread, which is then assumed to be new. */
  unconfirmed?: UseQueryResult<Thread>;
}

/** Always has a thread to show, so that a first message can be written offline. */
export function useStartupThread(startupId: string): StartupThread {
  const { country } = useUser();
  const query = useRouteQuery(
    'getStartupThread',
    { params: { id: startupId } },
    {
      saved: true,
      placeholderData: () =>
        findPagedItem('listConversations', (row) => row.startupId === startupId),
    },
  );
  if (query.data) return { thread: query.data };

  const startup = findKnownStartup(startupId);
  const thread: Thread = {
    id: null,
    kind: 'investor_founder',
    startupId,
    title: startup?.name ?? 'Founders',
    posterUrl: startup?.posterUrl ?? null,
    nameRevealed: false,
    investorLabel: anonymousLabel(country),
    unreadCount: 0,
    lastMessage: null,
    readOnly: isDeadLink(query.error) ? 'unavailable' : null,
    blockId: null,
  };
  return { thread, unconfirmed: query };
}
