import * as system from '../controllers/system.controller';
import { anyone } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';
import { openApiDocument } from './openapi';

export const systemEndpoints: Endpoint[] = [
  endpoint('health', anyone, system.health),
  endpoint('ready', anyone, system.ready),
  endpoint('about', anyone, system.about),
  endpoint('openApi', anyone, async () => openApiDocument()),
];
