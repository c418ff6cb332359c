import type { Page } from '@founder-video/contract';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { notices, type NoticeRow } from '../db/schema';
import { olderThanCursor, PAGE_LIMIT, readTimeCursor, toPage } from '../utils/paging';
import { found } from '../utils/refusal';

const own = eq(notices.userId, sql.placeholder('userId'));

const selectUnread = prepared((db) =>
  db
    .select()
    .from(notices)
    .where(and(own, isNull(notices.readAt), olderThanCursor(notices.createdAt, notices.id)))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(PAGE_LIMIT),
);

export async function listUnread(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<NoticeRow>> {
  const rows = await selectUnread(ctx, { userId, ...readTimeCursor(cursor) });
  return toPage(rows, (notice) => [notice.createdAt, notice.id]);
}

const updateRead = prepared((db) =>
  db
    .update(notices)
    .set({ readAt: sql`coalesce(${notices.readAt}, now())` })
    .where(and(own, eq(notices.id, sql.placeholder('id'))))
    .returning({ id: notices.id }),
);

export async function markRead(ctx: Context, userId: string, id: string): Promise<void> {
  found((await updateRead(ctx, { userId, id }))[0], 'notice');
}
