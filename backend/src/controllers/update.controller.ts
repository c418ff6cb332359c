import { getFeed } from '../services/feed.service';
import * as likes from '../services/like.service';
import * as lists from '../services/update-list.service';
import * as updates from '../services/update.service';
import { updatePageView, updateView } from '../views/update.view';
import type { Handler } from './handler';

export const feed: Handler<'getFeed'> = async ({ ctx, viewer, query }) =>
  updatePageView(ctx, await getFeed(ctx, viewer, query.cursor));

export const ofStartup: Handler<'listStartupUpdates'> = async ({ ctx, viewer, params, query }) =>
  updatePageView(ctx, await lists.listStartupUpdates(ctx, viewer, params.id, query.cursor));

export const liked: Handler<'listLikedUpdates'> = async ({ ctx, viewer, query }) =>
  updatePageView(ctx, await lists.listLikedUpdates(ctx, viewer, query));

export const get: Handler<'getUpdate'> = async ({ ctx, viewer, params }) =>
  updateView(ctx, await lists.getUpdate(ctx, viewer, params.id));

export const post: Handler<'postUpdate'> = async ({ ctx, viewer, body }) =>
  updateView(ctx, await updates.postUpdate(ctx, viewer, body));

export const remove: Handler<'deleteUpdate'> = ({ ctx, viewer, params }) =>
  updates.deleteUpdate(ctx, viewer, params.id);

export const like: Handler<'likeUpdate'> = ({ ctx, viewer, params }) =>
  likes.like(ctx, viewer, params.id);

export const unlike: Handler<'unlikeUpdate'> = ({ ctx, viewer, params }) =>
  likes.unlike(ctx, viewer, params.id);
