import * as approval from '../services/approval.service';
import * as drafts from '../services/draft.service';
import * as queue from '../services/review-queue.service';
import * as standing from '../services/standing.service';
import { mapPage } from '../utils/paging';
import { ownStartupView, reviewItemView, reviewView } from '../views/review.view';
import type { Handler } from './handler';

export const list: Handler<'listReviews'> = async ({ ctx, query }) =>
  mapPage(await queue.listReviews(ctx, query), reviewItemView);

export const get: Handler<'getReview'> = async ({ ctx, params }) =>
  reviewView(ctx, await queue.getReview(ctx, params.id));

export const pickUp: Handler<'pickUpStartup'> = ({ ctx, viewer, params }) =>
  standing.pickUp(ctx, viewer, params.id);

export const saveDraft: Handler<'saveDraft'> = async ({ ctx, viewer, params, body }) => ({
  version: await drafts.saveDraft(ctx, viewer, params.id, body),
});

export const captions: Handler<'readCaptionFile'> = async ({ file }) => ({
  captions: await drafts.captionsFrom(file!.buffer),
});

export const sendForApproval: Handler<'sendForApproval'> = ({ ctx, viewer, params, body }) =>
  drafts.sendForApproval(ctx, viewer, params.id, body.version);

export const setFeatured: Handler<'setFeatured'> = ({ ctx, viewer, params, body }) =>
  standing.setFeatured(ctx, viewer, params.id, body);

export const suspend: Handler<'suspendStartup'> = async ({ ctx, viewer, params, body }) => {
  await standing.suspendStartup(ctx, viewer, params.id, body.reason);
  await standing.announceStanding(ctx, params.id);
};

export const restore: Handler<'restoreStartup'> = async ({ ctx, viewer, params }) => {
  await standing.restoreStartup(ctx, viewer, params.id);
  await standing.announceStanding(ctx, params.id);
};

export const getOwn: Handler<'getOwnStartup'> = async ({ ctx, viewer }) =>
  ownStartupView(ctx, await approval.getOwnStartup(ctx, viewer));

export const approve: Handler<'approveRevision'> = ({ ctx, viewer, params }) =>
  approval.approve(ctx, viewer, params.id);

export const requestChanges: Handler<'requestChanges'> = ({ ctx, viewer, params, body }) =>
  approval.requestChanges(ctx, viewer, params.id, body.note);
