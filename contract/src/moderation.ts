import { z } from 'zod';
import { idParams, idSchema, requiredText, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { mediaItemSchema } from './media';
import { pageOf, pageQuery } from './paging';
import { REPORT_REASONS, REPORT_TARGETS } from './report';
import type { RouteTable } from './route';

/** The person affected is shown the reason. */
export const reasonBody = z.object({ reason: requiredText('The reason', LIMITS.reason) });

export const openReportSchema = z.object({
  id: idSchema,
  targetType: z.enum(REPORT_TARGETS),
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  createdAt: timestampSchema,
  /** As it was when reported. */
  content: z.object({
    author: z.string(),
    startupName: z.string(),
    text: z.string(),
    media: z.array(mediaItemSchema),
  }),
  canRemove: z.boolean(),
  canSuspend: z.boolean(),
});
export type OpenReport = z.infer<typeof openReportSchema>;

export const suspensionSchema = z.object({
  /** Of the suspension, not of the person. */
  id: idSchema,
  person: z.string(),
  reason: z.string(),
  createdAt: timestampSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  subject: z.string(),
  reason: z.string(),
  createdAt: timestampSchema,
});
export type RemovalNotice = z.infer<typeof noticeSchema>;

export const moderationEvents = { 'notice:new': z.object({}) };

export const moderationRoutes = {
  listReports: {
    method: 'get',
    path: '/staff/reports',
    summary: 'Open reports, oldest first',
    query: pageQuery,
    response: pageOf(openReportSchema),
  },
  dismissReport: {
    method: 'post',
    path: '/staff/reports/:id/dismiss',
    summary: 'Close a report with no action',
    params: idParams,
  },
  removeReported: {
    method: 'post',
    path: '/staff/reports/:id/remove-content',
    summary: 'Remove the reported content; a reported startup is suspended',
    params: idParams,
    body: reasonBody,
  },
  suspendReported: {
    method: 'post',
    path: '/staff/reports/:id/suspend-user',
    summary: 'Suspend whoever wrote the reported content',
    params: idParams,
    body: reasonBody,
  },
  listSuspensions: {
    method: 'get',
    path: '/staff/suspensions',
    summary: 'Suspended accounts, newest first',
    query: pageQuery,
    response: pageOf(suspensionSchema),
  },
  liftSuspension: {
    method: 'delete',
    path: '/staff/suspensions/:id',
    summary: "Undo an account's suspension",
    params: idParams,
  },
  listNotices: {
    method: 'get',
    path: '/me/notices',
    summary: 'What staff removed of yours and why, until you have read it',
    query: pageQuery,
    response: pageOf(noticeSchema),
  },
  readNotice: {
    method: 'put',
    path: '/me/notices/:id/read',
    summary: 'Mark a notice as read',
    params: idParams,
  },
} satisfies RouteTable;
