import { LIMITS } from '@founder-video/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import { sessions, signInLinks, users } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { fieldRefusal, Refusal } from '../utils/refusal';
import { fingerprint, randomToken } from '../utils/secrets';
import { signInLinkMail } from '../views/mail.view';
import { findByEmail } from './auth.service';
import { endSessionsOf, startSession, type NewSession } from './session.service';

const CODE_ATTEMPTS = 5;

export interface LinkSession extends NewSession {
  passwordReplaced: boolean;
}

const linkDeadline = (ctx: Context): Date =>
  new Date(ctx.now().getTime() + LIMITS.signInLinkMinutes * 60_000);

export async function requestLink(ctx: Context, email: string): Promise<void> {
  await ctx.limiter.consume('linkMail', email);
  const user = await findByEmail(ctx, email);
  if (user) await enqueue(ctx, 'send-sign-in-link', { userId: user.id });
}

/** The secrets are made here, in the job, so that the queue never holds them. */
export async function mailSignInLink(ctx: Context, { userId }: { userId: string }): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
  if (!user?.email) return;
  const token = randomToken();
  const code = String(randomInt(100_000_000)).padStart(8, '0');
  await ctx.db.insert(signInLinks).values({
    userId,
    tokenHash: fingerprint(ctx.config.secret, token),
    codeHash: fingerprint(ctx.config.secret, code),
    expiresAt: linkDeadline(ctx),
  });
  const link = `${ctx.config.publicUrl}/link?token=${token}`;
  await ctx.mailer.send(signInLinkMail(user.email, link, code));
}

export async function signInWithToken(ctx: Context, token: string): Promise<LinkSession> {
  const session = await redeem(ctx, fingerprint(ctx.config.secret, token));
  if (session) return session;
  throw new Refusal('invalid', 'This link has expired or was already used. Ask for a new one.');
}

export async function signInWithCode(
  ctx: Context,
  email: string,
  code: string,
): Promise<LinkSession> {
  const user = await findByEmail(ctx, email);
  const openLinks = user
    ? await ctx.db
        .update(signInLinks)
        .set({ codeAttempts: sql`${signInLinks.codeAttempts} + 1` })
        .where(and(eq(signInLinks.userId, user.id), lt(signInLinks.codeAttempts, CODE_ATTEMPTS)))
        .returning()
    : [];
  const link = openLinks.find(({ codeHash }) => codeHash === fingerprint(ctx.config.secret, code));
  const session = link && (await redeem(ctx, link.tokenHash));
  if (session) return session;
  throw fieldRefusal('invalid', 'code', 'This code is wrong or has expired.');
}

const redeem = (ctx: Context, tokenHash: string): Promise<LinkSession | undefined> =>
  inTransaction(ctx, async (ctx) => {
    const [link] = await ctx.db
      .delete(signInLinks)
      .where(and(eq(signInLinks.tokenHash, tokenHash), gt(signInLinks.expiresAt, ctx.now())))
      .returning();
    if (!link) return undefined;
    const owner = eq(users.id, link.userId);
    const [user] = await ctx.db.select().from(users).where(owner).for('no key update');
    if (!user || user.status === 'closing') return undefined;

    // Sign-up does not prove the address, so whoever chose the password may not be its owner.
    const passwordReplaced = !user.emailProvenAt;
    if (passwordReplaced) {
      await ctx.db.update(users).set({ emailProvenAt: ctx.now(), passwordHash: null }).where(owner);
      await endSessionsOf(ctx, user.id);
    }
    const { token, sessionId } = await startSession(ctx, user);
    await ctx.db
      .update(sessions)
      .set({ maySetPasswordUntil: linkDeadline(ctx) })
      .where(eq(sessions.id, sessionId));
    return { token, user, passwordReplaced };
  });
