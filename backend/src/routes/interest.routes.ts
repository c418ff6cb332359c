import * as interest from '../controllers/interest.controller';
import { investors } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const interestEndpoints: Endpoint[] = [
  endpoint('follow', investors, interest.follow),
  endpoint('unfollow', investors, interest.unfollow),
  endpoint('markUpdatesSeen', investors, interest.markUpdatesSeen),
  endpoint('rate', investors, interest.rate),
  endpoint('clearRating', investors, interest.clearRating),
  endpoint('signalInterest', investors, interest.signal),
  endpoint('withdrawInterest', investors, interest.withdraw),
  endpoint('saveNote', investors, interest.saveNote),
  endpoint('deleteNote', investors, interest.deleteNote),
  endpoint('listFollowing', investors, interest.list('following')),
  endpoint('listRated', investors, interest.list('rated')),
  endpoint('listFunding', investors, interest.list('funding')),
  endpoint('listNoted', investors, interest.list('noted')),
  endpoint('listAllInterests', investors, interest.list('all')),
];
