import * as reviews from '../controllers/review.controller';
import { founders, staff } from '../middleware/access.middleware';
import { readCaptionFile } from '../middleware/caption-file.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const reviewEndpoints: Endpoint[] = [
  endpoint('listReviews', staff, reviews.list),
  endpoint('getReview', staff, reviews.get),
  endpoint('pickUpStartup', staff, reviews.pickUp),
  endpoint('saveDraft', staff, reviews.saveDraft),
  endpoint('readCaptionFile', staff, reviews.captions, { readBody: () => readCaptionFile }),
  endpoint('sendForApproval', staff, reviews.sendForApproval),
  endpoint('setFeatured', staff, reviews.setFeatured),
  endpoint('suspendStartup', staff, reviews.suspend),
  endpoint('restoreStartup', staff, reviews.restore),

  endpoint('getOwnStartup', founders, reviews.getOwn),
  endpoint('approveRevision', founders, reviews.approve),
  endpoint('requestChanges', founders, reviews.requestChanges),
];
