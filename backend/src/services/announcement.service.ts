import type { RouteRequest } from '@founder-video/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { announcements, type AnnouncementRow } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { found } from '../utils/refusal';
import type { Viewer } from './session.service';
import { logStaffAction } from './staff-log.service';

export const announce = (
  ctx: Context,
  staff: Viewer,
  news: RouteRequest<'announce'>['body'],
): Promise<AnnouncementRow> =>
  inTransaction(ctx, async (ctx) => {
    const [created] = await ctx.db
      .insert(announcements)
      .values(news)
      .onConflictDoNothing()
      .returning();
    if (!created) {
      const repeated = eq(announcements.clientId, news.clientId);
      return found((await ctx.db.select().from(announcements).where(repeated))[0], 'news');
    }
    await enqueue(ctx, 'notify', {
      kind: 'productNews',
      subjectId: created.id,
      audience: 'everyone',
    });
    await logStaffAction(ctx, staff, { action: 'announce', subjectId: created.id });
    return created;
  });

const selectAnnouncement = prepared((db) =>
  db
    .select()
    .from(announcements)
    .where(eq(announcements.id, sql.placeholder('id'))),
);

export const getAnnouncement = async (ctx: Context, id: string): Promise<AnnouncementRow> =>
  found((await selectAnnouncement(ctx, { id }))[0], 'news');
