import * as update from '../controllers/update.controller';
import { founders, investors, members } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const updateEndpoints: Endpoint[] = [
  endpoint('getFeed', investors, update.feed),
  endpoint('listStartupUpdates', members, update.ofStartup),
  endpoint('listLikedUpdates', investors, update.liked),
  endpoint('getUpdate', members, update.get),
  endpoint('postUpdate', founders, update.post, { limit: 'send' }),
  endpoint('deleteUpdate', founders, update.remove),
  endpoint('likeUpdate', investors, update.like),
  endpoint('unlikeUpdate', investors, update.unlike),
];
