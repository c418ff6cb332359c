import * as moderation from '../controllers/moderation.controller';
import { members, staff } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const moderationEndpoints: Endpoint[] = [
  endpoint('listReports', staff, moderation.listReports),
  endpoint('dismissReport', staff, moderation.dismiss),
  endpoint('removeReported', staff, moderation.removeContent),
  endpoint('suspendReported', staff, moderation.suspendUser),
  endpoint('listSuspensions', staff, moderation.listSuspensions),
  endpoint('liftSuspension', staff, moderation.liftSuspension),

  endpoint('listNotices', members, moderation.listNotices),
  endpoint('readNotice', members, moderation.readNotice),
];
