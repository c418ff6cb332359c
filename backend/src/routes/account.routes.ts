import * as account from '../controllers/account.controller';
import { members, membersEvenSuspended } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const accountEndpoints: Endpoint[] = [
  endpoint('getMe', membersEvenSuspended, account.get),
  endpoint('updateMe', members, account.update),
  endpoint('setPassword', membersEvenSuspended, account.setPassword),
  endpoint('exportData', membersEvenSuspended, account.exportData, { limit: 'export' }),
  endpoint('closeAccount', membersEvenSuspended, account.close),
];
