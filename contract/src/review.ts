import { z } from 'zod';
import { idParams, idSchema, requiredText, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { reasonBody } from './moderation';
import { pageOf, pageQuery } from './paging';
import type { RouteTable } from './route';
import { captionCueSchema, pitchSchema, profileContentSchema, STARTUP_STATUSES } from './startup';

export const REVISION_STATES = ['sent', 'approved', 'changes_requested'] as const;
export const CAPTION_FILE_BYTES = 200 * 1024;

const statusSchema = z.enum(STARTUP_STATUSES);
const countSchema = z.int().min(1).max(999_999);

const revisionSchema = z.object({
  id: idSchema,
  state: z.enum(REVISION_STATES),
  /** What the founders asked to have changed. */
  note: z.string().nullable(),
  createdAt: timestampSchema,
});

const standingSchema = z.object({
  id: idSchema,
  name: z.string(),
  tagline: z.string(),
  status: statusSchema,
  featured: z.boolean(),
  featuredRank: z.number().nullable(),
  createdAt: timestampSchema,
});

export const reviewItemSchema = standingSchema.extend({
  hasFounders: z.boolean(),
  revisionState: z.enum(REVISION_STATES).nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const reviewSchema = standingSchema.extend({
  suspensionReason: z.string().nullable(),
  contact: z.object({ name: z.string(), email: z.string() }).nullable(),
  draft: z.object({ version: z.number(), content: profileContentSchema, pitch: pitchSchema }),
  /** The latest one sent. */
  revision: revisionSchema.nullable(),
  founders: z.array(z.object({ id: idSchema, displayName: z.string() })),
  invitations: z.array(z.object({ id: idSchema, email: z.string(), expiresAt: timestampSchema })),
});
export type Review = z.infer<typeof reviewSchema>;

export const ownStartupSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: statusSchema,
  suspensionReason: z.string().nullable(),
  /** The latest one sent, exactly as it was frozen. */
  revision: revisionSchema
    .extend({ content: profileContentSchema, pitch: pitchSchema, awaitsDecision: z.boolean() })
    .nullable(),
});
export type OwnStartup = z.infer<typeof ownStartupSchema>;

export const reviewEvents = { 'startup:changed': z.object({}) };

export const reviewRoutes = {
  listReviews: {
    method: 'get',
    path: '/staff/startups',
    summary: 'The review queue, newest first',
    query: pageQuery.extend({ status: statusSchema.optional() }),
    response: pageOf(reviewItemSchema),
  },
  getReview: {
    method: 'get',
    path: '/staff/startups/:id',
    summary: 'A startup with its draft and team',
    params: idParams,
    response: reviewSchema,
  },
  pickUpStartup: {
    method: 'post',
    path: '/staff/startups/:id/pick-up',
    summary: 'Start reviewing an application, and invite its contact',
    params: idParams,
  },
  saveDraft: {
    method: 'put',
    path: '/staff/startups/:id/draft',
    summary: 'Save the draft; refused if someone else has saved it since `version`',
    params: idParams,
    body: z.object({
      version: countSchema,
      content: profileContentSchema,
      pitchUploadId: idSchema.optional(),
    }),
    response: z.object({ version: z.number() }),
  },
  readCaptionFile: {
    method: 'post',
    path: '/staff/captions',
    summary: 'Read a WebVTT or SRT file into captions for a draft',
    fileField: 'file',
    response: z.object({ captions: z.array(captionCueSchema) }),
  },
  sendForApproval: {
    method: 'post',
    path: '/staff/startups/:id/revisions',
    summary: 'Freeze that version of the draft and send it to the founders',
    params: idParams,
    body: z.object({ version: countSchema }),
  },
  setFeatured: {
    method: 'put',
    path: '/staff/startups/:id/featured',
    summary: 'Feature a live startup, lowest rank first, or stop featuring it',
    params: idParams,
    body: z.object({ featured: z.boolean(), rank: countSchema.optional() }),
  },
  suspendStartup: {
    method: 'post',
    path: '/staff/startups/:id/suspend',
    summary: 'Suspend a startup',
    params: idParams,
    body: reasonBody,
  },
  restoreStartup: {
    method: 'post',
    path: '/staff/startups/:id/restore',
    summary: "Undo a startup's suspension",
    params: idParams,
  },
  getOwnStartup: {
    method: 'get',
    path: '/founder/startup',
    summary: 'Your startup, with the latest revision sent to you',
    response: ownStartupSchema,
  },
  approveRevision: {
    method: 'post',
    path: '/founder/revisions/:id/approve',
    summary: 'Approve the latest revision, which goes live',
    params: idParams,
  },
  requestChanges: {
    method: 'post',
    path: '/founder/revisions/:id/request-changes',
    summary: 'Send the latest revision back with a note',
    params: idParams,
    body: z.object({ note: requiredText('The note', LIMITS.reason) }),
  },
} satisfies RouteTable;
