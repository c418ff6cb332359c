import { LIMITS } from '@founder-video/contract';
import { and, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import * as table from '../db/schema';
import { inTransaction } from '../db/transaction';
import { emitChanged, findSides } from './conversation-events.service';
import { endSessionsOf } from './session.service';

/** Takes the person out of everything that others see. Triggers correct the counters. */
async function withdrawFromView({ db }: Context, userId: string): Promise<void> {
  // Counters are locked in no fixed order, so two closures at once would deadlock. So would staff
  // who remove one of these comments, unless the comments are locked before any counter is.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('founder-video closure'))`);
  await db.execute(
    sql`select from ${table.comments} where ${eq(table.comments.authorId, userId)} for no key update`,
  );
  for (const owned of [table.follows, table.fundInterests, table.likes]) {
    await db.delete(owned).where(eq(owned.userId, userId));
  }
  await db.update(table.comments).set({ removed: true }).where(eq(table.comments.authorId, userId));
  await db.update(table.messages).set({ removed: true }).where(eq(table.messages.senderId, userId));
  await db.delete(table.conversations).where(eq(table.conversations.investorId, userId));
  await db.update(table.updates).set({ authorId: null }).where(eq(table.updates.authorId, userId));
}

const close = (ctx: Context, userId: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const account = eq(table.users.id, userId);
    // Mail to the address stops now, and the address is free for a new account.
    const email = ctx.db.select({ email: table.users.email }).from(table.users).where(account);
    await ctx.db.delete(table.applications).where(inArray(table.applications.contactEmail, email));
    await ctx.db.delete(table.invitations).where(inArray(table.invitations.email, email));
    await ctx.db
      .update(table.users)
      .set({
        status: 'closing',
        closeRequestedAt: ctx.now(),
        email: null,
        passwordHash: null,
        startupId: null,
      })
      .where(account);
    await withdrawFromView(ctx, userId);
    await endSessionsOf(ctx, userId);
  });

export async function closeAccount(ctx: Context, userId: string): Promise<void> {
  const wroteIn = ctx.db
    .select({ id: table.messages.conversationId })
    .from(table.messages)
    .where(eq(table.messages.senderId, userId));
  const affected = await findSides(ctx, inArray(table.conversations.id, wroteIn));
  await close(ctx, userId);
  emitChanged(ctx, affected);
}

export async function deleteClosedAccounts(ctx: Context): Promise<void> {
  const closedBefore = new Date(ctx.now().getTime() - LIMITS.deletionDays * 86_400_000);
  const { id, closeRequestedAt } = table.users;
  const due = await ctx.db
    .select({ id })
    .from(table.users)
    .where(and(isNotNull(closeRequestedAt), lte(closeRequestedAt, closedBefore)));
  for (const user of due) {
    await inTransaction(ctx, async (ctx) => {
      // Again, for a request that was in flight when the account closed.
      await withdrawFromView(ctx, user.id);
      await ctx.db.execute(sql`delete from pgboss.job where strpos(data::text, ${user.id}) > 0`);
      await ctx.db.delete(table.users).where(eq(id, user.id));
    });
  }
}
