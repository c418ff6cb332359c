import type { Page } from '@founder-video/contract';
import { and, count, desc, eq, isNotNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { hasRow, literal, opaque, prepared } from '../db/prepared';
import { blocks, conversations, messages, STAFF_INBOX, startups, users } from '../db/schema';
import {
  olderThanCursor,
  OWN_PAGE_LIMIT,
  PAGE_LIMIT,
  readTimeCursor,
  toPage,
} from '../utils/paging';
import { fieldRefusal, found } from '../utils/refusal';
import type { ThreadRow } from '../views/conversation.view';
import {
  hasFounders,
  isTeamChat,
  messageIsUnread,
  messageIsVisible,
  perRole,
  readOnlyReason,
  TAKES_PART,
  viewerId,
  viewerIsBlocking,
  viewerValues,
} from './conversation-access';
import { announceChanged, emitChanged } from './conversation-events.service';
import type { Viewer } from './session.service';
import { startupIsLive } from './visibility';

const PREVIEW_LENGTH = 140;
const UNREAD_CAP = 100;

const investor = alias(users, 'investor');
const inConversation = eq(messages.conversationId, conversations.id);

const columns = {
  id: conversations.id,
  kind: conversations.kind,
  lastMessageAt: conversations.lastMessageAt,
  startupId: startups.id,
  startupName: startups.name,
  pitchMediaId: sql<string | null>`case when ${startupIsLive} then ${startups.pitchMediaId} end`,
  investorCountry: investor.country,
  // A name that is not revealed never leaves the database.
  revealedName: sql<string | null>`case when ${conversations.nameRevealed}
    then nullif(${investor.displayName}, '') end`,
  unreadCount: sql<number>`(select count(*)::int from ${messages}
    where ${inConversation} and ${messageIsUnread})`,
  lastMessage: sql<ThreadRow['lastMessage']>`(select json_build_object(
      'text', left(${messages.text}, ${literal(PREVIEW_LENGTH)}),
      'mine', ${eq(messages.senderId, viewerId)},
      'fromFounder', ${messages.fromFounder},
      'createdAt', ${messages.createdAt})
    from ${messages} where ${inConversation} and ${messageIsVisible}
    order by ${desc(messages.position)} limit 1)`,
  readOnly: readOnlyReason,
  blockId: sql<string | null>`(select min(${blocks.id}::text) from ${blocks}
    where ${eq(blocks.blockerId, viewerId)} and ${eq(blocks.originId, conversations.id)})`,
};

const conversationsWhere = (db: Database, ...conditions: (SQL | undefined)[]) =>
  db
    .select(columns)
    .from(conversations)
    .innerJoin(startups, eq(startups.id, conversations.startupId))
    .leftJoin(investor, eq(investor.id, conversations.investorId))
    // A first message may have been in flight while its sender's account closed.
    .where(and(sql`${investor.status} is distinct from 'closing'`, ...conditions));

const selectPage = perRole((takesPart, role) =>
  prepared((db) =>
    conversationsWhere(
      db,
      takesPart,
      // A team chat has two sides once its startup has a founder.
      role === 'staff'
        ? or(sql`${conversations.lastPosition} > 0`, hasFounders)
        : and(not(isTeamChat), not(viewerIsBlocking)),
      olderThanCursor(conversations.lastMessageAt, conversations.id),
    )
      .orderBy(desc(conversations.lastMessageAt), desc(conversations.id))
      .limit(role === 'staff' ? PAGE_LIMIT : OWN_PAGE_LIMIT),
  ),
);

type ConversationRow = ThreadRow & { id: string };

export async function listConversations(
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<ConversationRow>> {
  const values = { ...viewerValues(viewer), ...readTimeCursor(cursor) };
  return toPage(await selectPage[viewer.role](ctx, values), (row) => [row.lastMessageAt, row.id]);
}

const byId = eq(conversations.id, sql.placeholder('id'));

const selectOne = perRole((takesPart) => prepared((db) => conversationsWhere(db, takesPart, byId)));

export async function getConversation(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<ConversationRow> {
  const [row] = await selectOne[viewer.role](ctx, { ...viewerValues(viewer), id });
  return found(row, 'conversation');
}

const selectTeamChat = prepared((db) => conversationsWhere(db, TAKES_PART.founder, isTeamChat));

export const getTeamChat = async (ctx: Context, viewer: Viewer): Promise<ConversationRow> =>
  found((await selectTeamChat(ctx, viewerValues(viewer)))[0], 'team chat');

const selectStartupThread = prepared((db) =>
  db
    .select(columns)
    .from(startups)
    .innerJoin(investor, and(eq(investor.id, viewerId), ne(investor.status, 'closing')))
    .leftJoin(conversations, and(eq(conversations.startupId, startups.id), TAKES_PART.investor))
    .where(
      and(
        eq(startups.id, sql.placeholder('startupId')),
        or(startupIsLive, isNotNull(conversations.id)),
      ),
    ),
);

export async function getStartupThread(
  ctx: Context,
  viewer: Viewer,
  startupId: string,
): Promise<ThreadRow> {
  const [row] = await selectStartupThread(ctx, { ...viewerValues(viewer), startupId });
  return found(row, 'startup');
}

const selectUnread = prepared((db) =>
  db.select({ count: count() }).from(sql`(select from ${messages}
    where ${eq(messages.inbox, opaque('inbox', 'uuid'))} and ${messages.readAt} is null
      and ${hasRow(sql`${conversations}
        where ${and(inConversation, messageIsUnread, not(viewerIsBlocking))}`)}
    limit ${literal(UNREAD_CAP)}) as unread`),
);

export async function countUnread(ctx: Context, viewer: Viewer): Promise<number> {
  const inbox = { investor: viewer.id, founder: viewer.startupId, staff: STAFF_INBOX }[viewer.role];
  return (await selectUnread(ctx, { ...viewerValues(viewer), inbox }))[0]!.count;
}

const nameRevealed = sql`${sql.placeholder('nameRevealed')}::boolean`;

const updateReveal = prepared((db) =>
  db
    .update(conversations)
    .set({ nameRevealed })
    .from(users)
    .where(
      and(
        byId,
        TAKES_PART.investor,
        eq(users.id, conversations.investorId),
        ne(conversations.nameRevealed, nameRevealed),
        or(not(nameRevealed), ne(users.displayName, '')),
      ),
    )
    .returning({ id: conversations.id, startupId: conversations.startupId }),
);

export async function setNameRevealed(
  ctx: Context,
  viewer: Viewer,
  id: string,
  nameRevealed: boolean,
): Promise<ConversationRow> {
  const [changed] = await updateReveal(ctx, { ...viewerValues(viewer), id, nameRevealed });
  if (changed) emitChanged(ctx, [{ ...changed, investorId: viewer.id }]);
  const conversation = await getConversation(ctx, viewer, id);
  if (nameRevealed && !changed && conversation.revealedName === null) {
    throw fieldRefusal('invalid', 'displayName', 'Enter a display name before you reveal it.');
  }
  return conversation;
}

/**
 * Shows a new name where it is revealed, and nowhere else: an event in an anonymous conversation
 * would link it to this person. An emptied name ends every reveal, so that the next is not shown unasked.
 */
export async function followRename(ctx: Context, userId: string, name: string): Promise<void> {
  const revealed = and(eq(conversations.investorId, userId), eq(conversations.nameRevealed, true));
  if (name) return announceChanged(ctx, revealed);
  const hidden = ctx.db.update(conversations).set({ nameRevealed: false }).where(revealed);
  emitChanged(ctx, await hidden.returning());
}
