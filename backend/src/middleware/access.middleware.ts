import { ROLES, type Role } from '@founder-video/contract';
import type { Request, RequestHandler } from 'express';
import type { RateLimitName } from '../config/rate-limits';
import type { Context } from '../context';
import { authenticate, type Viewer } from '../services/session.service';
import { Refusal } from '../utils/refusal';

export interface Members {
  roles: readonly Role[];
  evenSuspended?: true;
}

/** Who may call a route. */
export type Access = Members | 'anyone';

export const anyone = 'anyone';
export const members: Members = { roles: ROLES };
export const membersEvenSuspended: Members = { roles: ROLES, evenSuspended: true };
export const investors: Members = { roles: ['investor'] };
export const founders: Members = { roles: ['founder'] };
export const staff: Members = { roles: ['staff'] };
export const investorsAndFounders: Members = { roles: ['investor', 'founder'] };

async function admit(ctx: Context, req: Request, access: Members): Promise<Viewer> {
  const viewer = await authenticate(ctx, req.headers.authorization?.replace(/^Bearer /i, '') ?? '');
  if (viewer.status === 'suspended' && !access.evenSuspended) {
    throw new Refusal('suspended', 'This account is suspended.');
  }
  if (!access.roles.includes(viewer.role)) {
    throw new Refusal('forbidden', `Only ${access.roles.join(' and ')} accounts can do this.`);
  }
  return viewer;
}

/** Admits and counts a request before any of its body is read. */
export const guard =
  (ctx: Context, access: Access, limit: RateLimitName | undefined): RequestHandler =>
  async (req, res, next) => {
    const viewer = access === anyone ? undefined : await admit(ctx, req, access);
    if (limit) await ctx.limiter.consume(limit, viewer?.id ?? String(req.ip));
    res.locals.viewer = viewer;
    next();
  };
