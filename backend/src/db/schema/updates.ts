import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { belongsTo, instantNow, randomId, refersTo } from './columns';
import { startups } from './startups';

export const updates = pgTable(
  'updates',
  {
    id: randomId(),
    startupId: belongsTo(() => startups.id),
    /** Null once the author has closed their account. */
    authorId: refersTo(() => users.id),
    clientId: uuid().notNull().defaultRandom(),
    text: text().notNull(),
    /** Both counts are kept by triggers. */
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    removed: boolean().notNull().default(false),
    createdAt: instantNow(),
  },
  (t) => [
    unique().on(t.authorId, t.clientId),
    // With all that decides whether one is shown, so that the Feed is ranked from the index alone.
    index('updates_of_startup_index').on(t.startupId, t.createdAt, t.id, t.removed, t.authorId),
    index().on(t.createdAt, t.id),
  ],
);
export type UpdateRow = typeof updates.$inferSelect;

export const likes = pgTable(
  'likes',
  {
    userId: belongsTo(() => users.id),
    updateId: belongsTo(() => updates.id),
    createdAt: instantNow(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.updateId] }),
    index().on(t.userId, t.createdAt, t.updateId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: randomId(),
    updateId: belongsTo(() => updates.id),
    authorId: belongsTo(() => users.id),
    parentId: refersTo((): AnyPgColumn => comments.id),
    clientId: uuid().notNull().defaultRandom(),
    text: text().notNull(),
    isFounder: boolean().notNull().default(false),
    /** The 2 of "Investor 2": the same for one person on one update, and null for a founder. */
    investorNumber: integer(),
    /** Reading order. A trigger sets both, and `investorNumber`, when a comment is inserted. */
    thread: integer().notNull().default(0),
    position: integer().notNull().default(0),
    removed: boolean().notNull().default(false),
    createdAt: instantNow(),
  },
  (t) => [
    unique().on(t.authorId, t.clientId),
    unique().on(t.updateId, t.thread, t.position),
    index().on(t.updateId, t.investorNumber),
    index().on(t.authorId, t.updateId),
    index().on(t.parentId),
  ],
);
export type CommentRow = typeof comments.$inferSelect;
