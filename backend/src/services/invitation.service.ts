import { LIMITS, type Role, type RouteRequest } from '@founder-video/contract';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { invitations, startups } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';
import { Refusal } from '../utils/refusal';
import { fingerprint } from '../utils/secrets';
import { invitationMail } from '../views/mail.view';
import { createAccount, findByEmail } from './auth.service';
import { startSession, type NewSession } from './session.service';

export interface OpenInvitation {
  email: string;
  role: Role;
  startupName: string | null;
  needsAnotherAddress: boolean;
}

// Derived from the id, so that a mail sent twice carries the same link and none is stored.
const tokenOf = (ctx: Context, id: string): string =>
  fingerprint(ctx.config.secret, `invitation:${id}`);

const linkOf = (ctx: Context, id: string): string =>
  `${ctx.config.publicUrl}/invitation?token=${tokenOf(ctx, id)}`;

/** Invites a founder of that startup, or staff when there is none. Answers the mailed link. */
export const invite = (ctx: Context, email: string, startupId: string | null): Promise<string> =>
  inTransaction(ctx, async (ctx) => {
    const sameTeam = startupId
      ? eq(invitations.startupId, startupId)
      : isNull(invitations.startupId);
    await ctx.db.delete(invitations).where(and(eq(invitations.email, email), sameTeam));
    const id = crypto.randomUUID();
    await ctx.db.insert(invitations).values({
      id,
      email,
      startupId,
      role: startupId ? 'founder' : 'staff',
      tokenHash: fingerprint(ctx.config.secret, tokenOf(ctx, id)),
      expiresAt: new Date(ctx.now().getTime() + LIMITS.invitationDays * 86_400_000),
    });
    await enqueue(ctx, 'send-invitation', { invitationId: id });
    return linkOf(ctx, id);
  });

async function findInvitation(ctx: Context, condition: SQL | undefined) {
  const [invitation] = await ctx.db
    .select({ email: invitations.email, role: invitations.role, startupName: startups.name })
    .from(invitations)
    .leftJoin(startups, eq(startups.id, invitations.startupId))
    .where(condition);
  return invitation;
}

export async function mailInvitation(
  ctx: Context,
  { invitationId }: { invitationId: string },
): Promise<void> {
  const invitation = await findInvitation(ctx, eq(invitations.id, invitationId));
  if (!invitation) return;
  const link = linkOf(ctx, invitationId);
  await ctx.mailer.send(invitationMail(invitation.email, link, invitation.startupName));
}

const openedBy = (ctx: Context, token: string): SQL | undefined =>
  and(
    eq(invitations.tokenHash, fingerprint(ctx.config.secret, token)),
    gt(invitations.expiresAt, ctx.now()),
  );

const usedUp = (): Refusal =>
  new Refusal('invalid', 'This invitation has expired or was already used. Ask for a new one.');

export async function readInvitation(ctx: Context, token: string): Promise<OpenInvitation> {
  const invitation = await findInvitation(ctx, openedBy(ctx, token));
  if (!invitation) throw usedUp();
  return { ...invitation, needsAnotherAddress: !!(await findByEmail(ctx, invitation.email)) };
}

export const acceptInvitation = (
  ctx: Context,
  { token, displayName, ...details }: RouteRequest<'acceptInvitation'>['body'],
): Promise<NewSession> =>
  inTransaction(ctx, async (ctx) => {
    const [invitation] = await ctx.db.delete(invitations).where(openedBy(ctx, token)).returning();
    if (!invitation) throw usedUp();
    const { role, startupId, email } = invitation;
    const emailProvenAt = details.email === email ? ctx.now() : null;
    const user = await createAccount(ctx, details, { role, startupId, displayName, emailProvenAt });
    return startSession(ctx, user);
  });
