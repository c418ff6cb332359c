// Keeps cached conversations right whichever screen is open, so it loads at sign-in.
import type { Message } from '@founder-video/contract';
import { useOpenThread } from '@/store/openThread';
import { toast } from '@/store/overlay';
import type { UnsentMessage } from '@/utils/threadRows';
import { markSeen, refreshConversation, refreshOverview } from './conversationCache';
import { onDelivered, onRefused } from './outbox';
import { queryClient } from './queryClient';
import {
  byId,
  findPagedItem,
  pagedKey,
  patchPagedItems,
  patchRoute,
  prependPagedItem,
  refreshRoute,
} from './routeCache';
import { onServerEvent } from './socket';

/** A message can come twice, by event and by answer, and the later copy may be the older news. */
function addMessage(message: Message): void {
  if (findPagedItem('listMessages', ({ id }) => id === message.id)) return;
  prependPagedItem('listMessages', byId(message.conversationId), message);
}

/** The first message gives a thread its id, and stays on screen while the thread is fetched. */
function openWith(message: Message, startupId: string): void {
  const queryKey = pagedKey('listMessages', byId(message.conversationId));
  if (queryClient.getQueryData(queryKey) === undefined) {
    const data = { pages: [{ items: [message], nextCursor: null }], pageParams: [undefined] };
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }
  patchRoute('getStartupThread', byId(startupId), (thread) =>
    thread.id ? thread : { ...thread, id: message.conversationId },
  );
}

function noteDelivery(message: Message): void {
  const { conversationId, text, mine, fromFounder, createdAt } = message;
  addMessage(message);
  // The row would show its earlier preview between "Pending" and the refetch.
  patchPagedItems('listConversations', {}, (row) =>
    row.id === conversationId && (row.lastMessage?.createdAt ?? '') < createdAt
      ? { ...row, lastMessage: { text, mine, fromFounder, createdAt } }
      : row,
  );
  refreshOverview();
}

function noteRefusal(_error: unknown, { input }: UnsentMessage): void {
  // The thread may have become read-only.
  void refreshRoute('getConversation');
  void refreshRoute('getStartupThread');
  const open = useOpenThread.getState().thread;
  const isOnScreen = [open?.id, open?.startupId].includes(input.params.id);
  if (!isOnScreen) toast('A message was not sent. You will find it in its conversation.');
}

onServerEvent('message:new', (message) => {
  addMessage(message);
  refreshOverview();
  // It may be a first message, sent from another phone.
  if (message.mine && message.position === 1) void refreshRoute('getStartupThread');
});
onServerEvent('message:read', markSeen);
onServerEvent('conversation:changed', ({ conversationId }) => refreshConversation(conversationId));
onDelivered('sendMessage', noteDelivery);
onDelivered('messageStartup', (message, { input }) => {
  openWith(message, input.params.id);
  noteDelivery(message);
});
onRefused('sendMessage', noteRefusal);
onRefused('messageStartup', noteRefusal);
