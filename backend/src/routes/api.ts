import { Router } from 'express';
import type { Context } from '../context';
import { mount, type Endpoint } from './endpoint';
import { accountEndpoints } from './account.routes';
import { announcementEndpoints } from './announcement.routes';
import { applicationEndpoints } from './application.routes';
import { authEndpoints } from './auth.routes';
import { blockEndpoints } from './block.routes';
import { commentEndpoints } from './comment.routes';
import { conversationEndpoints } from './conversation.routes';
import { discoverEndpoints } from './discover.routes';
import { interestEndpoints } from './interest.routes';
import { invitationEndpoints } from './invitation.routes';
import { moderationEndpoints } from './moderation.routes';
import { notificationEndpoints } from './notification.routes';
import { profileEndpoints } from './profile.routes';
import { reportEndpoints } from './report.routes';
import { reviewEndpoints } from './review.routes';
import { systemEndpoints } from './system.routes';
import { updateEndpoints } from './update.routes';
import { uploadEndpoints } from './upload.routes';

export const endpoints: Endpoint[] = [
  ...systemEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...notificationEndpoints,
  ...discoverEndpoints,
  ...profileEndpoints,
  ...interestEndpoints,
  ...conversationEndpoints,
  ...blockEndpoints,
  ...reportEndpoints,
  ...updateEndpoints,
  ...commentEndpoints,
  ...uploadEndpoints,
  ...applicationEndpoints,
  ...invitationEndpoints,
  ...reviewEndpoints,
  ...moderationEndpoints,
  ...announcementEndpoints,
];

export function apiRouter(ctx: Context): Router {
  const router = Router();
  for (const endpoint of endpoints) mount(router, ctx, endpoint);
  return router;
}
