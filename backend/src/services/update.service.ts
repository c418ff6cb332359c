import type { RouteRequest } from '@founder-video/contract';
import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../context';
import { follows, startups, updates, users } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { rooms } from '../socket/realtime';
import { found, Refusal } from '../utils/refusal';
import { notify } from './notification.service';
import type { Viewer } from './session.service';
import { getUpdate, type ShownUpdate } from './update-list.service';
import { claimUploads } from './upload-claim.service';
import { hasBlocked, startupIsLive } from './visibility';

type Draft = RouteRequest<'postUpdate'>['body'];

// Few enough for one PostgreSQL notification, so the socket adapter stores nobody's id.
const ROOMS_PER_EVENT = 150;

/** Answers the update's id. A repeated `clientId` changes nothing. */
async function insertUpdate(ctx: Context, authorId: string, draft: Draft): Promise<string> {
  const { clientId, text, uploadIds } = draft;
  // The lock keeps the author from closing their account halfway through.
  const [startup] = await ctx.db
    .select({ id: startups.id })
    .from(users)
    .innerJoin(startups, eq(startups.id, users.startupId))
    .where(and(eq(users.id, authorId), startupIsLive))
    .for('share', { of: users });
  if (!startup) {
    throw new Refusal(
      'forbidden',
      "You can post updates only while your startup's profile is live.",
    );
  }

  const [inserted] = await ctx.db
    .insert(updates)
    .values({ startupId: startup.id, authorId, clientId, text })
    .onConflictDoNothing()
    .returning({ id: updates.id });
  if (inserted) {
    await claimUploads(ctx, authorId, uploadIds, { updateId: inserted.id });
    await enqueue(ctx, 'announce-update', { updateId: inserted.id });
    return inserted.id;
  }
  const [earlier] = await ctx.db
    .select({ id: updates.id })
    .from(updates)
    .where(and(eq(updates.authorId, authorId), eq(updates.clientId, clientId)));
  return found(earlier, 'update').id;
}

export async function postUpdate(ctx: Context, viewer: Viewer, draft: Draft): Promise<ShownUpdate> {
  const id = await inTransaction(ctx, (ctx) => insertUpdate(ctx, viewer.id, draft));
  return getUpdate(ctx, viewer, id);
}

/** A job, because a startup may have 100,000 followers. */
export async function announceUpdate(
  ctx: Context,
  { updateId }: { updateId: string },
): Promise<void> {
  const [update] = await ctx.db
    .select({ startupId: updates.startupId, authorId: updates.authorId })
    .from(updates)
    .innerJoin(startups, eq(startups.id, updates.startupId))
    .where(and(eq(updates.id, updateId), not(updates.removed), startupIsLive));
  if (!update) return;

  const { startupId, authorId } = update;
  const followers = await ctx.db
    .select({ id: follows.userId })
    .from(follows)
    .innerJoin(updates, eq(updates.startupId, follows.startupId))
    .where(and(eq(updates.id, updateId), not(hasBlocked(follows.userId, updates.authorId))));
  const audience = [rooms.founders(startupId), ...followers.map(({ id }) => rooms.user(id))];
  for (let start = 0; start < audience.length; start += ROOMS_PER_EVENT) {
    const batch = audience.slice(start, start + ROOMS_PER_EVENT);
    ctx.realtime.emit(batch, 'update:new', { updateId, startupId });
  }
  await notify(ctx, {
    kind: 'newUpdate',
    subjectId: updateId,
    senderId: authorId ?? undefined,
    audience: 'followers',
    audienceId: startupId,
  });
}

/** Any founder may: an update speaks for the startup, and its author may have left. */
export async function deleteUpdate(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const teamId = found(viewer.startupId, 'update');
  const [deleted] = await ctx.db
    .update(updates)
    .set({ removed: true, text: '' })
    .where(and(eq(updates.id, id), eq(updates.startupId, teamId)))
    .returning({ id: updates.id });
  found(deleted, 'update');
}
