import { CONVERSATION_KINDS } from '@founder-video/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { belongsTo, instant, instantNow, randomId } from './columns';
import { startups } from './startups';

export const conversationKind = pgEnum('conversation_kind', CONVERSATION_KINDS);

export const conversations = pgTable(
  'conversations',
  {
    id: randomId(),
    kind: conversationKind().notNull(),
    startupId: belongsTo(() => startups.id),
    investorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    nameRevealed: boolean().notNull().default(false),
    /** The position of the newest message. Raising it puts concurrent sends in one order. */
    lastPosition: integer().notNull().default(0),
    lastMessageAt: instantNow(),
  },
  (t) => [
    unique().on(t.investorId, t.startupId),
    uniqueIndex('one_team_chat_per_startup')
      .on(t.startupId)
      .where(sql`${t.kind} = 'founder_team'`),
    index().on(t.investorId, t.lastMessageAt, t.id),
    index().on(t.startupId, t.lastMessageAt, t.id),
    index()
      .on(t.lastMessageAt, t.id)
      .where(sql`${t.kind} = 'founder_team'`),
    check(
      'investor_matches_kind',
      sql`(${t.kind} = 'investor_founder') = (${t.investorId} is not null)`,
    ),
  ],
);
export type ConversationRow = typeof conversations.$inferSelect;

export const STAFF_INBOX = '00000000-0000-0000-0000-000000000000';

export const messages = pgTable(
  'messages',
  {
    id: randomId(),
    conversationId: belongsTo(() => conversations.id),
    position: integer().notNull(),
    senderId: belongsTo(() => users.id),
    /** Written by the startup's side, rather than by the investor or staff. */
    fromFounder: boolean().notNull(),
    clientId: uuid().notNull().defaultRandom(),
    text: text().notNull(),
    quote: jsonb().$type<{ section: string; text: string }>(),
    removed: boolean().notNull().default(false),
    createdAt: instantNow(),
    readAt: instant(),
    /** The reading side, set by a trigger: the startup, the investor, or `STAFF_INBOX`. */
    inbox: uuid(),
  },
  (t) => [
    unique().on(t.conversationId, t.position),
    unique().on(t.senderId, t.clientId),
    index()
      .on(t.conversationId, t.fromFounder)
      .where(sql`${t.readAt} is null`),
    index()
      .on(t.inbox)
      .where(sql`${t.readAt} is null`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
