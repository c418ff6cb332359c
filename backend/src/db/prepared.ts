import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from './database';

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Record<string, unknown>): Promise<Result> };
}

/**
 * A number written into a statement, typed so that `limit()` takes it too. With its limit in a
 * parameter, PostgreSQL would plan a prepared query again on every call.
 */
export const literal = (value: number): SQL & number => sql.raw(String(value)) as SQL & number;

/**
 * Whether `from`, a table and a condition, has a row. Not `exists`, which PostgreSQL may answer by
 * reading the whole table once, or take for nearly always false and so give up an index's order.
 */
export const hasRow = (from: SQL): SQL<boolean> =>
  sql`coalesce((select true from ${from} limit 1), false)`;

/** A parameter that the planner cannot see, so that one plan serves every value. */
export const opaque = (name: string, type: string): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;

/** The pool, or the one connection of a transaction, which later transactions use again. */
const clientOf = (db: Database): object => (db._.session as unknown as { client: object }).client;

let statementCount = 0;

/**
 * A query that Drizzle builds and PostgreSQL parses once, instead of on every request. Its
 * `sql.placeholder('name')` values are passed on each call.
 */
export function prepared<Result>(
  build: (db: Database) => Preparable<Result>,
): (ctx: Context, values?: Record<string, unknown>) => Promise<Result> {
  const name = `statement_${++statementCount}`;
  const statements = new WeakMap<object, ReturnType<Preparable<Result>['prepare']>>();
  return ({ db }, values) =>
    statements.getOrInsertComputed(clientOf(db), () => build(db).prepare(name)).execute(values);
}
