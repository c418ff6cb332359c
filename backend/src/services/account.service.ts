import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { hashPassword } from '../adapters/passwords';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { sessions, users, type UserRow } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { fieldRefusal, found, Refusal } from '../utils/refusal';
import { followRename } from './conversation.service';
import { endSessionsOf, type Viewer } from './session.service';

const byId = eq(users.id, sql.placeholder('userId'));

const selectAccount = prepared((db) => db.select().from(users).where(byId));

export const getAccount = async (ctx: Context, userId: string): Promise<UserRow> =>
  found((await selectAccount(ctx, { userId }))[0], 'account');

const updateName = prepared((db) =>
  db
    .update(users)
    .set({ displayName: sql`${sql.placeholder('displayName')}` })
    .where(and(byId, ne(users.displayName, sql.placeholder('displayName'))))
    .returning(),
);

export async function rename(ctx: Context, viewer: Viewer, displayName: string): Promise<UserRow> {
  if (!displayName && viewer.role !== 'investor') {
    throw fieldRefusal('invalid', 'displayName', 'Your name signs what you write, so enter one.');
  }
  const [renamed] = await updateName(ctx, { userId: viewer.id, displayName });
  if (renamed && viewer.role === 'investor') await followRename(ctx, viewer.id, displayName);
  return renamed ?? getAccount(ctx, viewer.id);
}

export async function setPassword(ctx: Context, viewer: Viewer, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await inTransaction(ctx, async (ctx) => {
    const [allowed] = await ctx.db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(eq(sessions.id, viewer.sessionId), gt(sessions.maySetPasswordUntil, ctx.now())));
    if (!allowed) {
      throw new Refusal('forbidden', 'Sign in with an emailed link to set a new password.');
    }
    await ctx.db.update(users).set({ passwordHash }).where(eq(users.id, viewer.id));
    await endSessionsOf(ctx, viewer.id, viewer.sessionId);
  });
}
