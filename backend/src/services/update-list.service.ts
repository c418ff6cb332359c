import type { Page } from '@founder-video/contract';
import { and, eq, not, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { blocks, likes, media, startups, updates, users } from '../db/schema';
import { olderThanCursor, OWN_PAGE_LIMIT, readTimeCursor, toPage } from '../utils/paging';
import { found } from '../utils/refusal';
import type { ShownMedia } from '../views/media.view';
import type { Viewer } from './session.service';
import { startupIsLive } from './visibility';

export const viewerId = sql.placeholder('viewerId');
const id = sql.placeholder('id');

export const viewerValues = (viewer: Viewer): Record<string, unknown> => ({
  viewerId: viewer.id,
  teamId: viewer.startupId,
});

// Read once, rather than looked up for every update that a list passes over.
const blockedIds = sql`array(select ${blocks.blockedId} from ${blocks}
  where ${eq(blocks.blockerId, viewerId)})`;

export const updateIsShown = sql`${not(updates.removed)}
  and (${updates.authorId} = any(${blockedIds})) is not true`;

const startupIsOpen = or(startupIsLive, eq(startups.id, sql.placeholder('teamId')));

/** The update `id` with its startup, if the viewer may read it; to follow `from`. */
export const readableUpdate = sql`${updates} join ${startups} on ${eq(startups.id, updates.startupId)}
  where ${and(eq(updates.id, id), updateIsShown, startupIsOpen)}`;

/** Rows `(at, id)` of the updates that meet `condition`, newest first from the cursor. */
export const newestUpdates = (condition: SQL, limit = OWN_PAGE_LIMIT): SQL =>
  sql`select ${updates.createdAt} as at, ${updates.id} from ${updates}
    where ${condition} and ${updateIsShown}
      and ${olderThanCursor(updates.createdAt, updates.id)}
    order by 1 desc, 2 desc limit ${limit}`;

const attachedMedia = sql<ShownMedia[] | null>`(
  select json_agg(json_build_object('id', ${media.id}, 'type', ${media.type},
    'width', ${media.width}, 'height', ${media.height}, 'durationSec', ${media.durationSec},
    'placeholder', ${media.placeholder}) order by ${media.position})
  from ${media} where ${eq(media.updateId, updates.id)})`;

/** Fills in a page of the updates that `keys` picks as rows `(at, id)`, and that meet `condition`. */
export const updatesPickedBy = (keys: SQL, condition?: SQL) =>
  prepared((db) =>
    db
      .select({
        id: updates.id,
        startupId: startups.id,
        startupName: startups.name,
        isLive: sql<boolean>`${startupIsLive}`,
        pitchMediaId: startups.pitchMediaId,
        authorName: sql<string | null>`(select ${users.displayName} from ${users}
          where ${and(eq(users.id, updates.authorId), eq(users.startupId, updates.startupId))})`,
        canBlockAuthor: sql<boolean>`(${updates.authorId} <> ${viewerId}) is true`,
        text: updates.text,
        media: attachedMedia,
        likeCount: updates.likeCount,
        commentCount: updates.commentCount,
        liked: sql<boolean | null>`(select true from ${likes}
          where ${and(eq(likes.userId, viewerId), eq(likes.updateId, updates.id))})`,
        createdAt: updates.createdAt,
        sortedAt: sql`picked.at`.mapWith(updates.createdAt),
      })
      .from(sql`(${keys}) picked`)
      .innerJoin(updates, sql`${updates.id} = picked.id`)
      .innerJoin(startups, eq(startups.id, updates.startupId))
      .where(condition)
      .orderBy(sql`picked.at desc, picked.id desc`)
      .limit(OWN_PAGE_LIMIT),
  );

type UpdateQuery = ReturnType<typeof updatesPickedBy>;
export type ShownUpdate = Awaited<ReturnType<UpdateQuery>>[number];

export async function pageOfUpdates(
  ctx: Context,
  query: UpdateQuery,
  values: Record<string, unknown>,
  cursor: string | undefined,
): Promise<Page<ShownUpdate>> {
  const rows = await query(ctx, { ...values, ...readTimeCursor(cursor) });
  return toPage(rows, (row) => [row.sortedAt, row.id]);
}

const oneUpdate = updatesPickedBy(
  sql`select ${updates.createdAt} as at, ${updates.id} from ${readableUpdate}`,
);

export async function getUpdate(ctx: Context, viewer: Viewer, id: string): Promise<ShownUpdate> {
  const [update] = await oneUpdate(ctx, { ...viewerValues(viewer), id });
  return found(update, 'update');
}

const isOpenStartup = and(eq(startups.id, id), startupIsOpen);
const openStartup = prepared((db) =>
  db.select({ id: startups.id }).from(startups).where(isOpenStartup),
);
const startupUpdates = updatesPickedBy(
  newestUpdates(
    sql`${eq(updates.startupId, id)} and exists (select from ${startups} where ${isOpenStartup})`,
  ),
);

export async function listStartupUpdates(
  ctx: Context,
  viewer: Viewer,
  id: string,
  cursor: string | undefined,
): Promise<Page<ShownUpdate>> {
  const values = { ...viewerValues(viewer), id };
  const page = await pageOfUpdates(ctx, startupUpdates, values, cursor);
  if (page.items.length === 0) found((await openStartup(ctx, values))[0], 'startup');
  return page;
}

const likedWhere = (condition?: SQL) =>
  updatesPickedBy(
    sql`select ${likes.createdAt} as at, ${likes.updateId} as id from ${likes}
      where ${eq(likes.userId, viewerId)} and ${olderThanCursor(likes.createdAt, likes.updateId)}`,
    and(updateIsShown, startupIsLive, condition),
  );

const likedUpdates = likedWhere();
/** Every word of the search is somewhere in the startup's name or the text. */
const foundLikedUpdates = likedWhere(sql`not exists (
  select from regexp_split_to_table(fold_text(${sql.placeholder('q')}), '\\s+') as word
  where strpos(fold_text(${startups.name} || ' ' || ${updates.text}), word) = 0)`);

export const listLikedUpdates = (
  ctx: Context,
  viewer: Viewer,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<ShownUpdate>> =>
  pageOfUpdates(ctx, q ? foundLikedUpdates : likedUpdates, { ...viewerValues(viewer), q }, cursor);
