import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import * as t from '../db/schema';

const userId = sql.placeholder('userId');

/** A person's rows as JSON, with listed columns only: the others can name someone else. */
function owned<Table extends PgTable>(
  table: Table,
  owner: PgColumn,
  names: (keyof Table['_']['columns'] & string)[],
  distinctBy?: PgColumn,
): SQL<object[]> {
  const columns = getTableColumns(table);
  const fields = names.map((name) => sql`${columns[name]} as ${sql.identifier(name)}`);
  // Ids mean little to a reader, so a row about a startup also gets its name.
  if (columns.startupId) {
    fields.push(sql`(select name from startups where id = ${table}.startup_id) as startup`);
  }
  return sql`(select coalesce(json_agg(own), '[]') from (
    select ${distinctBy && sql`distinct on (${distinctBy})`} ${sql.join(fields, sql`, `)}
    from ${table} where ${eq(owner, userId)}) as own)`;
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
  blocks: owned(t.blocks, t.blocks.blockerId, ['origin', 'createdAt'], t.blocks.originId),
  reports: owned(t.reports, t.reports.reporterId, ['targetType', 'reason', 'note', 'createdAt']),
  notices: owned(t.notices, t.notices.userId, ['subject', 'reason', 'createdAt']),
};

// One statement, so that every list is from the same moment.
const selectOwnData = prepared((db) =>
  db
    .select({ account: sql`${account} -> 0`, notifications: sql`${notifications} -> 0`, ...LISTS })
    .from(sql`(select) as nothing`),
);

export const collectOwnData = async (
  ctx: Context,
  userId: string,
): Promise<Record<string, unknown>> => (await selectOwnData(ctx, { userId }))[0]!;
