import type { ServerEvent, Thread } from '@founder-video/contract';
import { byId, forgetRoute, patchPagedItems, patchRoute, refreshRoute } from './routeCache';

export function refreshOverview(): void {
  void refreshRoute('listConversations');
  void refreshRoute('getUnreadCount');
  void refreshRoute('getTeamChat');
}

export function markSeen({
  conversationId,
  position,
  byFounder,
}: ServerEvent<'message:read'>): void {
  patchPagedItems('listMessages', byId(conversationId), (message) =>
    !message.seen && message.fromFounder !== byFounder && message.position <= position
      ? { ...message, seen: true }
      : message,
  );
  refreshOverview();
}

/** Puts a conversation as the server has just described it on every screen. */
export function showThread(thread: Thread & { id: string }): void {
  patchRoute('getConversation', byId(thread.id), () => thread);
  patchRoute('getStartupThread', byId(thread.startupId), () => thread);
  patchPagedItems('listConversations', {}, (row) => (row.id === thread.id ? thread : row));
}

export function refreshConversation(id: string): void {
  // These may hold a name that has been hidden.
  forgetRoute('getConversation', byId(id));
  forgetRoute('listConversations');
  void refreshRoute('getConversation', byId(id));
  void refreshRoute('getStartupThread');
  void refreshRoute('listMessages', byId(id));
  refreshOverview();
}
