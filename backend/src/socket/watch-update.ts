import { idSchema, WATCH_UPDATE } from '@founder-video/contract';
import type { Socket } from 'socket.io';
import { rooms } from './realtime';

/**
 * Lets a socket hear `comment:new` for one update at a time. The event holds only the id that the
 * socket gave, and the comments themselves are read through the API.
 */
export function letWatchUpdates(socket: Socket): void {
  let room: string | undefined;
  socket.on(WATCH_UPDATE, (updateId: unknown) => {
    if (room) void socket.leave(room);
    const id = idSchema.safeParse(updateId).data;
    room = id && rooms.update(id);
    if (room) void socket.join(room);
  });
}
