import * as report from '../controllers/report.controller';
import { members } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const reportEndpoints: Endpoint[] = [
  endpoint('fileReport', members, report.file, { limit: 'report' }),
];
