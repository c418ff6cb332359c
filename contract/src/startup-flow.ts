import type { StartupStatus } from './startup';

/**
 * Every way that a startup's status can change, as `step: { from: to }`. A live startup stays live
 * while it is revised, showing what its founders approved last.
 */
const STARTUP_FLOW = {
  pickUp: { applied: 'in_review' },
  sendForApproval: {
    in_review: 'awaiting_founder',
    awaiting_founder: 'awaiting_founder',
    live: 'live',
  },
  approve: { awaiting_founder: 'live', live: 'live' },
  requestChanges: { awaiting_founder: 'in_review', live: 'live' },
  suspend: {
    applied: 'suspended',
    in_review: 'suspended',
    awaiting_founder: 'suspended',
    live: 'suspended',
  },
  // Restoring goes back to the furthest point reached, so it never skips founder approval.
  restoreApplication: { suspended: 'applied' },
  restoreReview: { suspended: 'in_review' },
  restoreLive: { suspended: 'live' },
} satisfies Record<string, Partial<Record<StartupStatus, StartupStatus>>>;

export type StartupStep = keyof typeof STARTUP_FLOW;

/** Undefined when the step cannot be taken from that status. */
export const statusAfter = (step: StartupStep, from: StartupStatus): StartupStatus | undefined =>
  (STARTUP_FLOW[step] as Partial<Record<StartupStatus, StartupStatus>>)[from];

export const STATUS_LABELS: Record<StartupStatus, string> = {
  applied: 'Applied',
  in_review: 'In review',
  awaiting_founder: 'Awaiting founder',
  live: 'Live',
  suspended: 'Suspended',
};
