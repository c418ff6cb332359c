import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SetupError } from './config/env';
import type { Context } from './context';
import { acceptSockets } from './socket/sockets';

export interface RunningServer {
  port: number;
  /** Lets requests in flight finish, for a while. */
  stop(graceMs?: number): Promise<void>;
}

export async function listen(ctx: Context, app: RequestListener): Promise<RunningServer> {
  const { host, port } = ctx.config;
  const server = createServer(app);
  ctx.realtime.io.attach(server);
  acceptSockets(ctx);
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.message}). Set another PORT.`);
  });
  return {
    port: (server.address() as AddressInfo).port,
    async stop(graceMs = 10_000) {
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await ctx.realtime.io.close();
      clearTimeout(deadline);
    },
  };
}
