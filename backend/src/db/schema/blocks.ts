import { BLOCK_ORIGINS } from '@founder-video/contract';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { belongsTo, instantNow, randomId } from './columns';

export const blockOrigin = pgEnum('block_origin', BLOCK_ORIGINS);

/** One row per origin, so that the block list never shows two origins to be the same person. */
export const blocks = pgTable(
  'blocks',
  {
    id: randomId(),
    blockerId: belongsTo(() => users.id),
    blockedId: belongsTo(() => users.id),
    origin: blockOrigin().notNull(),
    originId: uuid().notNull(),
    createdAt: instantNow(),
  },
  (t) => [
    unique().on(t.blockerId, t.blockedId, t.originId),
    index().on(t.blockerId, t.originId),
    index().on(t.blockedId),
    check('not_oneself', sql`${t.blockerId} <> ${t.blockedId}`),
  ],
);
