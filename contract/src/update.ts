import { z } from 'zod';
import { idParams, idSchema, optionalText, requiredText, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { MEDIA_REFUSALS, mediaItemSchema } from './media';
import { pageOf, pageQuery } from './paging';
import type { RouteTable } from './route';

export const updateSchema = z.object({
  id: idSchema,
  startup: z.object({ id: idSchema, name: z.string(), posterUrl: z.string().nullable() }),
  /** The founder's name, or "Former team member". */
  author: z.string(),
  text: z.string(),
  media: z.array(mediaItemSchema),
  likeCount: z.number(),
  commentCount: z.number(),
  liked: z.boolean(),
  /** False for one's own update, and once its author has closed their account. */
  canBlockAuthor: z.boolean(),
  createdAt: timestampSchema,
});
export type Update = z.infer<typeof updateSchema>;

export const updateTextSchema = requiredText('An update', LIMITS.update);

export const updateEvents = {
  'update:new': z.object({ updateId: idSchema, startupId: idSchema }),
};

const updateList = { method: 'get', query: pageQuery, response: pageOf(updateSchema) } as const;

export const updateRoutes = {
  getFeed: {
    ...updateList,
    path: '/feed',
    summary: 'Updates from the startups you follow, newest first',
  },
  listStartupUpdates: {
    ...updateList,
    path: '/startups/:id/updates',
    summary: "A startup's updates, newest first; its founders see them even while it is not live",
    params: idParams,
  },
  listLikedUpdates: {
    ...updateList,
    path: '/interests/liked',
    summary: "The updates you liked, latest like first; `q` searches their text and startup's name",
    query: pageQuery.extend({ q: optionalText('A search', LIMITS.search).optional() }),
  },
  getUpdate: {
    method: 'get',
    path: '/updates/:id',
    summary: 'One update',
    params: idParams,
    response: updateSchema,
  },
  postUpdate: {
    method: 'post',
    path: '/updates',
    summary: 'Publish an update with ready uploads, in the order given; safe to repeat',
    body: z.object({
      clientId: idSchema,
      text: updateTextSchema,
      uploadIds: z.array(idSchema).max(LIMITS.updateMedia, MEDIA_REFUSALS.tooMany).default([]),
    }),
    response: updateSchema,
    status: 201,
  },
  deleteUpdate: {
    method: 'delete',
    path: '/updates/:id',
    summary: "Delete one of your startup's updates",
    params: idParams,
  },
  likeUpdate: {
    method: 'put',
    path: '/updates/:id/like',
    summary: 'Like an update',
    params: idParams,
  },
  unlikeUpdate: {
    method: 'delete',
    path: '/updates/:id/like',
    summary: 'Take a like back',
    params: idParams,
  },
} satisfies RouteTable;
