import express from 'express';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { seedDemo } from '../../demo/seed';
import type { Mail } from '../../src/adapters/mailer';
import { LocalPushSender } from '../../src/adapters/push-sender';
import { createApp } from '../../src/app';
import { demoConfig } from '../../src/config/config';
import { readEnv } from '../../src/config/env';
import { createContext, type Context } from '../../src/context';
import { startWorkers } from '../../src/jobs/queue';
import { listen } from '../../src/server';
import { controlRouter } from './control';
import { connectEmptyDatabase } from './database';
import { Faults } from './faults';

export interface StandInOptions {
  demoData?: boolean;
  /** Settings, over the stand-in's own: any free port, and rate limits out of the way. */
  env?: Record<string, string | undefined>;
}

export interface StandIn {
  url: string;
  ctx: Context;
  faults: Faults;
  mails: Mail[];
  pushes: LocalPushSender['sent'];
  advanceClock(milliseconds: number): void;
  /** Returns once no job is waiting or running. */
  settleJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** The real server on a throw-away database, behind a layer that fails on demand. */
export async function startStandIn({ demoData, env }: StandInOptions = {}): Promise<StandIn> {
  const dataDir = await mkdtemp(join(tmpdir(), 'founder-video-'));
  const settings = { PORT: '0', RATE_LIMIT_SCALE: '1000', ...env, DATA_DIR: dataDir };
  const config = demoConfig(readEnv(settings));
  // Whole errors: there is no personal data here to keep out of the log.
  const log = pino({ level: env?.LOG_LEVEL ?? 'error' }, process.stderr);
  const connection = await connectEmptyDatabase(log);
  const real = await createContext(config, connection, log);

  const mails: Mail[] = [];
  const localPush = new LocalPushSender();
  let clockOffset = 0;
  const ctx: Context = {
    ...real,
    now: () => new Date(Date.now() + clockOffset),
    mailer: { send: (mail) => real.mailer.send(mail).then(() => void mails.push(mail)) },
    push: {
      register: (token) => localPush.register(token),
      async send(...push) {
        await Promise.all([localPush.send(...push), real.push.send(...push)]);
      },
    },
  };
  if (demoData) await seedDemo(ctx);
  await startWorkers(ctx);

  const app = express().set('trust proxy', config.trustProxy).disable('x-powered-by');
  const server = await listen(ctx, app);
  const url = `http://127.0.0.1:${server.port}`;
  config.publicUrl = url;

  const standIn: StandIn = {
    url,
    ctx,
    faults: new Faults(),
    mails,
    pushes: localPush.sent,
    advanceClock: (milliseconds) => void (clockOffset += milliseconds),
    async settleJobs() {
      const unfinished = `select 1 from pgboss.job where name not like '%pgboss%'
        and (state = 'active' or (state = 'created' and start_after <= now()))`;
      while ((await ctx.db.execute(unfinished)).rows.length > 0) await Bun.sleep(20);
    },
    async stop() {
      await server.stop(0);
      await ctx.jobs.stop({ timeout: 1000 });
      await connection.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  app.use('/stand-in', controlRouter(standIn)).use(standIn.faults.middleware, createApp(ctx));
  return standIn;
}
