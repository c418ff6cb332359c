import { REPORT_REASONS, REPORT_STATES, REPORT_TARGETS } from '@founder-video/contract';
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { belongsTo, instant, instantNow, randomId, refersTo } from './columns';

export const reportTarget = pgEnum('report_target', REPORT_TARGETS);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportState = pgEnum('report_state', REPORT_STATES);

/** The reported item as it was when reported. It never names an investor. */
export interface ReportSnapshot {
  author: string;
  startupName: string;
  text: string;
  mediaIds: string[];
}

export const reports = pgTable(
  'reports',
  {
    id: randomId(),
    reporterId: belongsTo(() => users.id),
    targetType: reportTarget().notNull(),
    targetId: uuid().notNull(),
    /** Who wrote the reported item; null for a startup. */
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    snapshot: jsonb().$type<ReportSnapshot>().notNull(),
    reason: reportReason().notNull(),
    note: text(),
    state: reportState().notNull().default('open'),
    createdAt: instantNow(),
  },
  (t) => [
    index().on(t.state, t.createdAt, t.id),
    index().on(t.reporterId),
    index().on(t.authorId),
    index().on(t.targetId),
  ],
);
export type ReportRow = typeof reports.$inferSelect;

/** Tells a person what staff removed, and why. */
export const notices = pgTable(
  'notices',
  {
    id: randomId(),
    userId: belongsTo(() => users.id),
    subject: text().notNull(),
    reason: text().notNull(),
    readAt: instant(),
    createdAt: instantNow(),
  },
  (t) => [index().on(t.userId, t.createdAt)],
);
export type NoticeRow = typeof notices.$inferSelect;

export const staffActions = pgTable(
  'staff_actions',
  {
    id: randomId(),
    staffId: refersTo(() => users.id),
    action: text().notNull(),
    /** What was acted on. A person goes in `userId` instead, so that their deletion clears it. */
    subjectId: uuid(),
    userId: refersTo(() => users.id),
    reason: text(),
    createdAt: instantNow(),
  },
  (t) => [index().on(t.createdAt, t.id), index().on(t.subjectId)],
);

export const announcements = pgTable('announcements', {
  id: randomId(),
  clientId: uuid().notNull().unique(),
  title: text().notNull(),
  text: text().notNull(),
  createdAt: instantNow(),
});
export type AnnouncementRow = typeof announcements.$inferSelect;
