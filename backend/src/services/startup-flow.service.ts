import { STATUS_LABELS, statusAfter, type StartupStep } from '@founder-video/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { startups, type StartupRow } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { rooms } from '../socket/realtime';
import { found, Refusal } from '../utils/refusal';

type LockedStartup = Pick<StartupRow, 'id' | 'status' | 'featured' | 'wentLiveAt'>;
type StartupChanges = Partial<Omit<typeof startups.$inferInsert, 'id' | 'status'>>;

const lockStartup = prepared((db) =>
  db
    .select({
      id: startups.id,
      status: startups.status,
      featured: startups.featured,
      wentLiveAt: startups.wentLiveAt,
    })
    .from(startups)
    .where(eq(startups.id, sql.placeholder('id')))
    .for('no key update'),
);

/**
 * Runs `work` with the startup's row locked, so that people acting at once take turns. Its
 * founders then hear that it may have changed.
 */
export async function withStartup<Result>(
  ctx: Context,
  id: string,
  work: (ctx: Context, startup: LockedStartup) => Promise<Result>,
): Promise<Result> {
  const result = await inTransaction(ctx, async (ctx) =>
    work(ctx, found((await lockStartup(ctx, { id }))[0], 'startup')),
  );
  ctx.realtime.emit([rooms.founders(id)], 'startup:changed', {});
  return result;
}

/** The only way that a status changes. A refusal undoes the whole of `withStartup`. */
export async function takeStep(
  ctx: Context,
  startup: LockedStartup,
  step: StartupStep,
  changes: StartupChanges = {},
): Promise<void> {
  const status = statusAfter(step, startup.status);
  if (!status) {
    const current = STATUS_LABELS[startup.status];
    throw new Refusal(
      'conflict',
      `That cannot be done while the startup's status is "${current}".`,
    );
  }
  await ctx.db
    .update(startups)
    .set({ ...changes, status })
    .where(eq(startups.id, startup.id));
}
