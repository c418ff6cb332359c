import { READ_ONLY_REASONS, WORDING, type NewMessage } from '@founder-video/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { sqlState, type Database } from '../db/database';
import { prepared } from '../db/prepared';
import { conversations, messages, type MessageRow } from '../db/schema';
import { rooms } from '../socket/realtime';
import { found, Refusal } from '../utils/refusal';
import { messageView, type ShownMessage } from '../views/conversation.view';
import { viewerId, viewerIsFounder, viewerValues } from './conversation-access';
import { notify } from './notification.service';
import { roomsAmong, standingIn, type Destination, type Standing } from './participants.service';
import type { Viewer } from './session.service';
import { stillActive } from './visibility';

const UNIQUE_VIOLATION = '23505';

// The conversation's row lock puts simultaneous sends in one order, which their times follow.
const advanced = {
  lastPosition: sql`${conversations.lastPosition} + 1`,
  lastMessageAt: sql`greatest(${conversations.lastMessageAt}, clock_timestamp())`,
};
const slotColumns = {
  id: conversations.id,
  lastPosition: conversations.lastPosition,
  lastMessageAt: conversations.lastMessageAt,
};

const nextSlot = (db: Database) =>
  db
    .update(conversations)
    .set(advanced)
    .where(eq(conversations.id, sql.placeholder('conversationId')))
    .returning(slotColumns);

const firstSlot = (db: Database) =>
  db
    .insert(conversations)
    .values({
      kind: 'investor_founder',
      startupId: sql.placeholder('startupId'),
      investorId: viewerId,
      lastPosition: 1,
    })
    .onConflictDoUpdate({
      target: [conversations.investorId, conversations.startupId],
      set: advanced,
    })
    .returning(slotColumns);

/** Takes a position and fills it in one statement, so that a failure leaves neither behind. */
const insertInto = (takeSlot: typeof nextSlot | typeof firstSlot) =>
  prepared((db) => {
    const slot = db.$with('slot').as(takeSlot(db) as ReturnType<typeof nextSlot>);
    const message = db
      .select({
        id: sql`gen_random_uuid()`.as('id'),
        conversationId: slot.id,
        position: slot.lastPosition,
        senderId: sql`${viewerId}::uuid`.as('sender_id'),
        fromFounder: sql`${viewerIsFounder}`.as('from_founder'),
        clientId: sql`${sql.placeholder('clientId')}::uuid`.as('client_id'),
        text: sql`${sql.placeholder('text')}::text`.as('text'),
        quote: sql`${sql.placeholder('quote')}::text::jsonb`.as('quote'),
        removed: sql`false`.as('removed'),
        createdAt: slot.lastMessageAt,
        readAt: sql`null::timestamptz`.as('read_at'),
        inbox: sql`null::uuid`.as('inbox'),
      })
      .from(slot)
      .where(stillActive(viewerId));
    return db.with(slot).insert(messages).select(message).returning();
  });

const insertNext = insertInto(nextSlot);
const insertFirst = insertInto(firstSlot);

const selectSent = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(
      and(eq(messages.senderId, viewerId), eq(messages.clientId, sql.placeholder('clientId'))),
    ),
);

const shown = (message: MessageRow, { signature }: Standing): ShownMessage => ({
  ...message,
  seen: message.readAt !== null,
  signature,
});

function refuseUnlessOpen(viewer: Viewer, { readOnly, others }: Standing): void {
  // Any one founder's block stops an investor writing to the whole team.
  const isFounder = viewer.role === 'founder';
  if (others.some((other) => other.blocksViewer && other.isFounder !== isFounder)) {
    throw new Refusal('forbidden', WORDING.cannotMessage);
  }
  if (readOnly) throw new Refusal('forbidden', READ_ONLY_REASONS[readOnly]);
}

const readersOf = (standing: Standing): string[] =>
  roomsAmong(
    standing,
    standing.others.filter((other) => !other.blocksViewer),
  );

async function deliver(
  ctx: Context,
  viewer: Viewer,
  standing: Standing,
  message: ShownMessage,
): Promise<void> {
  const own = rooms.user(viewer.id);
  ctx.realtime.emit(readersOf(standing), 'message:new', messageView(message), [own]);
  ctx.realtime.emit([own], 'message:new', messageView(message, viewer.id));

  const subjectId = message.conversationId;
  const isFounder = viewer.role === 'founder';
  if (isFounder && standing.isTeamChat) {
    return notify(ctx, { kind: 'newMessage', subjectId, audience: 'staff' });
  }
  const pushed = standing.others.filter(
    (other) => other.wantsPush && other.isFounder !== isFounder,
  );
  await Promise.all(pushed.map(({ id }) => ctx.push.send(id, 'newMessage', { subjectId })));
}

/** A repeat gets the first answer, even if the conversation has closed since. */
async function answerAgain(
  ctx: Context,
  standing: Standing,
  values: Record<string, unknown>,
): Promise<ShownMessage> {
  const [earlier] = await selectSent(ctx, values);
  if (earlier?.conversationId !== standing.conversationId) {
    throw new Refusal('conflict', 'This clientId was already used in another conversation.');
  }
  // The first try may have died between its commit and its event.
  const { conversationId } = earlier;
  ctx.realtime.emit(readersOf(standing), 'conversation:changed', { conversationId });
  return shown(earlier, standing);
}

export async function sendMessage(
  ctx: Context,
  viewer: Viewer,
  destination: Destination,
  draft: NewMessage,
): Promise<ShownMessage> {
  const standing = await standingIn(ctx, viewer, destination, draft.clientId);
  const { conversationId, startupId } = standing;
  const quote = draft.quote ? JSON.stringify(draft.quote) : null;
  const values = { ...viewerValues(viewer), ...draft, quote, conversationId, startupId };

  if (standing.isRepeat) return answerAgain(ctx, standing, values);
  refuseUnlessOpen(viewer, standing);

  let inserted: MessageRow[];
  try {
    inserted = await (conversationId ? insertNext : insertFirst)(ctx, values);
  } catch (error) {
    // The same send arrived twice at once, and the other copy won.
    const lost = sqlState(error) === UNIQUE_VIOLATION && (await selectSent(ctx, values)).length > 0;
    if (lost) return sendMessage(ctx, viewer, destination, draft);
    throw error;
  }
  const message = shown(found(inserted[0], 'conversation'), standing);
  await deliver(ctx, viewer, standing, message);
  return message;
}
