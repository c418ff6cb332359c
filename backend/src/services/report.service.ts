import { WORDING, type NewReport } from '@founder-video/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { reports, type ReportSnapshot } from '../db/schema';
import { found, Refusal } from '../utils/refusal';
import { findAuthored, type Authored, type AuthoredKind } from './authored.service';
import type { Viewer } from './session.service';

const LEADS_TO_A_PERSON: AuthoredKind[] = ['comment', 'message', 'conversation', 'update'];

async function findReported(ctx: Context, viewer: Viewer, report: NewReport): Promise<Authored> {
  const { targetType, targetId } = report;
  if (targetType !== 'user') {
    return found(await findAuthored(ctx, viewer, targetType, targetId), targetType);
  }
  const matches = await Promise.all(
    LEADS_TO_A_PERSON.map((kind) => findAuthored(ctx, viewer, kind, targetId)),
  );
  return found(
    matches.find((match) => match?.author),
    'person',
  );
}

function snapshotOf({ author, ...item }: Authored, { targetType }: NewReport): ReportSnapshot {
  const unsigned = targetType === 'startup' ? item.startupName : WORDING.formerTeamMember;
  return {
    ...item,
    author: author?.role === 'investor' ? 'Investor' : (author?.displayName ?? unsigned),
  };
}

export async function fileReport(ctx: Context, viewer: Viewer, report: NewReport): Promise<void> {
  const reported = await findReported(ctx, viewer, report);
  if (reported.author?.id === viewer.id) {
    throw new Refusal('invalid', 'You cannot report yourself or what you wrote.');
  }
  const { targetType, targetId, reason } = report;
  const note = report.note || null;
  const snapshot = snapshotOf(reported, report);

  // A retry after a lost answer adds nothing to the queue.
  const isFiled = await ctx.db.$count(
    reports,
    and(
      eq(reports.reporterId, viewer.id),
      eq(reports.state, 'open'),
      eq(reports.targetType, targetType),
      eq(reports.targetId, targetId),
      eq(reports.reason, reason),
      eq(reports.snapshot, snapshot),
      sql`${reports.note} is not distinct from ${note}`,
    ),
  );
  if (isFiled) return;

  const people = { reporterId: viewer.id, authorId: reported.author?.id };
  await ctx.db.insert(reports).values({ ...people, targetType, targetId, reason, note, snapshot });
}
