import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../config/env';
import type { Logger } from '../utils/log';
import { checkFitForUse } from './check-database';
import { migrationsFolder, type Connection, type Database } from './database';
import { PreparingClient } from './preparing-client';

/** Every query is short and reads by index, where the defaults expect reports on spinning disks. */
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

export async function connectPostgres(url: string, size: number, log: Logger): Promise<Connection> {
  const pool = new pg.Pool({
    Client: PreparingClient,
    options: PLANNER_OPTIONS,
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection is an error event on its client, and on the pool if it was idle.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database lost')));
  pool.on('error', () => {});

  const client = await pool.connect().catch((error: Error) => {
    throw new SetupError(`PostgreSQL at DATABASE_URL cannot be reached: ${error.message}`);
  });
  try {
    await checkFitForUse(client);
    await client.query(`select pg_advisory_lock(hashtext('founder-video migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }

  const db = drizzle(pool, { casing: 'snake_case' }) as unknown as Database;
  return { engine: 'postgres', db, pool, url, close: () => pool.end() };
}
