import type { TabName } from '@/utils/roleRoutes';
import { useUnreadCount } from './useConversations';

/** The counts on the tab bar. */
export function useTabBadges(): Partial<Record<TabName, number>> {
  const unread = useUnreadCount();
  return { messages: unread, inbox: unread };
}
