import { desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import * as t from '../db/schema';
import { found, Refusal } from '../utils/refusal';
import type { Viewer } from './session.service';
import { takeStep, withStartup } from './startup-flow.service';

const selectOwnStartup = prepared((db) =>
  db
    .select({
      id: t.startups.id,
      name: t.startups.name,
      status: t.startups.status,
      suspensionReason: t.startups.suspensionReason,
      revision: t.profileRevisions,
      pitch: t.media,
    })
    .from(t.startups)
    .leftJoin(t.profileRevisions, eq(t.profileRevisions.startupId, t.startups.id))
    .leftJoin(t.media, eq(t.media.id, t.profileRevisions.pitchMediaId))
    .where(eq(t.startups.id, sql.placeholder('startupId')))
    .orderBy(desc(t.profileRevisions.number))
    .limit(1),
);
export type OwnStartupRow = Awaited<ReturnType<typeof selectOwnStartup>>[number];

export const getOwnStartup = async (ctx: Context, { startupId }: Viewer): Promise<OwnStartupRow> =>
  found((await selectOwnStartup(ctx, { startupId }))[0], 'startup');

/** Records a founder's decision, which only the latest revision can get, and only once. */
async function decide(
  ctx: Context,
  founder: Viewer,
  revisionId: string,
  decision: Pick<t.RevisionRow, 'state' | 'note'>,
): Promise<t.RevisionRow> {
  const isThis = eq(t.profileRevisions.id, revisionId);
  const { revision } = await getOwnStartup(ctx, founder);
  if (revision?.id !== revisionId) {
    const [older] = await ctx.db.select().from(t.profileRevisions).where(isThis);
    found(older?.startupId === founder.startupId, 'revision');
    throw new Refusal('conflict', 'A newer version has been sent. Read that one first.');
  }
  if (revision.state !== 'sent') {
    throw new Refusal('conflict', 'A founder has already answered this version.');
  }
  await ctx.db.update(t.profileRevisions).set(decision).where(isThis);
  return revision;
}

export const approve = (ctx: Context, founder: Viewer, revisionId: string): Promise<void> =>
  withStartup(ctx, found(founder.startupId, 'startup'), async (ctx, startup) => {
    const revision = await decide(ctx, founder, revisionId, { state: 'approved', note: null });
    const { milestones, team, faqs, ...fields } = revision.snapshot;
    await takeStep(ctx, startup, 'approve', {
      ...fields,
      pitchMediaId: revision.pitchMediaId,
      approvedAt: ctx.now(),
      wentLiveAt: startup.wentLiveAt ?? ctx.now(),
    });

    const lists = [
      [t.milestones, milestones],
      [t.teamMembers, team],
      [t.faqs, faqs],
    ] as const;
    for (const [table, items] of lists) {
      await ctx.db.delete(table).where(eq(table.startupId, startup.id));
      const rows = items.map((item, position) => ({ ...item, position, startupId: startup.id }));
      if (rows.length > 0) await ctx.db.insert(table).values(rows);
    }
  });

export const requestChanges = (
  ctx: Context,
  founder: Viewer,
  revisionId: string,
  note: string,
): Promise<void> =>
  withStartup(ctx, found(founder.startupId, 'startup'), async (ctx, startup) => {
    await decide(ctx, founder, revisionId, { state: 'changes_requested', note });
    await takeStep(ctx, startup, 'requestChanges');
  });
