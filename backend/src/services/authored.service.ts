import type { Role } from '@founder-video/contract';
import { and, desc, eq, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import * as t from '../db/schema';
import { perRole, viewerIsFounder, viewerValues } from './conversation-access';
import type { Viewer } from './session.service';
import { startupIsLive } from './visibility';

/** Something that the viewer may point at, and the person behind it. */
export interface Authored {
  /** Null for a startup, and for an update whose author has left. */
  author: { id: string; role: Role; displayName: string } | null;
  startupName: string;
  text: string;
  mediaIds: string[];
}

const id = sql.placeholder('id');
const author = { id: t.users.id, role: t.users.role, displayName: t.users.displayName };
const startupName = t.startups.name;
const noMedia = sql<string[]>`'[]'::json`;

// Blocks play no part here: an answer that depended on them would tell who is already blocked.
const startupIsShown = or(startupIsLive, eq(t.startups.id, sql.placeholder('viewerStartupId')));
const updateIsShown = and(not(t.updates.removed), startupIsShown);

const selectStartup = prepared((db) =>
  db
    .select({
      author: sql<null>`null`,
      startupName,
      text: sql<string>`concat_ws(E'\n\n', ${t.startups.tagline}, ${t.startups.problem},
        ${t.startups.solution}, ${t.startups.product}, ${t.startups.market}, ${t.startups.traction})`,
      mediaIds: sql<string[]>`json_build_array(${t.startups.pitchMediaId})`,
    })
    .from(t.startups)
    .where(and(eq(t.startups.id, id), startupIsLive)),
);

const selectUpdate = prepared((db) =>
  db
    .select({
      author,
      startupName,
      text: t.updates.text,
      mediaIds: sql<string[]>`(select coalesce(json_agg(${t.media.id} order by ${t.media.position}),
        '[]') from ${t.media} where ${eq(t.media.updateId, t.updates.id)})`,
    })
    .from(t.updates)
    .innerJoin(t.startups, eq(t.startups.id, t.updates.startupId))
    .leftJoin(t.users, eq(t.users.id, t.updates.authorId))
    .where(and(eq(t.updates.id, id), updateIsShown)),
);

const selectComment = prepared((db) =>
  db
    .select({ author, startupName, text: t.comments.text, mediaIds: noMedia })
    .from(t.comments)
    .innerJoin(t.users, eq(t.users.id, t.comments.authorId))
    .innerJoin(t.updates, eq(t.updates.id, t.comments.updateId))
    .innerJoin(t.startups, eq(t.startups.id, t.updates.startupId))
    .where(and(eq(t.comments.id, id), not(t.comments.removed), updateIsShown)),
);

// A quote is its sender's text like the rest, so it is reported with it.
const messageText = sql<string>`concat_ws(E'\n\n',
  '> ' || (${t.messages.quote} ->> 'section') || ': ' || (${t.messages.quote} ->> 'text'),
  ${t.messages.text})`;

const messagesWhere = (db: Database, ...conditions: SQL[]) =>
  db
    .select({ author, startupName, text: messageText, mediaIds: noMedia })
    .from(t.messages)
    .innerJoin(t.users, eq(t.users.id, t.messages.senderId))
    .innerJoin(t.conversations, eq(t.conversations.id, t.messages.conversationId))
    .innerJoin(t.startups, eq(t.startups.id, t.conversations.startupId))
    .where(and(not(t.messages.removed), ...conditions));

const selectMessage = perRole((takesPart) =>
  prepared((db) => messagesWhere(db, takesPart, eq(t.messages.id, id))),
);

const selectLastReceived = perRole((takesPart) =>
  prepared((db) =>
    messagesWhere(
      db,
      takesPart,
      eq(t.conversations.id, id),
      ne(t.messages.fromFounder, viewerIsFounder),
    )
      .orderBy(desc(t.messages.position))
      .limit(1),
  ),
);

const FINDERS = {
  startup: () => selectStartup,
  update: () => selectUpdate,
  comment: () => selectComment,
  message: (role: Role) => selectMessage[role],
  /** Stands for the last message that its other side wrote. */
  conversation: (role: Role) => selectLastReceived[role],
};

export type AuthoredKind = keyof typeof FINDERS;

export async function findAuthored(
  ctx: Context,
  viewer: Viewer,
  kind: AuthoredKind,
  id: string,
): Promise<Authored | undefined> {
  return (await FINDERS[kind](viewer.role)(ctx, { ...viewerValues(viewer), id }))[0];
}
