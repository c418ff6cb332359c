import { z } from 'zod';
import { idParams, idSchema, requiredText, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { pageOf, pageQuery } from './paging';
import type { RouteTable } from './route';

export const COMMENT_LABELS = { own: 'You', founder: 'Founder' } as const;

export const commentSchema = z.object({
  id: idSchema,
  /** Null on other people's comments. */
  clientId: idSchema.nullable(),
  parentId: idSchema.nullable(),
  /** A comment and its replies share this number, even when the comment is gone. */
  thread: z.number(),
  /** 0 for the comment that starts a thread, then rising for its replies. */
  position: z.number(),
  /** "You", "Investor 2", a founder's name or "Former team member". */
  author: z.string(),
  isFounder: z.boolean(),
  mine: z.boolean(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const commentTextSchema = requiredText('A comment', LIMITS.comment);

export const commentEvents = {
  /** To the startup's founders, the person answered, and sockets that watch the update. */
  'comment:new': z.object({ updateId: idSchema }),
};

/** The one event that an app sends: the id of the update on screen, or null. */
export const WATCH_UPDATE = 'update:watch';

export const commentRoutes = {
  listComments: {
    method: 'get',
    path: '/updates/:id/comments',
    summary: "An update's comments, oldest first, each followed by its replies",
    params: idParams,
    query: pageQuery,
    response: pageOf(commentSchema),
  },
  postComment: {
    method: 'post',
    path: '/updates/:id/comments',
    summary: 'Comment or reply; a reply to a reply joins the same thread; safe to repeat',
    params: idParams,
    body: z.object({ clientId: idSchema, text: commentTextSchema, parentId: idSchema.nullish() }),
    response: commentSchema.extend({ commentCount: z.number() }),
    status: 201,
  },
  deleteComment: {
    method: 'delete',
    path: '/comments/:id',
    summary: 'Delete your own comment; replies to it stay',
    params: idParams,
  },
} satisfies RouteTable;
