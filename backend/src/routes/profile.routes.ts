import * as profile from '../controllers/profile.controller';
import { founders, members } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const profileEndpoints: Endpoint[] = [
  endpoint('getStartup', members, profile.get),
  endpoint('getFollowers', founders, profile.followers),
];
