import type { Page } from '@founder-video/contract';
import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { literal } from '../db/prepared';
import { follows, startups, updates } from '../db/schema';
import { olderThanCursor, PAGE_LIMIT } from '../utils/paging';
import type { Viewer } from './session.service';
import {
  newestUpdates,
  pageOfUpdates,
  updateIsShown,
  updatesPickedBy,
  viewerId,
  viewerValues,
  type ShownUpdate,
} from './update-list.service';
import { startupIsLive } from './visibility';

export const MANY_FOLLOWS = 200;
export const WALK_LENGTH = 1000;

const ownFollows = sql`${follows} where ${eq(follows.userId, viewerId)}`;
const isLive = (startupId: SQLWrapper) =>
  sql`(select ${startupIsLive} from ${startups} where ${startups.id} = ${startupId})`;

/**
 * Someone who follows many startups soon fills a page from everybody's newest updates. The walk
 * is cut short, because those startups may all be quiet.
 */
const walk = sql`
  select ${updates.createdAt} as at, ${updates.id}
  from (select * from ${updates} where ${olderThanCursor(updates.createdAt, updates.id)}
    order by ${updates.createdAt} desc, ${updates.id} desc limit ${literal(WALK_LENGTH)}) ${updates}
  where (select true from ${ownFollows} offset ${literal(MANY_FOLLOWS)} limit 1)
    and (select ${isLive(follows.startupId)} and ${updateIsShown}
      from ${ownFollows} and ${eq(follows.startupId, updates.startupId)})
  order by 1 desc, 2 desc limit ${PAGE_LIMIT}`;

/**
 * A page can only hold updates of the startups whose newest update would be on it. `offset 0`
 * has them sorted first, so that only those few are checked for being live.
 */
const busiest = sql`
  select startup_id, at from (
    select followed.startup_id, newest.at
    from (select ${follows.startupId} from ${ownFollows}) followed,
      lateral (${newestUpdates(sql`${updates.startupId} = followed.startup_id`, literal(1))}) newest
    order by newest.at desc, newest.id desc offset 0) ranked
  where ${isLive(sql`ranked.startup_id`)} limit ${PAGE_LIMIT}`;

const oldestOnPage = sql`(select case count(*) when ${PAGE_LIMIT} then min(at) else '-infinity' end
  from busiest)`;

const merge = sql`
  select newest.* from busiest, lateral (${newestUpdates(
    sql`${updates.startupId} = busiest.startup_id and ${updates.createdAt} >= ${oldestOnPage}`,
  )}) newest
  order by 1 desc, 2 desc limit ${PAGE_LIMIT}`;

const feed = updatesPickedBy(sql`
  with walk as (${walk}), busiest as (${busiest})
  select * from walk where (select count(*) from walk) = ${PAGE_LIMIT}
  union all
  select * from (${merge}) merged where (select count(*) from walk) < ${PAGE_LIMIT}`);

export const getFeed = (
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<ShownUpdate>> => pageOfUpdates(ctx, feed, viewerValues(viewer), cursor);
