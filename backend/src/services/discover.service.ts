import { idSchema, type DiscoverFilters, type Page } from '@founder-video/contract';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { hasRow, prepared } from '../db/prepared';
import { media, seenPitches, startups } from '../db/schema';
import { FIRST_ID, limitFor, readCursor, toPage } from '../utils/paging';
import { found } from '../utils/refusal';
import type { CardRow } from '../views/startup-card.view';
import { cardColumns } from './startup-card.service';
import { startupIsLive } from './visibility';

/** Small, because the first video waits for the first page. */
export const CARDS_PER_PAGE = 10;
export const CARDS_LIMIT = limitFor(CARDS_PER_PAGE);

export const placeSchema = z.tuple([z.int(), idSchema]);
export const FIRST_PLACE: z.infer<typeof placeSchema> = [Number.MIN_SAFE_INTEGER, FIRST_ID];

const { placeholder } = sql;
const viewer = placeholder('viewerId');

export const isAfter = (order: SQLWrapper, id: SQLWrapper): SQL =>
  sql`(${startups.discoverOrder}, ${startups.id}) > (${order}, ${id})`;

const FILTERS = {
  sector: eq(startups.sector, placeholder('sector')),
  stage: eq(startups.stage, placeholder('stage')),
  country: eq(startups.country, placeholder('country')),
  unseen: not(
    hasRow(sql`${seenPitches}
      where ${and(eq(seenPitches.userId, viewer), eq(seenPitches.startupId, startups.id))}`),
  ),
};
const FILTER_NAMES = Object.keys(FILTERS) as (keyof typeof FILTERS)[];

/** One statement for each set of filters, so that each is planned with the index that suits it. */
export function perFilterSet<Statement>(
  build: (passes: SQL | undefined) => Statement,
): (filters: DiscoverFilters) => Statement {
  const statements = new Map<string, Statement>();
  return (filters) => {
    const used = FILTER_NAMES.filter((name) => filters[name] && filters[name] !== 'false');
    const statement =
      statements.get(used.join()) ?? build(and(...used.map((name) => FILTERS[name])));
    statements.set(used.join(), statement);
    return statement;
  };
}

const selectCards = perFilterSet((passes) =>
  prepared((db) =>
    db
      .select({ ...cardColumns(viewer), order: startups.discoverOrder })
      .from(startups)
      .innerJoin(media, eq(media.id, startups.pitchMediaId))
      .where(and(startupIsLive, isAfter(placeholder('order'), placeholder('id')), passes))
      .orderBy(startups.discoverOrder, startups.id)
      .limit(CARDS_LIMIT),
  ),
);

export async function listCards(
  ctx: Context,
  viewerId: string,
  { cursor, ...filters }: DiscoverFilters & { cursor?: string },
): Promise<Page<CardRow>> {
  const [order, id] = readCursor(cursor, placeSchema) ?? FIRST_PLACE;
  const rows = await selectCards(filters)(ctx, { viewerId, order, id, ...filters });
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
