import type { Page } from '@founder-video/contract';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { users } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { olderThanCursor, PAGE_LIMIT, readTimeCursor, toPage } from '../utils/paging';
import { found, Refusal } from '../utils/refusal';
import { endSessionsOf, type Viewer } from './session.service';
import { logStaffAction } from './staff-log.service';

export async function suspendUser(
  ctx: Context,
  staff: Viewer,
  userId: string,
  reason: string,
): Promise<void> {
  if (userId === staff.id) throw new Refusal('forbidden', 'You cannot suspend yourself.');
  await ctx.db
    .update(users)
    .set({
      status: 'suspended',
      suspensionId: crypto.randomUUID(),
      suspensionReason: reason,
      suspendedAt: ctx.now(),
    })
    .where(and(eq(users.id, userId), ne(users.status, 'closing')));
  await endSessionsOf(ctx, userId);
  await logStaffAction(ctx, staff, { action: 'suspend_user', userId, reason });
}

const selectSuspensions = prepared((db) =>
  db
    .select({
      id: sql<string>`${users.suspensionId}`,
      createdAt: sql`${users.suspendedAt}`.mapWith(users.createdAt),
      reason: users.suspensionReason,
      role: users.role,
      country: users.country,
      displayName: users.displayName,
    })
    .from(users)
    .where(
      and(
        sql`${users.status} = 'suspended'`,
        olderThanCursor(users.suspendedAt, users.suspensionId),
      ),
    )
    .orderBy(desc(users.suspendedAt), desc(users.suspensionId))
    .limit(PAGE_LIMIT),
);
export type SuspensionRow = Awaited<ReturnType<typeof selectSuspensions>>[number];

export const listSuspensions = async (
  ctx: Context,
  cursor?: string,
): Promise<Page<SuspensionRow>> =>
  toPage(await selectSuspensions(ctx, readTimeCursor(cursor)), (row) => [row.createdAt, row.id]);

export const liftSuspension = (ctx: Context, staff: Viewer, suspensionId: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const [user] = await ctx.db
      .update(users)
      .set({ status: 'active', suspensionId: null, suspensionReason: null, suspendedAt: null })
      .where(and(eq(users.suspensionId, suspensionId), eq(users.status, 'suspended')))
      .returning({ id: users.id });
    const userId = found(user, 'suspension').id;
    await logStaffAction(ctx, staff, { action: 'lift_suspension', userId });
  });
