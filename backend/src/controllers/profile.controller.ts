import { countFollowers } from '../services/followers.service';
import { getProfile } from '../services/profile.service';
import { followersView } from '../views/followers.view';
import { profileView } from '../views/profile.view';
import type { Handler } from './handler';

export const get: Handler<'getStartup'> = async ({ ctx, viewer, params }) =>
  profileView(await getProfile(ctx, viewer.id, params.id));

export const followers: Handler<'getFollowers'> = async ({ ctx, viewer }) =>
  followersView(await countFollowers(ctx, viewer.startupId));
