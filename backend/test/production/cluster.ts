import { afterAll, beforeAll, setDefaultTimeout } from 'bun:test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { freePort } from '../../../scripts/lib/free-port.mjs';
import { startPostgres } from '../../../scripts/lib/postgres.mjs';
import { productionConfig } from '../../src/config/config';
import { readEnv } from '../../src/config/env';
import { connectPostgres } from '../../src/db/postgres';
import { insertAccount, insertStartup } from '../stand-in/factories';
import { callerFor } from '../support/caller';
import { eventually, openSocket } from '../support/sockets';

const CLI = join(import.meta.dirname, '../../src/cli.ts');

/** Runs `founder-video` with these settings and no others, and keeps what it prints. */
export function runCommand(args, settings) {
  const child = Bun.spawn([process.execPath, '--no-env-file', '--no-orphans', CLI, ...args], {
    env: { PATH: process.env.PATH, ...settings },
    stderr: 'pipe',
  });
  const run = { child, output: '' };
  const reading = [child.stdout, child.stderr].map(async (stream) => {
    for await (const chunk of stream) run.output += Buffer.from(chunk);
  });
  return Object.assign(run, { exited: Promise.all(reading).then(() => child.exited) });
}

/** A long-running command that can be killed and started again at the same address. */
async function service(command, settings) {
  const port = await freePort();
  const self = {
    url: `http://127.0.0.1:${port}`,
    async start(changes = {}) {
      self.run = runCommand([command], { ...settings, PORT: String(port), ...changes });
      await eventually(() => {
        if (!/"msg":"(listening|working)"/.test(self.run.output)) throw new Error(self.run.output);
      }, 90);
    },
    stop: (signal) => (self.run?.child.kill(signal), self.run?.exited),
  };
  return self;
}

/** Two API processes and a worker on a PostgreSQL server of their own, for one test file. */
export function useCluster() {
  setDefaultTimeout(240_000);
  const cluster = {
    sql: async (query) => (await cluster.ctx.db.execute(query)).rows,
    startup: () => insertStartup(cluster.ctx),

    /** A signed-in account. `on(api)` gives its calls and socket on one API process. */
    async account(values?) {
      const account = await insertAccount(cluster.ctx, values);
      const on = ({ url }) => ({
        ...callerFor(url, account.token),
        listen: () => openSocket(url, account.token),
      });
      return { ...account, on };
    },
    founderOf: ({ id }) =>
      cluster.account({ role: 'founder', displayName: 'Fictional Founder', startupId: id }),

    async restart(changes?) {
      await Promise.all(cluster.all.map((one) => one.stop('SIGKILL')));
      await Promise.all(cluster.all.map((one) => one.start(changes)));
    },

    async expectNoJobLeft() {
      const unfinished = `select name, state from pgboss.job
        where name not like '%pgboss%' and state <> 'completed'`;
      await eventually(async () => {
        const jobs = await cluster.sql(unfinished);
        if (jobs.length > 0) throw new Error(`Unfinished jobs: ${JSON.stringify(jobs)}`);
      }, 150);
    },
  };

  beforeAll(async () => {
    cluster.postgres = await startPostgres();
    cluster.smtpPort = await freePort();
    const settings = (cluster.settings = {
      DATABASE_URL: cluster.postgres.url,
      DATA_DIR: mkdtempSync(join(tmpdir(), 'founder-video-production-')),
      APP_SECRET: crypto.randomUUID(),
      PUBLIC_URL: 'https://app.example.test',
      SMTP_URL: `smtp://127.0.0.1:${cluster.smtpPort}`,
      STORAGE_COUNTRY: 'DE',
      RATE_LIMIT_SCALE: '1000',
    });
    cluster.apis = [await service('serve', settings), await service('serve', settings)];
    cluster.worker = await service('worker', settings);
    cluster.all = [...cluster.apis, cluster.worker];
    // All at once on an empty database, so that they race to migrate it.
    await cluster.restart();

    cluster.connection = await connectPostgres(settings.DATABASE_URL, 4, pino({ level: 'silent' }));
    const config = productionConfig(readEnv(settings));
    cluster.ctx = { db: cluster.connection.db, config, now: () => new Date() };
  });

  afterAll(async () => {
    await Promise.all(cluster.all.map((one) => one.stop('SIGKILL')));
    await cluster.connection?.close();
    cluster.postgres.stop();
    rmSync(cluster.settings.DATA_DIR, { recursive: true, force: true });
  });

  return cluster;
}
