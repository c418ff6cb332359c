import type { BlockOrigin, BlockTarget, Page } from '@founder-video/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { blocks } from '../db/schema';
import { PAGE_LIMIT, readTimeCursor, toPage } from '../utils/paging';
import { found, Refusal } from '../utils/refusal';
import type { ShownBlock } from '../views/block.view';
import { findAuthored } from './authored.service';
import { standingIn } from './participants.service';
import type { Viewer } from './session.service';

const NOBODY_LEFT = 'There is nobody left here to block.';

async function otherSideOf(ctx: Context, viewer: Viewer, id: string): Promise<string[]> {
  const { isTeamChat, others } = await standingIn(ctx, viewer, { conversationId: id });
  if (isTeamChat) throw new Refusal('invalid', 'The platform team cannot be blocked.');
  const isFounder = viewer.role === 'founder';
  return others.filter((other) => other.isFounder !== isFounder).map((other) => other.id);
}

async function peopleBehind(
  ctx: Context,
  viewer: Viewer,
  origin: BlockOrigin,
  originId: string,
): Promise<string[]> {
  if (origin === 'conversation') return otherSideOf(ctx, viewer, originId);
  const { author } = found(await findAuthored(ctx, viewer, origin, originId), origin);
  if (author?.id === viewer.id) throw new Refusal('invalid', 'You cannot block yourself.');
  return author ? [author.id] : [];
}

// Blocking a team takes a row for each founder, and the rows of one origin are listed as one.
const firstId = sql<string>`min(${blocks.id}::text)`;
const firstAt = sql`min(${blocks.createdAt})`.mapWith(blocks.createdAt);
const ownBlocks = eq(blocks.blockerId, sql.placeholder('viewerId'));
const listed = (db: Database) =>
  db.select({ id: firstId, origin: blocks.origin, createdAt: firstAt }).from(blocks);

const selectByOrigin = prepared((db) =>
  listed(db)
    .where(and(ownBlocks, eq(blocks.originId, sql.placeholder('originId'))))
    .groupBy(blocks.origin),
);

/** The answer depends on the origin alone, never on whether the person was blocked before. */
export async function block(
  ctx: Context,
  viewer: Viewer,
  { conversationId, commentId, updateId }: BlockTarget,
): Promise<ShownBlock> {
  const origin: BlockOrigin = conversationId ? 'conversation' : commentId ? 'comment' : 'update';
  const originId = (conversationId ?? commentId ?? updateId)!;
  const people = await peopleBehind(ctx, viewer, origin, originId);
  if (people.length === 0) throw new Refusal('conflict', NOBODY_LEFT);

  await ctx.db
    .insert(blocks)
    .values(people.map((blockedId) => ({ blockerId: viewer.id, blockedId, origin, originId })))
    .onConflictDoNothing();
  return found((await selectByOrigin(ctx, { viewerId: viewer.id, originId }))[0], 'block');
}

const selectPage = prepared((db) =>
  listed(db)
    .where(ownBlocks)
    .groupBy(blocks.originId, blocks.origin)
    .having(
      sql`(${firstAt}, ${firstId})
        < (${sql.placeholder('cursorAt')}::timestamptz, ${sql.placeholder('cursorId')}::text)`,
    )
    .orderBy(desc(firstAt), desc(firstId))
    .limit(PAGE_LIMIT),
);

export async function listBlocks(
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<ShownBlock>> {
  const rows = await selectPage(ctx, { viewerId: viewer.id, ...readTimeCursor(cursor) });
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

export async function unblock(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const isOwn = eq(blocks.blockerId, viewer.id);
  const [row] = await ctx.db
    .select({ originId: blocks.originId })
    .from(blocks)
    .where(and(isOwn, eq(blocks.id, id)));
  const { originId } = found(row, 'block');
  // Blocking and unblocking in turn shows which comments belong to which conversation.
  if (viewer.role === 'founder') await ctx.limiter.consume('founderUnblock', viewer.id);
  await ctx.db.delete(blocks).where(and(isOwn, eq(blocks.originId, originId)));
}
