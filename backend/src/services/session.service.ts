import type { Role, UserStatus } from '@founder-video/contract';
import { and, eq, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { opaque, prepared } from '../db/prepared';
import { notificationPrefs, sessions, signInLinks, users, type UserRow } from '../db/schema';
import { rooms } from '../socket/realtime';
import { batched } from '../utils/batched';
import { Refusal } from '../utils/refusal';

const SESSION_SECONDS = 180 * 86_400;

/** Who is asking. Read afresh on every request, so that no cache outlives a sign-out. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: Role;
  status: UserStatus;
  country: string;
  startupId: string | null;
}

export interface NewSession {
  token: string;
  user: UserRow;
}

const insertSession = prepared((db) =>
  db.insert(sessions).values({ id: sql.placeholder('id'), userId: sql.placeholder('userId') }),
);

export const signToken = (ctx: Pick<Context, 'config'>, sessionId: string): string =>
  jwt.sign({ sid: sessionId }, ctx.config.secret, { expiresIn: SESSION_SECONDS });

export async function startSession(
  ctx: Context,
  user: UserRow,
): Promise<NewSession & { sessionId: string }> {
  const sessionId = crypto.randomUUID();
  await insertSession(ctx, { id: sessionId, userId: user.id });
  return { token: signToken(ctx, sessionId), user, sessionId };
}

const selectViewers = prepared((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      status: users.status,
      country: users.country,
      startupId: users.startupId,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.id} = any(${opaque('sessionIds', 'uuid[]')})`,
        ne(users.status, 'closing'),
      ),
    ),
);

const viewerLoaders = new WeakMap<Database, (sessionId: string) => Promise<Viewer | undefined>>();

const loadViewer = (ctx: Context, sessionId: string): Promise<Viewer | undefined> =>
  viewerLoaders.getOrInsertComputed(ctx.db, () =>
    batched(async (sessionIds) => {
      const viewers = await selectViewers(ctx, { sessionIds });
      return sessionIds.map((id) => viewers.find((viewer) => viewer.sessionId === id));
    }),
  )(sessionId);

function sessionIdIn(ctx: Context, token: string): string | undefined {
  try {
    return (jwt.verify(token, ctx.config.secret, { algorithms: ['HS256'] }) as jwt.JwtPayload).sid;
  } catch {
    return undefined;
  }
}

export async function authenticate(ctx: Context, token: string): Promise<Viewer> {
  const sessionId = sessionIdIn(ctx, token);
  const viewer = sessionId && (await loadViewer(ctx, sessionId));
  if (!viewer) throw new Refusal('signed_out', 'You are signed out. Sign in to continue.');
  return viewer;
}

async function endSessionsWhere(ctx: Context, condition: SQL | undefined): Promise<void> {
  // A signed-out phone must get no more pushes. One that is still signed in registers again.
  const leaving = ctx.db.select({ userId: sessions.userId }).from(sessions).where(condition);
  await ctx.db
    .update(notificationPrefs)
    .set({ pushToken: null })
    .where(inArray(notificationPrefs.userId, leaving));
  const ended = await ctx.db.delete(sessions).where(condition).returning({ id: sessions.id });
  ctx.realtime.disconnect(ended.map(({ id }) => rooms.session(id)));
}

export const endSession = (ctx: Context, sessionId: string): Promise<void> =>
  endSessionsWhere(ctx, eq(sessions.id, sessionId));

/** Signs a person out everywhere, sockets included. */
export const endSessionsOf = (ctx: Context, userId: string, keptId?: string): Promise<void> =>
  endSessionsWhere(
    ctx,
    and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined),
  );

export async function expireSessions(ctx: Context): Promise<void> {
  const oldest = new Date(ctx.now().getTime() - SESSION_SECONDS * 1000);
  await endSessionsWhere(ctx, lt(sessions.createdAt, oldest));
  await ctx.db.delete(signInLinks).where(lt(signInLinks.expiresAt, ctx.now()));
}
