import type { ClientBase } from 'pg';
import { SetupError } from '../config/env';

const REMEDY = 'Create one with: createdb -O <user> -T template0 -E UTF8 --locale=C.UTF-8 <name>';

/** Refuses, before anything is written, a database that would fail later or mangle text. */
export async function checkFitForUse(client: ClientBase): Promise<void> {
  const holds = async (condition: string): Promise<boolean> =>
    (await client.query(`select where ${condition}`)).rowCount === 1;

  const mayCreate = `has_database_privilege(current_database(), 'create')
    and has_schema_privilege('public', 'create')`;
  if (!(await holds(mayCreate))) {
    throw new SetupError(`The user in DATABASE_URL must own its database. ${REMEDY}`);
  }
  // Under the plain C locale, search would miss every Greek and Cyrillic capital.
  if (!(await holds(`getdatabaseencoding() = 'UTF8'`)) || !(await holds(`lower('Ж') = 'ж'`))) {
    throw new SetupError(`The database at DATABASE_URL needs a UTF-8 locale. ${REMEDY}`);
  }
}
