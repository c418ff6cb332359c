import { MEDIA_TYPES, UPLOAD_STATES } from '@founder-video/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, real, text } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, instantNow, randomId, refersTo } from './columns';
import { updates } from './updates';

export const mediaType = pgEnum('media_type', MEDIA_TYPES);
export const uploadState = pgEnum('upload_state', UPLOAD_STATES);

/** An upload, and the photo or video that it becomes. Its files are stored under its id. */
export const media = pgTable(
  'media',
  {
    id: randomId(),
    uploaderId: refersTo(() => users.id),
    type: mediaType().notNull(),
    state: uploadState().notNull().default('uploading'),
    size: integer().notNull(),
    receivedParts: integer().array().notNull().default([]),
    error: text(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    durationSec: real(),
    placeholder: text().notNull().default(''),
    updateId: refersTo(() => updates.id),
    position: integer(),
    /** Set from the upload's start until it is attached. Past this time it counts as abandoned. */
    claimableUntil: instant(),
    /** When its last part had arrived, and processing was asked for. */
    completedAt: instant(),
    createdAt: instantNow(),
  },
  (t) => [
    index()
      .on(t.updateId, t.position)
      .where(sql`${t.updateId} is not null`),
    index().on(t.uploaderId),
  ],
);
export type MediaRow = typeof media.$inferSelect;
