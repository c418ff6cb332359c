import { z } from 'zod';
import { idSchema, optionalText } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';

export const REPORT_TARGETS = ['user', 'comment', 'update', 'startup', 'message'] as const;
export const REPORT_REASONS = ['spam', 'abuse', 'misleading', 'other'] as const;
export const REPORT_STATES = ['open', 'dismissed', 'actioned'] as const;

export const newReportSchema = z.object({
  targetType: z.enum(REPORT_TARGETS, { error: 'Say what kind of thing you are reporting.' }),
  /** For a `user`: the id of their comment, update or message, or of a conversation with them. */
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS, { error: 'Choose a reason.' }),
  note: optionalText('A note', LIMITS.reason).optional(),
});
export type NewReport = z.infer<typeof newReportSchema>;
export type ReportSubject = Pick<NewReport, 'targetType' | 'targetId'>;

export const reportRoutes = {
  fileReport: {
    method: 'post',
    path: '/reports',
    summary: 'Report a person, comment, update, startup or message to the platform team',
    body: newReportSchema,
  },
} satisfies RouteTable;
