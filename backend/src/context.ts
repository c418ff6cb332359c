import { join } from 'node:path';
import type { PgBoss } from 'pg-boss';
import { createMailer, type Mailer } from './adapters/mailer';
import { createMediaStore, type MediaStore } from './adapters/media-store';
import { SocketPushSender, type PushSender } from './adapters/push-sender';
import { RateLimiter } from './adapters/rate-limiter';
import type { Config } from './config/config';
import type { Connection, Database } from './db/database';
import { openJobQueue } from './jobs/queue';
import { Realtime } from './socket/realtime';
import type { Logger } from './utils/log';

/** Everything outside the process that a service may reach. */
export interface Context {
  config: Config;
  db: Database;
  /** The clock for expiry and deadlines, which tests can move. */
  now(): Date;
  log: Logger;
  jobs: PgBoss;
  realtime: Realtime;
  mailer: Mailer;
  mediaStore: MediaStore;
  push: PushSender;
  limiter: RateLimiter;
}

export async function createContext(
  config: Config,
  connection: Connection,
  log: Logger,
): Promise<Context> {
  const realtime = new Realtime(connection, config.corsOrigin, log);
  return {
    config,
    db: connection.db,
    now: () => new Date(),
    log,
    jobs: await openJobQueue(connection, log),
    realtime,
    mailer: createMailer(config),
    mediaStore: createMediaStore({ directory: join(config.dataDir, 'media'), s3: config.s3 }),
    push: new SocketPushSender(realtime),
    limiter: new RateLimiter(config, connection),
  };
}
