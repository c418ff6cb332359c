import { confirmApplication } from '../services/application.service';
import { deleteClosedAccounts } from '../services/closure.service';
import { mailInvitation } from '../services/invitation.service';
import { processUpload } from '../services/media-processing.service';
import { removeMediaFiles, sweepMedia } from '../services/media-sweep.service';
import { notify } from '../services/notification.service';
import { expireSessions } from '../services/session.service';
import { mailSignInLink } from '../services/sign-in-link.service';
import { announceUpdate } from '../services/update.service';
import type { Job, JobName } from './job';

export const jobs: { [Name in JobName]: Job<Name> } = {
  'send-sign-in-link': { run: mailSignInLink, concurrency: 2 },
  'send-invitation': { run: mailInvitation },
  'confirm-application': { run: confirmApplication },
  notify: { run: notify },
  // Apart, so that a photo never waits behind a video.
  'process-photo': { run: processUpload, concurrency: 2 },
  'process-video': { run: processUpload, concurrency: 2, queue: { expireInSeconds: 1800 } },
  'remove-media-files': { run: removeMediaFiles, concurrency: 2 },
  'sweep-media': { run: sweepMedia, schedule: '*/10 * * * *' },
  'announce-update': { run: announceUpdate, concurrency: 2 },
  'delete-closed-accounts': { run: deleteClosedAccounts, schedule: '10 * * * *' },
  'expire-sign-ins': { run: expireSessions, schedule: '20 * * * *' },
};
