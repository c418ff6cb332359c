import type { NotificationPrefs } from '@founder-video/contract';
import { eq, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { notificationPrefs, type NotificationPrefsRow } from '../db/schema';
import { found } from '../utils/refusal';

const own = eq(notificationPrefs.userId, sql.placeholder('userId'));

const selectPrefs = prepared((db) => db.select().from(notificationPrefs).where(own));

export const getPrefs = async (ctx: Context, userId: string): Promise<NotificationPrefsRow> =>
  found((await selectPrefs(ctx, { userId }))[0], 'account');

export async function updatePrefs(
  ctx: Context,
  userId: string,
  changes: Partial<NotificationPrefs>,
): Promise<NotificationPrefsRow> {
  const [prefs] = await ctx.db
    .update(notificationPrefs)
    .set(changes)
    .where(eq(notificationPrefs.userId, userId))
    .returning();
  return found(prefs, 'account');
}

// A phone that changes hands must stop receiving its earlier owner's pushes.
const moveToken = prepared((db) =>
  db
    .update(notificationPrefs)
    .set({ pushToken: sql`case when ${own} then ${sql.placeholder('token')} end` })
    .where(or(own, eq(notificationPrefs.pushToken, sql.placeholder('token')))),
);

export async function registerPushToken(
  ctx: Context,
  userId: string,
  token: string,
): Promise<void> {
  await moveToken(ctx, { userId, token });
  await ctx.push.register(token);
}
