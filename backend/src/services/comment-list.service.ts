import type { Page } from '@founder-video/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { comments, updates, users, type CommentRow } from '../db/schema';
import { ownLimitFor, readCursor, toPage } from '../utils/paging';
import type { Viewer } from './session.service';
import { getUpdate, readableUpdate, viewerId, viewerValues } from './update-list.service';
import { hasBlocked } from './visibility';

const COMMENTS_PER_PAGE = 30;

export const commentIsShown = and(
  not(comments.removed),
  not(hasBlocked(viewerId, comments.authorId)),
);

export type ShownComment = CommentRow & {
  /** Null for an investor, and for a founder who has left the team. */
  founderName: string | null;
};

const commentsAfter = prepared((db) =>
  db
    .select({
      comment: comments,
      founderName: sql<string | null>`case when ${comments.isFounder} then (
        select ${users.displayName} from ${users}
        where ${and(eq(users.id, comments.authorId), eq(users.startupId, updates.startupId))}) end`,
    })
    .from(
      sql`(select ${comments.id} from ${comments}
        where ${and(eq(comments.updateId, sql.placeholder('id')), commentIsShown)}
          and (${comments.thread}, ${comments.position})
            > (${sql.placeholder('thread')}, ${sql.placeholder('position')})
          and exists (select from ${readableUpdate})
        order by ${comments.thread}, ${comments.position}
        limit ${ownLimitFor(COMMENTS_PER_PAGE)}) picked`,
    )
    .innerJoin(comments, sql`${comments.id} = picked.id`)
    .innerJoin(updates, eq(updates.id, comments.updateId))
    .orderBy(comments.thread, comments.position),
);

const placeSchema = z.tuple([z.int32(), z.int32()]);

export async function listComments(
  ctx: Context,
  viewer: Viewer,
  id: string,
  cursor: string | undefined,
): Promise<Page<ShownComment>> {
  const [thread, position] = readCursor(cursor, placeSchema) ?? [0, 0];
  const rows = await commentsAfter(ctx, { ...viewerValues(viewer), id, thread, position });
  // Refuses an update that the viewer may not read, which is not the same as one without comments.
  if (rows.length === 0) await getUpdate(ctx, viewer, id);
  return toPage(
    rows.map(({ comment, founderName }) => ({ ...comment, founderName })),
    (comment) => [comment.thread, comment.position],
    COMMENTS_PER_PAGE,
  );
}
