import * as moderation from '../services/moderation.service';
import * as notices from '../services/notice.service';
import * as suspensions from '../services/suspension.service';
import { mapPage } from '../utils/paging';
import { noticeView, openReportView, suspensionView } from '../views/moderation.view';
import type { Handler } from './handler';

export const listReports: Handler<'listReports'> = async ({ ctx, query }) =>
  mapPage(await moderation.listOpenReports(ctx, query.cursor), (row) => openReportView(ctx, row));

export const dismiss: Handler<'dismissReport'> = ({ ctx, viewer, params }) =>
  moderation.dismissReport(ctx, viewer, params.id);

export const removeContent: Handler<'removeReported'> = ({ ctx, viewer, params, body }) =>
  moderation.removeReported(ctx, viewer, params.id, body.reason);

export const suspendUser: Handler<'suspendReported'> = ({ ctx, viewer, params, body }) =>
  moderation.suspendReported(ctx, viewer, params.id, body.reason);

export const listSuspensions: Handler<'listSuspensions'> = async ({ ctx, query }) =>
  mapPage(await suspensions.listSuspensions(ctx, query.cursor), suspensionView);

export const liftSuspension: Handler<'liftSuspension'> = ({ ctx, viewer, params }) =>
  suspensions.liftSuspension(ctx, viewer, params.id);

export const listNotices: Handler<'listNotices'> = async ({ ctx, viewer, query }) =>
  mapPage(await notices.listUnread(ctx, viewer.id, query.cursor), noticeView);

export const readNotice: Handler<'readNotice'> = ({ ctx, viewer, params }) =>
  notices.markRead(ctx, viewer.id, params.id);
