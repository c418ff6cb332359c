import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../context';
import { invitations, updates, users } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { found, Refusal } from '../utils/refusal';
import { invite } from './invitation.service';
import { endSessionsOf, type Viewer } from './session.service';
import { logStaffAction } from './staff-log.service';
import { withStartup } from './startup-flow.service';

export const inviteCoFounder = (
  ctx: Context,
  staff: Viewer,
  startupId: string,
  email: string,
): Promise<void> =>
  withStartup(ctx, startupId, async (ctx, { status }) => {
    if (status === 'applied' || status === 'suspended') {
      throw new Refusal('conflict', 'Pick up or restore this startup before inviting founders.');
    }
    await invite(ctx, email, startupId);
    await logStaffAction(ctx, staff, { action: 'invite_founder', subjectId: startupId });
  });

export const cancelInvitation = (ctx: Context, staff: Viewer, id: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const [cancelled] = await ctx.db
      .delete(invitations)
      .where(and(eq(invitations.id, id), isNotNull(invitations.startupId)))
      .returning();
    const subjectId = found(cancelled, 'invitation').startupId;
    await logStaffAction(ctx, staff, { action: 'cancel_invitation', subjectId });
  });

export const removeFounder = (
  ctx: Context,
  staff: Viewer,
  startupId: string,
  userId: string,
): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const [removed] = await ctx.db
      .update(users)
      .set({ startupId: null })
      .where(and(eq(users.id, userId), eq(users.startupId, startupId)))
      .returning({ id: users.id });
    found(removed, 'founder');
    await ctx.db.update(updates).set({ authorId: null }).where(eq(updates.authorId, userId));
    // Their open sockets are in the team's room.
    await endSessionsOf(ctx, userId);
    await logStaffAction(ctx, staff, { action: 'remove_founder', subjectId: startupId, userId });
  });
