import {
  idSchema,
  MOST_NEW_UPDATES,
  MOST_STARS,
  type InterestList,
  type InterestSort,
  type Page,
} from '@founder-video/contract';
import { and, eq, gt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { follows, fundInterests, media, notes, ratings, startups, updates } from '../db/schema';
import { cursorTime, FIRST_ID, LAST_ID, PAGE_SIZE, readCursor, toPage } from '../utils/paging';
import type { InterestRow } from '../views/interest.view';
import { cardColumns } from './startup-card.service';
import { startupIsLive } from './visibility';

type OwnTable = typeof follows | typeof ratings | typeof fundInterests | typeof notes;

const { placeholder } = sql;
const viewerId = placeholder('viewerId');
const literal = (value: number) => sql.raw(String(value));

const heldIn = (table: OwnTable, date: SQLWrapper) =>
  sql`select ${table.startupId} as held_id, ${date} as held_at from ${table}
    where ${eq(table.userId, viewerId)}`;

const SINGLE_LISTS = {
  following: heldIn(follows, follows.createdAt),
  rated: heldIn(ratings, ratings.updatedAt),
  funding: heldIn(fundInterests, fundInterests.updatedAt),
  noted: heldIn(notes, notes.updatedAt),
};

/** The startups of each list, with the date that the list shows. */
const LISTS: Record<InterestList, SQL> = {
  ...SINGLE_LISTS,
  all: sql`select held_id, max(held_at) as held_at
    from (${sql.join(Object.values(SINGLE_LISTS), sql` union all `)}) as marks group by held_id`,
};

const isOwn = (table: OwnTable) =>
  and(eq(table.userId, viewerId), eq(table.startupId, sql`held_id`));

const [heldAt, heldId] = [sql`held_at`, sql`held_id`];
const cursorPart = (index: number, type: string) =>
  sql`${placeholder(`key${index}`)}::${sql.raw(type)}`;

interface Order {
  direction: 'asc' | 'desc';
  /** What comes before the date and the id, which settle ties. */
  lead?: { value: SQLWrapper; type: 'int' | 'text'; schema: z.ZodType; start: unknown };
}

const highestFirst = (value: SQL): Order => ({
  direction: 'desc',
  lead: { value, type: 'int', schema: z.int().min(0).max(MOST_STARS), start: MOST_STARS },
});

const ORDERS: Record<InterestSort, Order> = {
  date: { direction: 'desc' },
  name: {
    direction: 'asc',
    lead: {
      value: startups.searchName,
      type: 'text',
      schema: z.string().refine((name) => !name.includes('\0')),
      start: '',
    },
  },
  stars: highestFirst(sql`coalesce(${ratings.stars}, 0)::int`),
  level: highestFirst(sql`case ${fundInterests.state}
    when 'active' then 1 + array_position(enum_range(null::fund_level), ${fundInterests.level})
    when 'withdrawn' then 1 else 0 end`),
};

const words = sql`string_to_array(fold_text(${placeholder('words')}), ' ')`;
// `searchName` has no punctuation, so each word is also looked for without its own.
const bareWords = sql`string_to_array(
  regexp_replace(fold_text(${placeholder('words')}), '[[:punct:]]', '', 'g'), ' ', '')`;

/** Every word of the search is somewhere in the name or the note. */
const matchesSearch = sql`not exists (
  select from unnest((select ${words}), (select ${bareWords})) as sought (word, bare)
  where (strpos(${startups.searchName}, bare) > 0 or strpos(${startups.name}, word) > 0
    or strpos(${notes.searchText}, word) > 0) is not true)`;

/** A page's ids and sort keys. PostgreSQL drops the left joins that an order has no use for. */
function pageOfKeys(list: InterestList, { direction, lead }: Order, isSearch: boolean): SQL {
  const key = [...(lead ? [lead.value] : []), heldAt, heldId];
  const types = [...(lead ? [lead.type] : []), 'timestamptz', 'uuid'];
  const cursor = types.map((type, index) => cursorPart(index, type));
  const commas = (parts: SQLWrapper[]) => sql.join(parts, sql`, `);
  const isLater = sql`(${commas(key)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${commas(cursor)})`;
  return sql`select held_id, held_at, ${lead?.value ?? sql`0`} as lead
    from (${LISTS[list]}) as held
    left join ${startups} on ${eq(startups.id, heldId)}
    left join ${ratings} on ${isOwn(ratings)}
    left join ${fundInterests} on ${isOwn(fundInterests)}
    left join ${notes} on ${isOwn(notes)}
    where ${and(isLater, isSearch ? matchesSearch : undefined)}
    order by ${commas(key.map((part) => sql`${part} ${sql.raw(direction)}`))}
    limit ${literal(PAGE_SIZE + 1)}`;
}

const newUpdates = sql<number>`(select count(*)::int from (select from ${updates}
  where ${and(
    startupIsLive,
    eq(updates.startupId, startups.id),
    gt(updates.createdAt, follows.updatesSeenAt),
    not(updates.removed),
  )} limit ${literal(MOST_NEW_UPDATES)}) as unseen)`;

/** Only the rows of the page are filled in, however long the list is. */
const prepareList = (list: InterestList, order: Order, isSearch: boolean) =>
  prepared((db) =>
    db
      .select({
        id: startups.id,
        name: startups.name,
        tagline: startups.tagline,
        available: sql<boolean>`${startupIsLive}`,
        pitch: cardColumns(viewerId).pitch,
        stars: ratings.stars,
        level: fundInterests.level,
        state: fundInterests.state,
        note: notes.text,
        followedAt: follows.createdAt,
        ratedAt: ratings.updatedAt,
        signalledAt: fundInterests.updatedAt,
        notedAt: notes.updatedAt,
        updatesSeenAt: follows.updatesSeenAt,
        newUpdates,
        lead: sql<unknown>`lead`,
        heldAt: sql`held_at`.mapWith(follows.createdAt),
      })
      .from(startups)
      .innerJoin(sql`(${pageOfKeys(list, order, isSearch)}) as page`, eq(startups.id, heldId))
      .leftJoin(media, eq(media.id, startups.pitchMediaId))
      .leftJoin(follows, isOwn(follows))
      .leftJoin(ratings, isOwn(ratings))
      .leftJoin(fundInterests, isOwn(fundInterests))
      .leftJoin(notes, isOwn(notes))
      .orderBy(
        ...[...(order.lead ? [sql`lead`] : []), heldAt, heldId].map(
          (part) => sql`${part} ${sql.raw(order.direction)}`,
        ),
      ),
  );

const statements: Record<string, ReturnType<typeof prepareList>> = {};

/** The key after which a page starts. The first page's lies beyond every row. */
function startOf(cursor: string | undefined, { direction, lead }: Order): unknown[] {
  const schema = lead
    ? z.tuple([lead.schema, cursorTime, idSchema])
    : z.tuple([cursorTime, idSchema]);
  const edge = direction === 'desc' ? ['infinity', LAST_ID] : ['-infinity', FIRST_ID];
  return readCursor<unknown[]>(cursor, schema) ?? (lead ? [lead.start, ...edge] : edge);
}

export async function listInterests(
  ctx: Context,
  userId: string,
  list: InterestList,
  { q = '', sort, cursor }: { q?: string; sort: InterestSort; cursor?: string },
): Promise<Page<InterestRow>> {
  const order = ORDERS[sort];
  const isSearch = q !== '';
  const select = (statements[`${list} ${sort} ${isSearch}`] ??= prepareList(list, order, isSearch));
  const rows = await select(ctx, {
    viewerId: userId,
    words: q.normalize('NFKC').replace(/\s+/g, ' '),
    ...Object.fromEntries(startOf(cursor, order).map((part, index) => [`key${index}`, part])),
  });
  return toPage(rows, (row) => [...(order.lead ? [row.lead] : []), row.heldAt, row.id]);
}
