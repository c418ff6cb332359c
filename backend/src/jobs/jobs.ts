import { deleteClosedAccounts } from '../services/closure.service';
import { notify } from '../services/notification.service';
import { expireSessions } from '../services/session.service';
import { mailSignInLink } from '../services/sign-in-link.service';
import type { Job, JobName } from './job';

export const jobs: { [Name in JobName]: Job<Name> } = {
  'send-sign-in-link': { run: mailSignInLink, concurrency: 2 },
  notify: { run: notify },
  'delete-closed-accounts': { run: deleteClosedAccounts, schedule: '10 * * * *' },
  'expire-sign-ins': { run: expireSessions, schedule: '20 * * * *' },
};
