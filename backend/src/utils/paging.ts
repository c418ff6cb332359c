import { idSchema, type Page } from '@founder-video/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { literal } from '../db/prepared';
import { Refusal } from './refusal';

export const PAGE_SIZE = 20;

/** One row more than a page holds, which shows `toPage` that more follow. */
export const limitFor = (size: number): SQL & number => literal(size + 1);
export const PAGE_LIMIT = limitFor(PAGE_SIZE);

/**
 * The same for one owner's rows, hidden from the planner. It expects fewer than a page of them, and
 * would as soon sort them all as walk their index, even for an owner who has thousands.
 */
export const ownLimitFor = (size: number): SQL & number =>
  sql`(select ${limitFor(size)})` as SQL & number;
export const OWN_PAGE_LIMIT = ownLimitFor(PAGE_SIZE);

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
export const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** The sort key in a cursor, or undefined for the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid', 'The cursor is not valid. Load the list from its start.');
  }
}

// PostgreSQL has no year 0.
export const cursorTime = z.iso.datetime({ precision: 3 }).refine((time) => time >= '1');
const timeKey = z.tuple([cursorTime, idSchema]);

/**
 * Where a list ordered by `(time, id)` resumes. The first page gets a key beyond every row, so
 * that one prepared query serves all pages.
 */
export function readTimeCursor(
  cursor: string | undefined,
  order: 'newestFirst' | 'oldestFirst' = 'newestFirst',
): { cursorAt: string; cursorId: string } {
  const start = order === 'newestFirst' ? ['infinity', LAST_ID] : ['-infinity', FIRST_ID];
  const [cursorAt, cursorId] = readCursor(cursor, timeKey) ?? (start as [string, string]);
  return { cursorAt, cursorId };
}

/** Cuts rows fetched with `limitFor(size)` to a page. */
export function toPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => unknown[],
  size = PAGE_SIZE,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export const mapPage = <Row, Item>(page: Page<Row>, view: (row: Row) => Item): Page<Item> => ({
  items: page.items.map((row) => view(row)),
  nextCursor: page.nextCursor,
});

const cursorKey = sql`(${sql.placeholder('cursorAt')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;

/** The rows that follow `readTimeCursor`'s values in a newest-first list. */
export const olderThanCursor = (time: SQLWrapper, id: SQLWrapper): SQL =>
  sql`(${time}, ${id}) < ${cursorKey}`;

export const newerThanCursor = (time: SQLWrapper, id: SQLWrapper): SQL =>
  sql`(${time}, ${id}) > ${cursorKey}`;
