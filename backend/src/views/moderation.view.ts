import {
  anonymousLabel,
  type OpenReport,
  type RemovalNotice,
  type Suspension,
} from '@founder-video/contract';
import type { Context } from '../context';
import type { NoticeRow } from '../db/schema';
import type { OpenReportRow } from '../services/moderation.service';
import type { SuspensionRow } from '../services/suspension.service';
import { signedMediaItemView } from './media.view';

/** Names neither the reporter nor an investor who was reported. */
export const openReportView = (ctx: Context, report: OpenReportRow): OpenReport => ({
  id: report.id,
  targetType: report.targetType,
  reason: report.reason,
  note: report.note,
  createdAt: report.createdAt.toISOString(),
  content: {
    author: report.snapshot.author,
    startupName: report.snapshot.startupName,
    text: report.snapshot.text,
    media: report.media.map((item) => signedMediaItemView(ctx, item)),
  },
  canRemove: report.targetType !== 'user',
  canSuspend: report.authorId !== null,
});

export const suspensionView = (row: SuspensionRow): Suspension => ({
  id: row.id,
  person: row.role === 'investor' ? anonymousLabel(row.country) : row.displayName,
  reason: row.reason ?? '',
  createdAt: row.createdAt.toISOString(),
});

export const noticeView = (notice: NoticeRow): RemovalNotice => ({
  id: notice.id,
  subject: notice.subject,
  reason: notice.reason,
  createdAt: notice.createdAt.toISOString(),
});
