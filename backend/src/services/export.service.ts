import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import * as t from '../db/schema';

/** A person's rows, with listed columns only: the others can name someone else. */
function owned<Table extends PgTable>(
  table: Table,
  owner: PgColumn,
  names: (keyof Table['_']['columns'])[],
) {
  const columns = getTableColumns(table);
  const fields = Object.fromEntries(names.map((name) => [name, columns[name]!]));
  // Ids mean little to a reader, so a row about a startup also gets its name.
  const startup = columns.startupId && {
    startup: sql`(select name from startups where id = ${table}.startup_id)`,
  };
  return prepared((db) =>
    db
      .select({ ...fields, ...startup })
      .from(table as PgTable)
      .where(eq(owner, sql.placeholder('userId'))),
  );
}

const account = owned(t.users, t.users.id, [
  'id',
  'role',
  'email',
  'displayName',
  'country',
  'birthDate',
  'status',
  'suspensionReason',
  'createdAt',
]);

const notifications = owned(t.notificationPrefs, t.notificationPrefs.userId, [
  'newUpdate',
  'commentReply',
  'newMessage',
  'featured',
  'productNews',
  'pushToken',
]);

const LISTS = {
  signIns: owned(t.sessions, t.sessions.userId, ['createdAt']),
  follows: owned(t.follows, t.follows.userId, ['startupId', 'createdAt']),
  ratings: owned(t.ratings, t.ratings.userId, ['startupId', 'stars', 'updatedAt']),
  fundInterests: owned(t.fundInterests, t.fundInterests.userId, [
    'startupId',
    'level',
    'state',
    'updatedAt',
  ]),
  notes: owned(t.notes, t.notes.userId, ['startupId', 'text', 'updatedAt']),
  seenPitches: owned(t.seenPitches, t.seenPitches.userId, ['startupId']),
  likes: owned(t.likes, t.likes.userId, ['updateId', 'createdAt']),
  comments: owned(t.comments, t.comments.authorId, ['updateId', 'text', 'removed', 'createdAt']),
  conversations: owned(t.conversations, t.conversations.investorId, [
    'id',
    'startupId',
    'nameRevealed',
  ]),
  messages: owned(t.messages, t.messages.senderId, [
    'conversationId',
    'text',
    'quote',
    'createdAt',
  ]),
  updates: owned(t.updates, t.updates.authorId, ['id', 'text', 'removed', 'createdAt']),
  uploads: owned(t.media, t.media.uploaderId, ['id', 'type', 'size', 'updateId', 'createdAt']),
  blocks: (ctx: Context, { userId }: { userId: string }) =>
    ctx.db
      .selectDistinctOn([t.blocks.originId], {
        origin: t.blocks.origin,
        createdAt: t.blocks.createdAt,
      })
      .from(t.blocks)
      .where(eq(t.blocks.blockerId, userId)),
  reports: owned(t.reports, t.reports.reporterId, ['targetType', 'reason', 'note', 'createdAt']),
  notices: owned(t.notices, t.notices.userId, ['subject', 'reason', 'createdAt']),
};

export async function collectOwnData(
  ctx: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const lists = await Promise.all(
    Object.entries(LISTS).map(async ([name, select]) => [name, await select(ctx, { userId })]),
  );
  return {
    account: (await account(ctx, { userId }))[0],
    notifications: (await notifications(ctx, { userId }))[0],
    ...Object.fromEntries(lists),
  };
}
