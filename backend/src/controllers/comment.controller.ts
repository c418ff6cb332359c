import { listComments } from '../services/comment-list.service';
import { deleteComment, postComment } from '../services/comment.service';
import { mapPage } from '../utils/paging';
import { commentView } from '../views/comment.view';
import type { Handler } from './handler';

export const list: Handler<'listComments'> = async ({ ctx, viewer, params, query }) =>
  mapPage(await listComments(ctx, viewer, params.id, query.cursor), (comment) =>
    commentView(comment, viewer.id),
  );

export const post: Handler<'postComment'> = async ({ ctx, viewer, params, body }) => {
  const { comment, commentCount } = await postComment(ctx, viewer, params.id, body);
  return { ...commentView({ ...comment, founderName: null }, viewer.id), commentCount };
};

export const remove: Handler<'deleteComment'> = ({ ctx, viewer, params }) =>
  deleteComment(ctx, viewer, params.id);
