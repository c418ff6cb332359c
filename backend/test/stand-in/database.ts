import { randomUUID } from 'node:crypto';
import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { migrationsFolder, type Connection } from '../../src/db/database';
import { connectPglite } from '../../src/db/pglite';
import { connectPostgres } from '../../src/db/postgres';
import type { Logger } from '../../src/utils/log';

/** A migrated PGlite loads from a dump much sooner than a new one is created. */
async function migratedDump(): Promise<Blob> {
  const names = (await readdir(migrationsFolder)).filter((name) => name.endsWith('.sql')).sort();
  const sources = await Promise.all(
    [...names, 'meta/_journal.json'].map((name) => Bun.file(join(migrationsFolder, name)).text()),
  );
  const path = join(import.meta.dirname, `../../.cache/database-${Bun.hash(sources.join())}.tar`);
  if (!(await Bun.file(path).exists())) {
    const connection = await connectPglite();
    const partial = `${path}.${process.pid}`;
    await Bun.write(partial, await connection.pglite.dumpDataDir('none'));
    await rename(partial, path);
    await connection.close();
  }
  return Bun.file(path);
}

/** Creates a database on the PostgreSQL server at `serverUrl`, and answers its address. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** An empty, migrated database: in memory, or on the server that TEST_DATABASE_URL names. */
export async function connectEmptyDatabase(log: Logger): Promise<Connection> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) return connectPostgres(await createDatabase(serverUrl), 10, log);
  return connectPglite({ loadDataDir: await migratedDump() });
}
