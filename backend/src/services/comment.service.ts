import type { RouteRequest } from '@founder-video/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { comments, updates, type CommentRow } from '../db/schema';
import { rooms } from '../socket/realtime';
import { found, Refusal } from '../utils/refusal';
import { commentIsShown } from './comment-list.service';
import { notify } from './notification.service';
import type { Viewer } from './session.service';
import { readableUpdate, viewerId, viewerValues } from './update-list.service';
import { startupIsLive, stillActive } from './visibility';

type Draft = RouteRequest<'postComment'>['body'];

const value = sql.placeholder;

/** The update, the comment being answered, and what an earlier try already saved. */
const findTarget = prepared((db) =>
  db
    .select({
      startupId: sql<string>`target.startup_id`,
      isLive: sql<boolean>`target.is_live`,
      commentCount: sql<number>`target.comment_count`,
      answered: sql<{ authorId: string; firstId: string } | null>`(
        select json_build_object('authorId', ${comments.authorId},
          'firstId', coalesce(${comments.parentId}, ${comments.id}))
        from ${comments}
        where ${and(eq(comments.id, value('parentId')), eq(comments.updateId, value('id')), commentIsShown)})`,
      earlier: comments,
    })
    .from(
      sql`(select ${updates.startupId}, ${updates.commentCount}, ${startupIsLive} as is_live
        from ${readableUpdate}) target`,
    )
    .leftJoin(
      comments,
      and(eq(comments.authorId, viewerId), eq(comments.clientId, value('clientId'))),
    ),
);

// A trigger gives the comment its place in the thread and its author's number.
const insertComment = prepared((db) => {
  const inserted = db.$with('comments', {}).as(sql`
    insert into ${comments} (update_id, author_id, parent_id, client_id, text, is_founder)
    select ${value('id')}, ${viewerId}, ${value('parentId')}, ${value('clientId')},
      ${value('text')}, ${value('isFounder')}
    where ${stillActive(viewerId)}
    on conflict (author_id, client_id) do nothing
    returning *`);
  return db.with(inserted).select().from(comments);
});

export interface PostedComment {
  comment: CommentRow;
  commentCount: number;
}

export async function postComment(
  ctx: Context,
  viewer: Viewer,
  updateId: string,
  { clientId, text, parentId = null }: Draft,
): Promise<PostedComment> {
  const values = { ...viewerValues(viewer), id: updateId, clientId, parentId };
  const readTarget = async () => found((await findTarget(ctx, values))[0], 'update');

  const target = await readTarget();
  if (target.earlier) return repeated(target, updateId);
  const isFounder = viewer.role === 'founder';
  if (isFounder && viewer.startupId !== target.startupId) {
    throw new Refusal('forbidden', "Founders can comment only on their own startup's updates.");
  }
  if (!target.isLive) {
    throw new Refusal('forbidden', "Comments are closed while your startup's profile is not live.");
  }
  const answered = parentId ? found(target.answered, 'comment') : undefined;

  const [comment] = await insertComment(ctx, {
    ...values,
    parentId: answered?.firstId ?? null,
    text,
    isFounder,
  });
  if (!comment) return repeated(await readTarget(), updateId);

  const audience = [rooms.update(updateId), rooms.founders(target.startupId)];
  if (answered) audience.push(rooms.user(answered.authorId));
  ctx.realtime.emit(audience, 'comment:new', { updateId });
  if (answered) {
    await notify(ctx, {
      kind: 'commentReply',
      subjectId: updateId,
      senderId: viewer.id,
      audience: 'user',
      audienceId: answered.authorId,
    });
  }
  return { comment, commentCount: target.commentCount + 1 };
}

function repeated(
  { earlier, commentCount }: { earlier: CommentRow | null; commentCount: number },
  updateId: string,
): PostedComment {
  if (earlier && earlier.updateId !== updateId) {
    throw new Refusal('conflict', 'This clientId belongs to a comment on another update.');
  }
  return { comment: found(earlier?.removed ? null : earlier, 'comment'), commentCount };
}

// The row stays, so that its author keeps their number and a late repeat cannot bring it back.
const removeOwnComment = prepared((db) =>
  db
    .update(comments)
    .set({ removed: true, text: '' })
    .where(and(eq(comments.id, value('id')), eq(comments.authorId, viewerId)))
    .returning({ id: comments.id }),
);

export async function deleteComment(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const [comment] = await removeOwnComment(ctx, { ...viewerValues(viewer), id });
  found(comment, 'comment');
}
