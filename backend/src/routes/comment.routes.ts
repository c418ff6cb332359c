import * as comment from '../controllers/comment.controller';
import { investorsAndFounders, members } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const commentEndpoints: Endpoint[] = [
  endpoint('listComments', members, comment.list),
  endpoint('postComment', investorsAndFounders, comment.post, { limit: 'send' }),
  endpoint('deleteComment', investorsAndFounders, comment.remove),
];
