import type { Config } from '../config/config';
import { createContext, type Context } from '../context';
import { connect } from '../db/connect';
import type { RunningServer } from '../server';
import { createLogger } from '../utils/log';

const STOP_DEADLINE_MS = 35_000;

export interface Process {
  ctx: Context;
  close(): Promise<void>;
}

export async function openProcess(config: Config): Promise<Process> {
  const log = createLogger(config.logLevel);
  const connection = await connect(config, log);
  const ctx = await createContext(config, connection, log);
  return {
    ctx,
    async close() {
      await ctx.jobs.stop({ timeout: 20_000 });
      await ctx.realtime.io.of('/').adapter.close();
      await connection.close();
    },
  };
}

export function stopOnSignal({ ctx, close }: Process, server?: RunningServer): void {
  let stopping: Promise<void> | undefined;
  const stop = async (): Promise<void> => {
    ctx.log.info('stopping');
    // With the database out of reach, closing may fail or never end.
    setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
    try {
      await server?.stop();
      await close();
      process.exit(0);
    } catch (err) {
      ctx.log.error({ err }, 'stopped uncleanly');
      process.exit(1);
    }
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  // Bun's own report would print the error's message, which may quote personal data.
  process.on('unhandledRejection', (err) => ctx.log.error({ err }, 'unhandled rejection'));
  process.on('uncaughtException', (err) => {
    ctx.log.error({ err }, 'crashed');
    process.exit(1);
  });
}
