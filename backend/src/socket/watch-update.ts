import { idSchema, WATCH_UPDATE, type ErrorBody } from '@founder-video/contract';
import type { Socket } from 'socket.io';
import { rooms } from './realtime';

/**
 * Lets a socket hear `comment:new` for one update at a time. The event holds only the id that the
 * socket gave, and the comments themselves are read through the API.
 */
export function letWatchUpdates(socket: Socket): void {
  let room: string | undefined;

  function watch(updateId: unknown): ErrorBody | null {
    const { data: id, error } = idSchema.nullable().safeParse(updateId);
    if (error) return { code: 'invalid', message: error.issues[0]!.message };
    if (room) void socket.leave(room);
    room = id ? rooms.update(id) : undefined;
    if (room) void socket.join(room);
    return null;
  }

  socket.onAny((event: unknown, ...args: unknown[]) => {
    const refusal =
      event === WATCH_UPDATE
        ? watch(args[0])
        : { code: 'not_found', message: `The only event to send is ${WATCH_UPDATE}.` };
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(refusal);
  });
}
