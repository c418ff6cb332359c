import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { applications, conversations, startups } from '../db/schema';
import { enqueue } from '../jobs/enqueue';
import { Refusal } from '../utils/refusal';
import { announceChanged } from './conversation-events.service';
import { invite } from './invitation.service';
import type { Viewer } from './session.service';
import { logStaffAction } from './staff-log.service';
import { takeStep, withStartup } from './startup-flow.service';

export const pickUp = (ctx: Context, staff: Viewer, startupId: string): Promise<void> =>
  withStartup(ctx, startupId, async (ctx, startup) => {
    await takeStep(ctx, startup, 'pickUp');
    await ctx.db
      .insert(conversations)
      .values({ startupId, kind: 'founder_team' })
      .onConflictDoNothing();
    const [application] = await ctx.db
      .select()
      .from(applications)
      .where(eq(applications.startupId, startupId));
    if (application) await invite(ctx, application.contactEmail, startupId);
    await logStaffAction(ctx, staff, { action: 'pick_up', subjectId: startupId });
  });

export const setFeatured = (
  ctx: Context,
  staff: Viewer,
  startupId: string,
  { featured, rank }: { featured: boolean; rank?: number },
): Promise<void> =>
  withStartup(ctx, startupId, async (ctx, startup) => {
    if (featured && startup.status !== 'live') {
      throw new Refusal('conflict', 'Only a live startup can be featured.');
    }
    await ctx.db
      .update(startups)
      .set({ featured, featuredRank: featured ? (rank ?? null) : null })
      .where(eq(startups.id, startupId));
    if (featured && !startup.featured) {
      await enqueue(ctx, 'notify', {
        kind: 'featured',
        subjectId: startupId,
        audience: 'everyone',
      });
    }
    const action = featured ? 'feature' : 'unfeature';
    await logStaffAction(ctx, staff, { action, subjectId: startupId });
  });

export const suspendStartup = (
  ctx: Context,
  staff: Viewer,
  startupId: string,
  reason: string,
): Promise<void> =>
  withStartup(ctx, startupId, async (ctx, startup) => {
    await takeStep(ctx, startup, 'suspend', { suspensionReason: reason });
    await logStaffAction(ctx, staff, { action: 'suspend_startup', subjectId: startupId, reason });
  });

export const restoreStartup = (ctx: Context, staff: Viewer, startupId: string): Promise<void> =>
  withStartup(ctx, startupId, async (ctx, startup) => {
    // Picking up opens the team chat.
    const pickedUp = await ctx.db.$count(conversations, eq(conversations.startupId, startupId));
    const beforeLive = pickedUp ? 'restoreReview' : 'restoreApplication';
    const step = startup.wentLiveAt ? 'restoreLive' : beforeLive;
    await takeStep(ctx, startup, step, { suspensionReason: null });
    await logStaffAction(ctx, staff, { action: 'restore_startup', subjectId: startupId });
  });

/** Open threads turn read-only or writable with their startup. Call it after the commit. */
export const announceStanding = (ctx: Context, startupId: string): Promise<void> =>
  announceChanged(ctx, eq(conversations.startupId, startupId));
