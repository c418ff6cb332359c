import { MEDIA_TYPES, UPLOAD_STATES } from '@founder-video/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, real, text } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instantNow, randomId, refersTo } from './columns';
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
