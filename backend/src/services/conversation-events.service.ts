import type { SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { conversations, type ConversationRow } from '../db/schema';
import { rooms } from '../socket/realtime';

export type Sides = Pick<ConversationRow, 'id' | 'startupId' | 'investorId'>;

/** Has both sides' open screens read these conversations again. Call it after the commit. */
export function emitChanged(ctx: Context, changed: Sides[]): void {
  for (const { id, startupId, investorId } of changed) {
    const sides = [rooms.founders(startupId), investorId ? rooms.user(investorId) : rooms.staff];
    ctx.realtime.emit(sides, 'conversation:changed', { conversationId: id });
  }
}

export function findSides(ctx: Context, which: SQL | undefined): Promise<Sides[]> {
  const { id, startupId, investorId } = conversations;
  return ctx.db.select({ id, startupId, investorId }).from(conversations).where(which);
}

export const announceChanged = async (ctx: Context, which: SQL | undefined): Promise<void> =>
  emitChanged(ctx, await findSides(ctx, which));
