import {
  idSchema,
  MOST_NEW_UPDATES,
  MOST_STARS,
  type InterestList,
  type InterestSort,
  type Page,
  type Stance,
} from '@founder-video/contract';
import { and, eq, gt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { literal, prepared } from '../db/prepared';
import {
  follows,
  fundInterests,
  media,
  notes,
  ratings,
  startups,
  updates,
  type OwnTable,
} from '../db/schema';
import { cursorTime, FIRST_ID, LAST_ID, OWN_PAGE_LIMIT, readCursor, toPage } from '../utils/paging';
import type { InterestRow } from '../views/interest.view';
import { startupIsLive } from './visibility';

const { placeholder } = sql;
const viewerId = placeholder('viewerId');

const MARKS = {
  following: { table: follows, date: follows.createdAt },
  rated: { table: ratings, date: ratings.updatedAt },
  funding: { table: fundInterests, date: fundInterests.updatedAt },
  noted: { table: notes, date: notes.updatedAt },
};

const heldIn = ({ table, date }: (typeof MARKS)[keyof typeof MARKS]) =>
  sql`(select *, ${table.startupId} as held_id, ${date} as held_at from ${table}
    where ${eq(table.userId, viewerId)}) as ${table}`;

const heldAnywhere = sql`(select held_id, max(held_at) as held_at from (${sql.join(
  Object.values(MARKS).map((mark) => sql`select held_id, held_at from ${heldIn(mark)}`),
  sql` union all `,
)}) as marks group by held_id) as held`;

/**
 * A mark's columns, by one primary-key look-up for each row. A plain join is planned for the average
 * person, who holds a handful of startups, and takes quadratic time for one who holds thousands.
 */
const joinedMark = (table: OwnTable) => sql`lateral (select * from ${table}
  where ${and(eq(table.userId, viewerId), eq(table.startupId, sql`held_id`))} limit 1) as ${table}`;

/** A list's startups with the date that it shows, and the columns of the viewer's `marks` on them. */
function heldWith(list: InterestList, marks: (OwnTable | undefined)[]): SQL {
  const own = list === 'all' ? undefined : MARKS[list];
  const joins = marks.map((table) =>
    table && table !== own?.table ? sql`left join ${joinedMark(table)} on true` : sql``,
  );
  return sql.join([own ? heldIn(own) : heldAnywhere, ...joins], sql` `);
}

const [heldAt, heldId] = [sql`held_at`, sql`held_id`];
const cursorPart = (index: number, type: string) =>
  sql`${placeholder(`key${index}`)}::${sql.raw(type)}`;

interface Order {
  direction: 'asc' | 'desc';
  /** What comes before the date and the id, which settle ties. */
  lead?: {
    value: SQLWrapper;
    mark?: OwnTable;
    type: 'int' | 'text';
    schema: z.ZodType;
    start: unknown;
  };
}

const highestFirst = (mark: OwnTable, value: SQLWrapper): Order => ({
  direction: 'desc',
  lead: {
    value: sql`coalesce(${value}, 0)::int`,
    mark,
    type: 'int',
    schema: z.int().min(0).max(MOST_STARS),
    start: MOST_STARS,
  },
});

/** A withdrawn interest comes after every active one. */
const strength = sql`case ${fundInterests.state} when 'withdrawn' then 1
  else 1 + array_position(enum_range(null::fund_level), ${fundInterests.level}) end`;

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
  stars: highestFirst(ratings, ratings.stars),
  level: highestFirst(fundInterests, strength),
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

const commas = (parts: SQLWrapper[]) => sql.join(parts, sql`, `);
const keyOf = ({ lead }: Order) => [...(lead ? [sql`lead`] : []), heldAt, heldId];
const orderOf = (order: Order) =>
  commas(keyOf(order).map((part) => sql`${part} ${sql.raw(order.direction)}`));

/** A page's ids and sort keys. */
function pageOfKeys(list: InterestList, order: Order, isSearch: boolean): SQL {
  const { direction, lead } = order;
  const types = [...(lead ? [lead.type] : []), 'timestamptz', 'uuid'];
  const cursor = commas(types.map((type, index) => cursorPart(index, type)));
  const isLater = sql`(${commas(keyOf(order))}) ${direction === 'asc' ? sql`>` : sql`<`} (${cursor})`;
  return sql`select ${commas(keyOf(order))} from ${heldWith(list, [lead?.mark, isSearch ? notes : undefined])}
    left join ${startups} on ${eq(startups.id, heldId)}
    ${lead && sql`cross join lateral (select ${lead.value} as lead) as ranked`}
    where ${and(isLater, isSearch ? matchesSearch : undefined)}
    order by ${orderOf(order)} limit ${OWN_PAGE_LIMIT}`;
}

const valueOf = <Value>(column: SQLWrapper) => sql<Value | null>`${column}`;
const dateOf = (column: SQLWrapper): SQL<Date | null> => sql`${column}`.mapWith(follows.createdAt);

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
        pitchId: startups.pitchMediaId,
        placeholder: sql<string>`(select ${media.placeholder} from ${media}
          where ${eq(media.id, startups.pitchMediaId)})`,
        stars: valueOf<number>(ratings.stars),
        level: valueOf<Stance['level']>(fundInterests.level),
        state: valueOf<Stance['state']>(fundInterests.state),
        note: valueOf<string>(notes.text),
        followedAt: dateOf(follows.createdAt),
        ratedAt: dateOf(ratings.updatedAt),
        signalledAt: dateOf(fundInterests.updatedAt),
        notedAt: dateOf(notes.updatedAt),
        updatesSeenAt: dateOf(follows.updatesSeenAt),
        newUpdates,
        lead: order.lead ? sql`lead` : sql`null`,
        heldAt: dateOf(heldAt),
      })
      .from(startups)
      .innerJoin(sql`(${pageOfKeys(list, order, isSearch)}) as page`, eq(startups.id, heldId))
      .leftJoin(joinedMark(follows), sql`true`)
      .leftJoin(joinedMark(ratings), sql`true`)
      .leftJoin(joinedMark(fundInterests), sql`true`)
      .leftJoin(joinedMark(notes), sql`true`)
      .orderBy(orderOf(order)),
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
