import { isAdult, LIMITS, WORDING, type RouteRequest } from '@founder-video/contract';
import { eq } from 'drizzle-orm';
import { hashPassword, passwordMatches } from '../adapters/passwords';
import type { Context } from '../context';
import { users, type UserRow } from '../db/schema';
import { fieldRefusal, Refusal } from '../utils/refusal';
import { startSession, type NewSession } from './session.service';

type SignUp = RouteRequest<'signUp'>['body'];
type Membership = Pick<
  typeof users.$inferInsert,
  'role' | 'startupId' | 'displayName' | 'emailProvenAt'
>;

/** Every account, invited or not, is created here, behind the age gate. */
export async function createAccount(
  ctx: Context,
  { email, password, birthDate, country }: SignUp,
  membership: Membership,
): Promise<UserRow> {
  if (!isAdult(birthDate, ctx.now().toISOString().slice(0, 10))) {
    throw fieldRefusal('invalid', 'birthDate', WORDING.underAge);
  }
  const passwordHash = await hashPassword(password);
  const [user] = await ctx.db
    .insert(users)
    .values({ email, passwordHash, birthDate, country, ...membership })
    .onConflictDoNothing()
    .returning();
  if (!user) throw fieldRefusal('conflict', 'email', 'This email address already has an account.');
  return user;
}

export const signUp = async (ctx: Context, details: SignUp): Promise<NewSession> =>
  startSession(ctx, await createAccount(ctx, details, { role: 'investor' }));

export async function findByEmail(ctx: Context, email: string): Promise<UserRow | undefined> {
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  return user?.status === 'closing' ? undefined : user;
}

export async function signIn(ctx: Context, email: string, password: string): Promise<NewSession> {
  await ctx.limiter.check('wrongPassword', email);
  const user = await findByEmail(ctx, email);
  const matches = await passwordMatches(password, user?.passwordHash);
  if (user && matches && Buffer.byteLength(password) <= LIMITS.passwordMaxBytes) {
    // Again, since guesses sent together all pass the first check.
    await ctx.limiter.check('wrongPassword', email);
    return startSession(ctx, user);
  }
  await ctx.limiter.consume('wrongPassword', email);
  throw new Refusal('wrong_credentials', 'The email address or password is wrong.');
}
