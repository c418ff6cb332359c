import { z } from 'zod';
import { idParams, idSchema, requiredText, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { pageOf, pageQuery } from './paging';
import type { RouteTable } from './route';

export const CONVERSATION_KINDS = ['investor_founder', 'founder_team'] as const;

export const PLATFORM_TEAM = 'Platform team';

/** Why a thread takes no new messages. Being blocked is not among them: only a send tells that. */
export const READ_ONLY_REASONS = {
  unavailable: 'This startup is unavailable, so this conversation is read-only.',
  no_founders: 'This startup has no founders here any more, so it takes no new messages.',
  blocking: 'You have blocked this conversation. Unblock it to write again.',
} as const;
export type ReadOnlyReason = keyof typeof READ_ONLY_REASONS;

export const quoteSchema = z.object({
  section: requiredText('A quoted section', LIMITS.shortText),
  text: requiredText('A quote', LIMITS.shortText),
});
export type Quote = z.infer<typeof quoteSchema>;

const POSITION_ERROR = 'That is not the position of a message.';
export const positionSchema = z.int32({ error: POSITION_ERROR }).min(1, POSITION_ERROR);

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Rises through a conversation in the order that everyone sees. */
  position: positionSchema,
  text: z.string(),
  quote: quoteSchema.nullable(),
  fromFounder: z.boolean(),
  /** The founder or member of staff who wrote it. An investor's name is never on a message. */
  author: z.string().nullable(),
  mine: z.boolean(),
  /** Null for everyone but the sender. */
  clientId: idSchema.nullable(),
  seen: z.boolean(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z.object({
  clientId: idSchema,
  text: requiredText('A message', LIMITS.message),
  quote: quoteSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  kind: z.enum(CONVERSATION_KINDS),
  startupId: idSchema,
  /** The other side, as the viewer may know it. */
  title: z.string(),
  posterUrl: z.string().nullable(),
  nameRevealed: z.boolean(),
  /** Exactly what the founders see of the investor; null in a team chat. */
  investorLabel: z.string().nullable(),
  unreadCount: z.number(),
  /** Its text is cut to the length of a preview. */
  lastMessage: messageSchema
    .pick({ text: true, mine: true, fromFounder: true, createdAt: true })
    .nullable(),
  readOnly: z.enum(Object.keys(READ_ONLY_REASONS) as ReadOnlyReason[]).nullable(),
  /** The viewer's block, if it was made from this conversation. */
  blockId: idSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** A conversation, or with a null id the one that a first message would open. */
export const threadSchema = conversationSchema.extend({ id: idSchema.nullable() });
export type Thread = z.infer<typeof threadSchema>;

export const conversationEvents = {
  'message:new': messageSchema,
  /** The reading side has seen the other side's messages up to `position`. */
  'message:read': z.object({
    conversationId: idSchema,
    position: positionSchema,
    byFounder: z.boolean(),
  }),
  /** Its title, state or earlier messages differ now, or it is gone: read it again. */
  'conversation:changed': z.object({ conversationId: idSchema }),
};

export const conversationRoutes = {
  listConversations: {
    method: 'get',
    path: '/conversations',
    summary: 'Your conversations between investor and founders; for staff, the team chats',
    query: pageQuery,
    response: pageOf(conversationSchema),
  },
  getUnreadCount: {
    method: 'get',
    path: '/messages/unread',
    summary: 'How many messages wait for you, counted up to 100',
    response: z.object({ count: z.number() }),
  },
  getConversation: {
    method: 'get',
    path: '/conversations/:id',
    summary: 'One conversation',
    params: idParams,
    response: conversationSchema,
  },
  getStartupThread: {
    method: 'get',
    path: '/startups/:id/conversation',
    summary: 'Your conversation with a startup; its id is null before the first message',
    params: idParams,
    response: threadSchema,
  },
  getTeamChat: {
    method: 'get',
    path: '/founder/team-chat',
    summary: "Your startup's conversation with the platform team",
    response: conversationSchema,
  },
  listMessages: {
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'The messages of a conversation, newest first',
    params: idParams,
    query: pageQuery,
    response: pageOf(messageSchema),
  },
  messageStartup: {
    method: 'post',
    path: '/startups/:id/messages',
    summary: "Write to a startup's founders; the first message opens the conversation",
    params: idParams,
    body: newMessageSchema,
    response: messageSchema,
    status: 201,
  },
  sendMessage: {
    method: 'post',
    path: '/conversations/:id/messages',
    summary: 'Write in a conversation',
    params: idParams,
    body: newMessageSchema,
    response: messageSchema,
    status: 201,
  },
  markConversationRead: {
    method: 'put',
    path: '/conversations/:id/read',
    summary: "Mark the other side's messages as seen, up to a position",
    params: idParams,
    body: z.object({ position: positionSchema }),
  },
  setNameRevealed: {
    method: 'put',
    path: '/conversations/:id/reveal',
    summary: "Show your display name to this startup's founders, or hide it again",
    params: idParams,
    body: z.object({ nameRevealed: z.boolean({ error: 'nameRevealed must be true or false.' }) }),
    response: conversationSchema,
  },
} satisfies RouteTable;
