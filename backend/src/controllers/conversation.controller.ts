import * as conversations from '../services/conversation.service';
import * as messages from '../services/message.service';
import { sendMessage } from '../services/send-message.service';
import { mapPage } from '../utils/paging';
import { messageView, threadView } from '../views/conversation.view';
import type { Handler } from './handler';

export const list: Handler<'listConversations'> = async ({ ctx, viewer, query }) =>
  mapPage(await conversations.listConversations(ctx, viewer, query.cursor), (row) =>
    threadView(row, viewer.role),
  );

export const countUnread: Handler<'getUnreadCount'> = async ({ ctx, viewer }) => ({
  count: await conversations.countUnread(ctx, viewer),
});

export const get: Handler<'getConversation'> = async ({ ctx, viewer, params }) =>
  threadView(await conversations.getConversation(ctx, viewer, params.id), viewer.role);

export const getWithStartup: Handler<'getStartupThread'> = async ({ ctx, viewer, params }) =>
  threadView(await conversations.getStartupThread(ctx, viewer, params.id), viewer.role);

export const getTeamChat: Handler<'getTeamChat'> = async ({ ctx, viewer }) =>
  threadView(await conversations.getTeamChat(ctx, viewer), viewer.role);

export const reveal: Handler<'setNameRevealed'> = async ({ ctx, viewer, params, body }) =>
  threadView(
    await conversations.setNameRevealed(ctx, viewer, params.id, body.nameRevealed),
    viewer.role,
  );

export const listMessages: Handler<'listMessages'> = async ({ ctx, viewer, params, query }) =>
  mapPage(await messages.listMessages(ctx, viewer, params.id, query.cursor), (message) =>
    messageView(message, viewer.id),
  );

export const send: Handler<'sendMessage'> = async ({ ctx, viewer, params, body }) =>
  messageView(await sendMessage(ctx, viewer, { conversationId: params.id }, body), viewer.id);

export const sendToStartup: Handler<'messageStartup'> = async ({ ctx, viewer, params, body }) =>
  messageView(await sendMessage(ctx, viewer, { startupId: params.id }, body), viewer.id);

export const markRead: Handler<'markConversationRead'> = ({ ctx, viewer, params, body }) =>
  messages.markRead(ctx, viewer, params.id, body.position);
