import type { Page } from '@founder-video/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import * as t from '../db/schema';
import { inTransaction } from '../db/transaction';
import { rooms } from '../socket/realtime';
import { mapPage, newerThanCursor, PAGE_LIMIT, readTimeCursor, toPage } from '../utils/paging';
import { found, Refusal } from '../utils/refusal';
import { announceChanged } from './conversation-events.service';
import type { Viewer } from './session.service';
import { logStaffAction } from './staff-log.service';
import { announceStanding, suspendStartup } from './standing.service';
import { suspendUser } from './suspension.service';

const { reports } = t;
const isOpen = eq(reports.state, 'open');

export type OpenReportRow = t.ReportRow & { media: t.MediaRow[] };

const selectOpenReports = prepared((db) =>
  db
    .select()
    .from(reports)
    .where(and(isOpen, newerThanCursor(reports.createdAt, reports.id)))
    .orderBy(reports.createdAt, reports.id)
    .limit(PAGE_LIMIT),
);

export async function listOpenReports(ctx: Context, cursor?: string): Promise<Page<OpenReportRow>> {
  const rows = await selectOpenReports(ctx, readTimeCursor(cursor, 'oldestFirst'));
  const ids = rows.flatMap((report) => report.snapshot.mediaIds);
  const media = ids.length
    ? await ctx.db.select().from(t.media).where(inArray(t.media.id, ids))
    : [];
  return mapPage(
    toPage(rows, (report) => [report.createdAt, report.id]),
    (report) => ({
      ...report,
      media: report.snapshot.mediaIds.flatMap((id) => media.filter((item) => item.id === id)),
    }),
  );
}

/** Closes a report and acts on it, at most once however many people try. */
const resolve = (
  ctx: Context,
  id: string,
  state: 'dismissed' | 'actioned',
  act: (ctx: Context, report: t.ReportRow) => Promise<void>,
): Promise<t.ReportRow> =>
  inTransaction(ctx, async (ctx) => {
    const [row] = await ctx.db.select().from(reports).where(eq(reports.id, id)).for('update');
    const report = found(row, 'report');
    if (report.state !== 'open') throw new Refusal('conflict', 'This report was already handled.');
    await ctx.db.update(reports).set({ state }).where(eq(reports.id, id));
    await act(ctx, report);
    return report;
  });

export async function dismissReport(ctx: Context, staff: Viewer, id: string): Promise<void> {
  await resolve(ctx, id, 'dismissed', (ctx) =>
    logStaffAction(ctx, staff, { action: 'dismiss_report', subjectId: id }),
  );
}

const REMOVABLE = { comment: t.comments, update: t.updates, message: t.messages };

async function removeContent(
  ctx: Context,
  staff: Viewer,
  { targetType, targetId, authorId, snapshot }: t.ReportRow,
  reason: string,
): Promise<void> {
  if (targetType === 'user') {
    throw new Refusal(
      'invalid',
      'This report is about a person, so there is no content to remove.',
    );
  }
  if (targetType === 'startup') return suspendStartup(ctx, staff, targetId, reason);

  const table = REMOVABLE[targetType];
  const removed = await ctx.db
    .update(table)
    .set({ removed: true })
    .where(and(eq(table.id, targetId), eq(table.removed, false)))
    .returning({ id: table.id });
  if (removed.length > 0 && authorId) {
    const subject = `Your ${targetType} was removed (${snapshot.startupName})`;
    await ctx.db.insert(t.notices).values({ userId: authorId, subject, reason });
  }
  await logStaffAction(ctx, staff, { action: `remove_${targetType}`, subjectId: targetId, reason });
}

export async function removeReported(
  ctx: Context,
  staff: Viewer,
  id: string,
  reason: string,
): Promise<void> {
  const report = await resolve(ctx, id, 'actioned', (ctx, report) =>
    removeContent(ctx, staff, report, reason),
  );
  // Other reports of the same thing are answered by its removal too.
  const sameTarget = and(
    eq(reports.targetId, report.targetId),
    eq(reports.targetType, report.targetType),
  );
  await ctx.db.update(reports).set({ state: 'actioned' }).where(and(isOpen, sameTarget));
  if (report.targetType === 'startup') await announceStanding(ctx, report.targetId);
  if (report.targetType === 'message') {
    const thread = ctx.db
      .select({ id: t.messages.conversationId })
      .from(t.messages)
      .where(eq(t.messages.id, report.targetId));
    await announceChanged(ctx, inArray(t.conversations.id, thread));
  }
  if (report.authorId) ctx.realtime.emit([rooms.user(report.authorId)], 'notice:new', {});
}

export async function suspendReported(
  ctx: Context,
  staff: Viewer,
  id: string,
  reason: string,
): Promise<void> {
  await resolve(ctx, id, 'actioned', async (ctx, { authorId }) => {
    if (!authorId) throw new Refusal('invalid', 'This report is not about one person.');
    await suspendUser(ctx, staff, authorId, reason);
  });
}
