import type { ServerEvent, ServerEventName } from '@founder-video/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { Connection } from '../db/database';
import type { Logger } from '../utils/log';
import { adapterPool } from './adapter-pool';

/** The server puts each socket in its rooms; a client chooses only the update that it watches. */
export const rooms = {
  user: (userId: string): string => `user:${userId}`,
  session: (sessionId: string): string => `session:${sessionId}`,
  founders: (startupId: string): string => `founders:${startupId}`,
  update: (updateId: string): string => `update:${updateId}`,
  staff: 'staff',
};

/** Reaches sockets on every API process, from any process. */
export class Realtime {
  readonly io: Server;

  constructor(connection: Connection, corsOrigin: string | undefined, log: Logger) {
    this.io = new Server({
      serveClient: false,
      maxHttpBufferSize: 4096,
      cors: corsOrigin ? { origin: corsOrigin } : undefined,
    });
    if (connection.engine === 'postgres') {
      const errorHandler = (err: Error): void => log.warn({ err }, 'socket adapter failed');
      this.io.adapter(
        createAdapter(
          adapterPool(connection.pool, () => this.sendToCatchUp()),
          { errorHandler },
        ),
      );
    }
  }

  /** Cuts this process's sockets, whose apps then reconnect and fetch what they missed. */
  private sendToCatchUp(): void {
    for (const { conn } of this.io.of('/').sockets.values()) conn.close();
  }

  emit<Name extends ServerEventName>(
    to: string[],
    name: Name,
    payload: ServerEvent<Name>,
    except: string[] = [],
  ): void {
    // To socket.io, no room means everyone.
    if (to.length > 0) this.io.to(to).except(except).emit(name, payload);
  }

  disconnect(from: string[]): void {
    if (from.length > 0) this.io.in(from).disconnectSockets(true);
  }
}
