import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks, startups, users } from '../db/schema';

/** Investors meet a startup, its updates and its media only while this holds. */
// A literal, because a prepared query cannot use the partial indexes through a parameter.
export const startupIsLive: SQL = eq(startups.status, sql`'live'`);

export const hasBlocked = (blockerId: SQLWrapper | string, blockedId: SQLWrapper | string): SQL =>
  sql`exists (select from ${blocks}
    where ${eq(blocks.blockerId, blockerId)} and ${eq(blocks.blockedId, blockedId)})`;

/** For a write that closure has to undo: it comes wholly before the closure, or not at all. */
export const stillActive = (userId: SQLWrapper): SQL =>
  sql`exists (select from ${users}
    where ${eq(users.id, userId)} and ${users.status} = 'active' for share)`;
