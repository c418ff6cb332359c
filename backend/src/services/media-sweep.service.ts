import { partCountOf } from '@founder-video/contract';
import { and, eq, isNull, lt, notExists, or, sql, type SQL } from 'drizzle-orm';
import { clearStaleScratch } from '../adapters/scratch';
import type { Context } from '../context';
import * as table from '../db/schema';
import { inTransaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { partKey } from '../utils/media-files';

const { media, updates, reports } = table;

export const COULD_NOT_PROCESS = "We couldn't process this file. Please upload it again.";
const GIVE_UP_AFTER_MS = 6 * 3_600_000;

/** The first outcome stands, should two workers ever finish the same upload. */
export const endProcessing = (
  ctx: Context,
  which: SQL,
  outcome: Partial<table.MediaRow>,
): Promise<{ id: string }[]> =>
  ctx.db
    .update(media)
    .set(outcome)
    .where(and(which, eq(media.state, 'processing')))
    .returning({ id: media.id });

/** Deletes rows now and their files by a job, which outlasts an outage of the store. */
export const deleteMedia = (ctx: Context, which: SQL): Promise<number> =>
  inTransaction(ctx, async (ctx) => {
    const deleted = await ctx.db.delete(media).where(which).returning({ id: media.id });
    for (const { id } of deleted) await enqueue(ctx, 'remove-media-files', { mediaId: id });
    return deleted.length;
  });

/** Removes what an item no longer needs: a ready one's original, a failed or deleted one's all. */
export async function removeMediaFiles(
  ctx: Context,
  { mediaId }: { mediaId: string },
): Promise<void> {
  const [item] = await ctx.db.select().from(media).where(eq(media.id, mediaId));
  if (!item || item.state === 'failed') return ctx.mediaStore.removeAll(mediaId);
  if (item.state !== 'ready') return;
  for (let n = 0; n < partCountOf(item.size); n++) await ctx.mediaStore.remove(partKey(mediaId, n));
}

function isUnused({ db }: Context): SQL | undefined {
  const pitchHolders = [table.startups, table.profileDrafts, table.profileRevisions];
  return and(
    ...pitchHolders.map((holder) =>
      notExists(db.select().from(holder).where(eq(holder.pitchMediaId, media.id))),
    ),
    notExists(
      db
        .select()
        .from(updates)
        .where(and(eq(updates.id, media.updateId), eq(updates.removed, false))),
    ),
    // Staff judge a report by what was reported, even if its author has since deleted it.
    sql`${media.id}::text not in (select jsonb_array_elements_text(${reports.snapshot} -> 'mediaIds')
      from ${reports} where ${reports.state} = 'open')`,
  );
}

export async function sweepMedia(ctx: Context): Promise<void> {
  const now = ctx.now();
  await inTransaction(ctx, async (ctx) => {
    const isStuck = lt(media.completedAt, new Date(now.getTime() - GIVE_UP_AFTER_MS));
    const givenUp = await endProcessing(ctx, isStuck, {
      state: 'failed',
      error: COULD_NOT_PROCESS,
    });
    for (const { id } of givenUp) await enqueue(ctx, 'remove-media-files', { mediaId: id });
  });
  const isAbandoned = lt(media.claimableUntil, now);
  // A row that was only just added may be about to be referred to.
  const isSettled = and(
    isNull(media.claimableUntil),
    lt(media.createdAt, new Date(now.getTime() - 600_000)),
  );
  await deleteMedia(ctx, and(or(isAbandoned, isSettled), isUnused(ctx))!);
  await clearStaleScratch(ctx.config, now);
}
