import { idSchema, type DiscoverFilters, type Page } from '@founder-video/contract';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { media, seenPitches, startups } from '../db/schema';
import { FIRST_ID, readCursor, toPage } from '../utils/paging';
import { found } from '../utils/refusal';
import type { CardRow } from '../views/startup-card.view';
import { cardColumns } from './startup-card.service';
import { startupIsLive } from './visibility';

/** Small, because the first video waits for the first page. */
export const CARDS_PER_PAGE = 10;
/** A literal: with its limit in a parameter, PostgreSQL plans a prepared query on every call. */
export const PAGE_LIMIT = sql.raw(String(CARDS_PER_PAGE + 1)) as unknown as number;

export const placeSchema = z.tuple([z.int(), idSchema]);
export const FIRST_PLACE: z.infer<typeof placeSchema> = [Number.MIN_SAFE_INTEGER, FIRST_ID];

const { placeholder } = sql;
const viewer = placeholder('viewerId');

export const isAfter = (order: SQLWrapper, id: SQLWrapper): SQL =>
  sql`(${startups.discoverOrder}, ${startups.id}) > (${order}, ${id})`;

const matchesIfGiven = (column: SQLWrapper, name: string) =>
  sql`(${column} = ${placeholder(name)}) is not false`;

/** Takes the placeholders that `filterValues` fills. */
export const passesFilters = and(
  matchesIfGiven(startups.sector, 'sector'),
  matchesIfGiven(startups.stage, 'stage'),
  matchesIfGiven(startups.country, 'country'),
  sql`not exists (select from ${seenPitches} where ${and(
    eq(seenPitches.userId, placeholder('unseenBy')),
    eq(seenPitches.startupId, startups.id),
  )})`,
);

export const filterValues = (
  viewerId: string,
  filters: DiscoverFilters,
): Record<string, string | null> => ({
  sector: filters.sector ?? null,
  stage: filters.stage ?? null,
  country: filters.country ?? null,
  unseenBy: filters.unseen === 'true' ? viewerId : null,
});

const cardsWhere = (db: Database, condition?: SQL) =>
  db
    .select({ ...cardColumns(viewer), order: startups.discoverOrder })
    .from(startups)
    .innerJoin(media, eq(media.id, startups.pitchMediaId))
    .where(and(startupIsLive, isAfter(placeholder('order'), placeholder('id')), condition))
    .orderBy(startups.discoverOrder, startups.id)
    .limit(PAGE_LIMIT);

const selectAll = prepared((db) => cardsWhere(db));
const selectFiltered = prepared((db) => cardsWhere(db, passesFilters));

export async function listCards(
  ctx: Context,
  viewerId: string,
  { cursor, ...filters }: DiscoverFilters & { cursor?: string },
): Promise<Page<CardRow>> {
  const [order, id] = readCursor(cursor, placeSchema) ?? FIRST_PLACE;
  const wanted = filterValues(viewerId, filters);
  const select = Object.values(wanted).some(Boolean) ? selectFiltered : selectAll;
  const rows = await select(ctx, { viewerId, order, id, ...wanted });
  return toPage(rows, (row) => [row.order, row.id], CARDS_PER_PAGE);
}

// Steps from one country to the next in the index, instead of reading every startup.
const selectCountries = prepared((db) =>
  db.select({ code: sql<string>`code` }).from(sql`(
    with recursive steps(code) as (
      select min(${startups.country}) from ${startups} where ${startupIsLive}
      union all
      select (select min(${startups.country}) from ${startups}
        where ${startupIsLive} and ${startups.country} > code)
      from steps where code is not null
    ) select code from steps where code is not null) as countries`),
);

export const listCountries = async (ctx: Context): Promise<string[]> =>
  (await selectCountries(ctx)).map(({ code }) => code);

const insertSeen = prepared((db) =>
  db
    .insert(seenPitches)
    .select(
      db
        .select({ userId: sql<string>`${viewer}::uuid`.as('user_id'), startupId: startups.id })
        .from(startups)
        .where(and(eq(startups.id, placeholder('startupId')), startupIsLive)),
    )
    // An update that changes nothing, so that a repeat also returns its row.
    .onConflictDoUpdate({
      target: [seenPitches.userId, seenPitches.startupId],
      set: { userId: sql`excluded.user_id` },
    })
    .returning({ startupId: seenPitches.startupId }),
);

export async function markSeen(ctx: Context, viewerId: string, startupId: string): Promise<void> {
  found((await insertSeen(ctx, { viewerId, startupId }))[0], 'startup');
}
