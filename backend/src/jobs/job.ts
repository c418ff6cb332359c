import type { QueueOptions } from 'pg-boss';
import type { Context } from '../context';
import type { Notification } from '../services/notification.service';

/** Payloads hold ids only: they sit in the job table, and a job may run more than once. */
export interface JobPayloads {
  'send-sign-in-link': { userId: string };
  'send-invitation': { invitationId: string };
  'confirm-application': { startupId: string };
  notify: Notification;
  'process-photo': { mediaId: string };
  'process-video': { mediaId: string };
  'remove-media-files': { mediaId: string };
  'sweep-media': object;
  'announce-update': { updateId: string };
  'delete-closed-accounts': object;
  'expire-sign-ins': object;
}

export type JobName = keyof JobPayloads;

export interface Job<Name extends JobName> {
  run(ctx: Context, payload: JobPayloads[Name]): Promise<void>;
  /** A cron expression, for a job that runs by the clock. */
  schedule?: string;
  /** How many one worker runs at once; 1 unless given. */
  concurrency?: number;
  queue?: QueueOptions;
}
