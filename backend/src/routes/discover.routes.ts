import * as discover from '../controllers/discover.controller';
import { members } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const discoverEndpoints: Endpoint[] = [
  endpoint('discover', members, discover.list),
  endpoint('discoverCountries', members, discover.countries),
  endpoint('markSeen', members, discover.markSeen),
];
