import type { InterestList } from '@founder-video/contract';
import { listInterests } from '../services/interest-list.service';
import * as stance from '../services/stance.service';
import { mapPage } from '../utils/paging';
import { interestView } from '../views/interest.view';
import type { Handler } from './handler';

const pair = (viewer: { id: string }, params: { id: string }): stance.Pair => ({
  userId: viewer.id,
  startupId: params.id,
});

export const follow: Handler<'follow'> = ({ ctx, viewer, params, query }) =>
  stance.follow(ctx, pair(viewer, params), query);

export const unfollow: Handler<'unfollow'> = ({ ctx, viewer, params }) =>
  stance.unfollow(ctx, pair(viewer, params));

export const markUpdatesSeen: Handler<'markUpdatesSeen'> = ({ ctx, viewer, params }) =>
  stance.markUpdatesSeen(ctx, pair(viewer, params));

export const rate: Handler<'rate'> = ({ ctx, viewer, params, query, body }) =>
  stance.rate(ctx, pair(viewer, params), body.stars, query.at);

export const clearRating: Handler<'clearRating'> = ({ ctx, viewer, params }) =>
  stance.clearRating(ctx, pair(viewer, params));

export const signal: Handler<'signalInterest'> = ({ ctx, viewer, params, query, body }) =>
  stance.signalInterest(ctx, pair(viewer, params), body.level, query.at);

export const withdraw: Handler<'withdrawInterest'> = ({ ctx, viewer, params, query }) =>
  query.forget === 'true'
    ? stance.forgetInterest(ctx, pair(viewer, params))
    : stance.withdrawInterest(ctx, pair(viewer, params), query.at);

export const saveNote: Handler<'saveNote'> = ({ ctx, viewer, params, body }) =>
  stance.saveNote(ctx, pair(viewer, params), body.text);

export const deleteNote: Handler<'deleteNote'> = ({ ctx, viewer, params }) =>
  stance.deleteNote(ctx, pair(viewer, params));

export const list =
  (name: InterestList): Handler<'listAllInterests'> =>
  async ({ ctx, viewer, query }) =>
    mapPage(await listInterests(ctx, viewer.id, name, query), interestView);
