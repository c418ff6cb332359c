import type { FundLevel } from '@founder-video/contract';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { follows, fundInterests, notes, ratings, startups, type OwnTable } from '../db/schema';
import { found } from '../utils/refusal';
import { startupIsLive, stillActive } from './visibility';

export type Pair = { userId: string; startupId: string };

const { placeholder } = sql;

const isPair = (table: OwnTable) =>
  and(eq(table.userId, placeholder('userId')), eq(table.startupId, placeholder('startupId')));

/** An insert's one row, or none if the startup fails the condition: no gap between check and write. */
const rowIf = (condition: SQL, values: SQL) =>
  sql`select ${placeholder('userId')}::uuid, ${startups.id}, ${values} from ${startups}
    where ${and(eq(startups.id, placeholder('startupId')), condition)}`;

const time = (name: string) => sql`${placeholder(name)}::timestamptz`;

/** Now, or the earlier time that an Undo puts back. */
function timeOf(ctx: Context, earlier?: string): string {
  const now = ctx.now().getTime();
  return new Date(earlier ? Math.min(Date.parse(earlier), now) : now).toISOString();
}

/** A repeated request changes nothing, not even the date. */
const dateUnless = (isSame: SQL, table: typeof ratings | typeof fundInterests | typeof notes) =>
  sql`case when ${isSame} then ${table.updatedAt} else excluded.updated_at end`;

/** Taking something back works whatever has become of the startup. */
function remover(table: OwnTable): (ctx: Context, pair: Pair) => Promise<void> {
  const remove = prepared((db) => db.delete(table).where(isPair(table)));
  return async (ctx, pair) => void (await remove(ctx, pair));
}

export const unfollow = remover(follows);
export const clearRating = remover(ratings);
export const forgetInterest = remover(fundInterests);
export const deleteNote = remover(notes);

/** A follow or an interest is counted for founders, so none may slip past a closure. */
const mayBeCounted = sql`${startupIsLive} and ${stillActive(placeholder('userId'))}`;

const upsertFollow = prepared((db) =>
  db
    .insert(follows)
    .select(rowIf(mayBeCounted, sql`${time('at')}, ${time('updatesSeenAt')}`))
    // Unlike doing nothing, this returns the row, which tells a repeat from a hidden startup.
    .onConflictDoUpdate({
      target: [follows.userId, follows.startupId],
      set: { createdAt: sql`${follows.createdAt}` },
    })
    .returning({ id: follows.startupId }),
);

export async function follow(
  ctx: Context,
  pair: Pair,
  earlier: { at?: string; updatesSeenAt?: string },
): Promise<void> {
  const times = { at: timeOf(ctx, earlier.at), updatesSeenAt: timeOf(ctx, earlier.updatesSeenAt) };
  const [row] = await upsertFollow(ctx, { ...pair, ...times });
  found(row, 'startup');
}

const setUpdatesSeen = prepared((db) =>
  db
    .update(follows)
    .set({ updatesSeenAt: time('at') })
    .where(isPair(follows)),
);

export async function markUpdatesSeen(ctx: Context, pair: Pair): Promise<void> {
  await setUpdatesSeen(ctx, { ...pair, at: timeOf(ctx) });
}

const upsertRating = prepared((db) =>
  db
    .insert(ratings)
    .select(rowIf(startupIsLive, sql`${placeholder('stars')}::smallint, ${time('at')}`))
    .onConflictDoUpdate({
      target: [ratings.userId, ratings.startupId],
      set: {
        stars: sql`excluded.stars`,
        updatedAt: dateUnless(sql`${ratings.stars} = excluded.stars`, ratings),
      },
    })
    .returning({ id: ratings.startupId }),
);

export async function rate(ctx: Context, pair: Pair, stars: number, at?: string): Promise<void> {
  const [row] = await upsertRating(ctx, { ...pair, stars, at: timeOf(ctx, at) });
  found(row, 'startup');
}

const isActive = eq(fundInterests.state, sql`'active'`);

const upsertInterest = prepared((db) =>
  db
    .insert(fundInterests)
    .select(rowIf(mayBeCounted, sql`${placeholder('level')}::fund_level, 'active', ${time('at')}`))
    .onConflictDoUpdate({
      target: [fundInterests.userId, fundInterests.startupId],
      set: {
        level: sql`excluded.level`,
        state: sql`excluded.state`,
        updatedAt: dateUnless(
          sql`${isActive} and ${fundInterests.level} = excluded.level`,
          fundInterests,
        ),
      },
    })
    .returning({ id: fundInterests.startupId }),
);

export async function signalInterest(
  ctx: Context,
  pair: Pair,
  level: FundLevel,
  at?: string,
): Promise<void> {
  const [row] = await upsertInterest(ctx, { ...pair, level, at: timeOf(ctx, at) });
  found(row, 'startup');
}

const setWithdrawn = prepared((db) =>
  db
    .update(fundInterests)
    .set({ state: 'withdrawn', updatedAt: time('at') })
    .where(and(isPair(fundInterests), isActive)),
);

export async function withdrawInterest(ctx: Context, pair: Pair, at?: string): Promise<void> {
  await setWithdrawn(ctx, { ...pair, at: timeOf(ctx, at) });
}

// A note may have waited offline while its startup was suspended, and typed text is never lost.
const hasBeenLive = isNotNull(startups.wentLiveAt);

const upsertNote = prepared((db) =>
  db
    .insert(notes)
    .select(rowIf(hasBeenLive, sql`${placeholder('text')}::text, ${time('at')}`))
    .onConflictDoUpdate({
      target: [notes.userId, notes.startupId],
      set: {
        text: sql`excluded.text`,
        updatedAt: dateUnless(sql`${notes.text} = excluded.text`, notes),
      },
    })
    .returning({ id: notes.startupId }),
);

export async function saveNote(ctx: Context, pair: Pair, text: string): Promise<void> {
  if (text === '') return deleteNote(ctx, pair);
  const [row] = await upsertNote(ctx, { ...pair, text, at: timeOf(ctx) });
  found(row, 'startup');
}
