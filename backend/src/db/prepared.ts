import type { Context } from '../context';
import type { Database } from './database';

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Record<string, unknown>): Promise<Result> };
}

let statementCount = 0;

/**
 * A query that Drizzle builds and PostgreSQL parses once, instead of on every request. Its
 * `sql.placeholder('name')` values are passed on each call.
 */
export function prepared<Result>(
  build: (db: Database) => Preparable<Result>,
): (ctx: Context, values?: Record<string, unknown>) => Promise<Result> {
  const name = `statement_${++statementCount}`;
  const statements = new WeakMap<Database, ReturnType<Preparable<Result>['prepare']>>();
  return ({ db }, values) => {
    let statement = statements.get(db);
    if (!statement) statements.set(db, (statement = build(db).prepare(name)));
    return statement.execute(values);
  };
}
