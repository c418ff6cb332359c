import type { ReadOnlyReason, Role } from '@founder-video/contract';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { hasRow } from '../db/prepared';
import { blocks, conversations, messages, startups, users } from '../db/schema';
import type { Viewer } from './session.service';
import { hasBlocked, startupIsLive } from './visibility';

// The conditions here read the viewer from placeholders, which `viewerValues` fills.
export const viewerId = sql.placeholder('viewerId');
export const viewerIsFounder = sql`${sql.placeholder('isFounder')}::boolean`;

export const viewerValues = (viewer: Viewer): Record<string, unknown> => ({
  viewerId: viewer.id,
  viewerStartupId: viewer.startupId,
  isFounder: viewer.role === 'founder',
});

export const isTeamChat = eq(conversations.kind, sql`'founder_team'`);

/** Also true of the conversation that a first message is about to open. */
const isWithInvestor = sql`${conversations.kind} is distinct from 'founder_team'`;

/** The conversations that each role takes part in. */
export const TAKES_PART: Record<Role, SQL> = {
  investor: eq(conversations.investorId, viewerId),
  founder: eq(conversations.startupId, sql.placeholder('viewerStartupId')),
  staff: isTeamChat,
};

/** One statement for each role, so that each gets its own index. */
export const perRole = <Statement>(
  build: (takesPart: SQL, role: Role) => Statement,
): Record<Role, Statement> => ({
  investor: build(TAKES_PART.investor, 'investor'),
  founder: build(TAKES_PART.founder, 'founder'),
  staff: build(TAKES_PART.staff, 'staff'),
});

const hasBlockedFromHere = (blockerId: SQLWrapper): SQL =>
  hasRow(
    sql`${blocks} where ${and(eq(blocks.blockerId, blockerId), eq(blocks.originId, conversations.id))}`,
  );

/**
 * Whether a block stands between two people in this conversation. One made from the conversation
 * itself also covers founders who joined later, and none applies in a team chat.
 */
export const blockedHere = (blockerId: SQLWrapper, otherId: SQLWrapper): SQL =>
  sql`(${isWithInvestor} and (${hasBlocked(blockerId, otherId)}
    or ((${blockerId} = ${conversations.investorId}) is true and ${hasBlockedFromHere(blockerId)})))`;

/** The viewer has blocked the whole other side, and the conversation leaves their list. */
export const viewerIsBlocking = sql<boolean>`case when ${viewerIsFounder}
  then ${hasBlocked(viewerId, conversations.investorId)} else ${hasBlockedFromHere(viewerId)} end`;

/** Every list, preview, count and receipt of messages goes by this. */
export const messageIsVisible = sql`(not ${messages.removed}
  and (${isTeamChat} or not ${hasBlocked(viewerId, messages.senderId)}))`;

export const messageIsUnread = sql`(${messages.readAt} is null
  and ${messages.fromFounder} <> ${viewerIsFounder} and ${messageIsVisible})`;

export const hasFounders = hasRow(sql`${users} where ${eq(users.startupId, startups.id)}`);

export const readOnlyReason = sql<ReadOnlyReason | null>`case
  when ${isWithInvestor} and not ${startupIsLive} then 'unavailable'
  when not ${hasFounders} then 'no_founders'
  when ${viewerIsBlocking} then 'blocking' end`;
