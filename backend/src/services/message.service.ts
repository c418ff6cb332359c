import { positionSchema, type Page } from '@founder-video/contract';
import { and, desc, eq, lt, lte, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { conversations, messages, users } from '../db/schema';
import { rooms } from '../socket/realtime';
import { ownLimitFor, readCursor, toPage } from '../utils/paging';
import type { ShownMessage } from '../views/conversation.view';
import { messageIsUnread, messageIsVisible, perRole, viewerValues } from './conversation-access';
import { roomsAmong, standingIn } from './participants.service';
import type { Viewer } from './session.service';

const MESSAGES_PER_PAGE = 30;
const AFTER_LAST_POSITION = 2 ** 31 - 1;
const cursorKey = z.tuple([positionSchema]);

const conversationId = sql.placeholder('conversationId');
const inConversation = eq(messages.conversationId, conversations.id);

const selectPage = perRole((takesPart) =>
  prepared((db) =>
    db
      .select({
        id: messages.id,
        conversationId: messages.conversationId,
        position: messages.position,
        senderId: messages.senderId,
        fromFounder: messages.fromFounder,
        clientId: messages.clientId,
        text: messages.text,
        quote: messages.quote,
        createdAt: messages.createdAt,
        seen: sql<boolean>`${messages.readAt} is not null`,
        signature: sql<string | null>`(select ${users.displayName} from ${users}
          where ${and(eq(users.id, messages.senderId), ne(users.role, sql`'investor'`))})`,
      })
      .from(messages)
      .innerJoin(conversations, inConversation)
      .where(
        and(
          takesPart,
          eq(conversations.id, conversationId),
          lt(messages.position, sql.placeholder('before')),
          messageIsVisible,
        ),
      )
      .orderBy(desc(messages.position))
      .limit(ownLimitFor(MESSAGES_PER_PAGE)),
  ),
);

export async function listMessages(
  ctx: Context,
  viewer: Viewer,
  conversationId: string,
  cursor: string | undefined,
): Promise<Page<ShownMessage>> {
  const [before = AFTER_LAST_POSITION] = readCursor(cursor, cursorKey) ?? [];
  const values = { ...viewerValues(viewer), conversationId, before };
  const rows = await selectPage[viewer.role](ctx, values);
  // No rows may also mean that the conversation is someone else's.
  if (rows.length === 0) await standingIn(ctx, viewer, { conversationId });
  return toPage(rows, (row) => [row.position], MESSAGES_PER_PAGE);
}

const updateUnread = prepared((db) =>
  db
    .update(messages)
    .set({ readAt: sql`now()` })
    .from(conversations)
    .where(
      and(
        inConversation,
        eq(conversations.id, conversationId),
        lte(messages.position, sql.placeholder('upTo')),
        messageIsUnread,
      ),
    )
    .returning({ position: messages.position }),
);

/** A side reads as one: what one founder has seen is seen by the team. */
export async function markRead(
  ctx: Context,
  viewer: Viewer,
  conversationId: string,
  upTo: number,
): Promise<void> {
  const standing = await standingIn(ctx, viewer, { conversationId });
  const read = await updateUnread(ctx, { ...viewerValues(viewer), conversationId, upTo });
  if (read.length === 0) return;

  const position = read.reduce((newest, row) => Math.max(newest, row.position), 0);
  const told = standing.others.filter((other) => !other.blocksViewer && !other.blockedByViewer);
  ctx.realtime.emit([rooms.user(viewer.id), ...roomsAmong(standing, told)], 'message:read', {
    conversationId,
    position,
    byFounder: viewer.role === 'founder',
  });
}
