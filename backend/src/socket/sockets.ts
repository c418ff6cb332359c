import type { Socket } from 'socket.io';
import type { Context } from '../context';
import { authenticate, type Viewer } from '../services/session.service';
import { Refusal } from '../utils/refusal';
import { rooms } from './realtime';
import { letWatchUpdates } from './watch-update';

function roomsOf(viewer: Viewer): string[] {
  const own = [rooms.user(viewer.id), rooms.session(viewer.sessionId)];
  if (viewer.role === 'staff') return [...own, rooms.staff];
  return viewer.startupId ? [...own, rooms.founders(viewer.startupId)] : own;
}

async function activeViewer(ctx: Context, socket: Socket): Promise<Viewer> {
  const { token } = socket.handshake.auth;
  const viewer = await authenticate(ctx, typeof token === 'string' ? token : '');
  if (viewer.status !== 'active') throw new Refusal('suspended', 'This account is suspended.');
  return viewer;
}

export function acceptSockets(ctx: Context): void {
  ctx.realtime.io.use(async (socket, next) => {
    try {
      socket.data.viewer = await activeViewer(ctx, socket);
      next();
    } catch (error) {
      next(new Error(error instanceof Refusal ? error.kind : 'unavailable'));
    }
  });

  ctx.realtime.io.on('connection', (socket) => {
    void socket.join(roomsOf(socket.data.viewer));
    letWatchUpdates(socket);
    // A sign-in that ended during the handshake found no socket in its room to disconnect.
    activeViewer(ctx, socket).catch(() => socket.conn.close());
  });
}
