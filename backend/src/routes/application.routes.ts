import * as applications from '../controllers/application.controller';
import { anyone } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const applicationEndpoints: Endpoint[] = [
  endpoint('apply', anyone, applications.apply, { limit: 'application' }),
];
