import { z } from 'zod';
import { idParams, idSchema, timestampSchema } from './fields';
import { pageOf, pageQuery } from './paging';
import type { RouteTable } from './route';

export const BLOCK_ORIGINS = ['conversation', 'comment', 'update'] as const;
export type BlockOrigin = (typeof BLOCK_ORIGINS)[number];

/** A person is blocked by something that they wrote, so no app ever holds their id. */
export const blockTargetSchema = z
  .object({ conversationId: idSchema, commentId: idSchema, updateId: idSchema })
  .partial()
  .refine(
    (target) => Object.values(target).filter(Boolean).length === 1,
    'Name exactly one of conversationId, commentId and updateId.',
  );
export type BlockTarget = z.infer<typeof blockTargetSchema>;

/** It says nothing of the person, so two blocks cannot be told to be of the same one. */
export const blockSchema = z.object({
  id: idSchema,
  origin: z.enum(BLOCK_ORIGINS),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

export const blockRoutes = {
  createBlock: {
    method: 'post',
    path: '/blocks',
    summary: 'Block the other side of a conversation, or the author of a comment or update',
    body: blockTargetSchema,
    response: blockSchema,
    status: 201,
  },
  listBlocks: {
    method: 'get',
    path: '/blocks',
    summary: 'Your blocks, newest first',
    query: pageQuery,
    response: pageOf(blockSchema),
  },
  removeBlock: {
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Unblock; a founder can do so five times a day',
    params: idParams,
  },
} satisfies RouteTable;
