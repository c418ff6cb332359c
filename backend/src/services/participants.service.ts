import type { ReadOnlyReason } from '@founder-video/contract';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { conversations, messages, notificationPrefs, startups, users } from '../db/schema';
import { rooms } from '../socket/realtime';
import { found } from '../utils/refusal';
import {
  blockedHere,
  isTeamChat,
  perRole,
  readOnlyReason,
  TAKES_PART,
  viewerId,
  viewerValues,
} from './conversation-access';
import { isNotified } from './notification.service';
import type { Viewer } from './session.service';
import { startupIsLive } from './visibility';

export interface Participant {
  id: string;
  isFounder: boolean;
  blocksViewer: boolean;
  blockedByViewer: boolean;
  /** Whether a message from the viewer would be pushed to them. */
  wantsPush: boolean;
}

/** Where the viewer stands in a conversation: all that a write has to know, in one read. */
export interface Standing {
  /** Null before an investor's first message. */
  conversationId: string | null;
  startupId: string;
  isTeamChat: boolean;
  readOnly: ReadOnlyReason | null;
  /** The founders and the investor, without the viewer. Staff take part as a whole. */
  others: Participant[];
  /** Empty for an investor, whose name is never put on a message. */
  signature: string;
  isRepeat: boolean;
}

/** A conversation by its id, or an investor's by its startup. */
export type Destination = { conversationId: string } | { startupId: string };

// No block applies in a team chat.
const blockableSender = sql`case when ${isTeamChat} then null else ${viewerId}::uuid end`;

const columns = {
  conversationId: conversations.id,
  startupId: startups.id,
  isTeamChat: sql<boolean>`(${isTeamChat}) is true`,
  readOnly: readOnlyReason,
  others: sql<Participant[]>`(select coalesce(json_agg(json_build_object(
      'id', ${users.id},
      'isFounder', ${users.role} = 'founder',
      'blocksViewer', ${blockedHere(users.id, viewerId)},
      'blockedByViewer', ${blockedHere(viewerId, users.id)},
      'wantsPush', ${isNotified(sql`'newMessage'`, blockableSender)})), '[]')
    from ${users} join ${notificationPrefs} on ${eq(notificationPrefs.userId, users.id)}
    where ${users.id} <> ${viewerId}
      and ${or(eq(users.startupId, startups.id), eq(users.id, conversations.investorId))})`,
  signature: sql<string>`coalesce((select ${users.displayName} from ${users}
    where ${eq(users.id, viewerId)} and ${users.role} <> 'investor'), '')`,
  isRepeat: sql<boolean>`exists (select from ${messages} where ${eq(messages.senderId, viewerId)}
    and ${eq(messages.clientId, sql.placeholder('clientId'))})`,
};

const ofStartup = eq(conversations.startupId, startups.id);

const selectByConversation = perRole((takesPart) =>
  prepared((db) =>
    db
      .select(columns)
      .from(conversations)
      .innerJoin(startups, ofStartup)
      .where(and(takesPart, eq(conversations.id, sql.placeholder('conversationId')))),
  ),
);

const selectByStartup = prepared((db) =>
  db
    .select(columns)
    .from(startups)
    .leftJoin(conversations, and(ofStartup, TAKES_PART.investor))
    .where(
      and(
        eq(startups.id, sql.placeholder('startupId')),
        or(startupIsLive, isNotNull(conversations.id)),
      ),
    ),
);

export async function standingIn(
  ctx: Context,
  viewer: Viewer,
  destination: Destination,
  clientId: string | null = null,
): Promise<Standing> {
  const values = { ...viewerValues(viewer), ...destination, clientId };
  return 'startupId' in destination
    ? found((await selectByStartup(ctx, values))[0], 'startup')
    : found((await selectByConversation[viewer.role](ctx, values))[0], 'conversation');
}

/** The rooms of these participants, and of the platform team where it takes part. */
export const roomsAmong = ({ isTeamChat }: Standing, participants: Participant[]): string[] => [
  ...participants.map(({ id }) => rooms.user(id)),
  ...(isTeamChat ? [rooms.staff] : []),
];
