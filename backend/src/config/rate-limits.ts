export const PERIOD_SECONDS = { minute: 60, '15 minutes': 900, hour: 3600, day: 86_400 };

export interface RateLimit {
  count: number;
  per: keyof typeof PERIOD_SECONDS;
  /** What is counted, as the refusal names it. */
  what: string;
  /** A product rule rather than a guard, so RATE_LIMIT_SCALE leaves it alone. */
  fixed?: true;
}

export const RATE_LIMITS = {
  // By network address, with room for an office or a conference behind one.
  signUp: { count: 60, per: 'hour', what: 'sign-ups' },
  signIn: { count: 300, per: '15 minutes', what: 'sign-in attempts' },
  application: { count: 10, per: 'hour', what: 'applications' },
  linkRequest: { count: 60, per: 'hour', what: 'sign-in link requests' },
  applicationUpload: { count: 20, per: 'hour', what: 'pitch video uploads' },

  // By email address.
  wrongPassword: { count: 10, per: '15 minutes', what: 'wrong passwords' },
  linkMail: { count: 5, per: '15 minutes', what: 'sign-in links for one address' },

  // By account. `change` covers every write that names no other limit.
  change: { count: 600, per: 'minute', what: 'changes' },
  send: { count: 120, per: 'minute', what: 'messages, comments and updates' },
  report: { count: 60, per: 'hour', what: 'reports' },
  upload: { count: 300, per: 'hour', what: 'uploads' },
  uploadPart: { count: 1500, per: 'minute', what: 'upload parts' },
  export: { count: 20, per: 'hour', what: 'data downloads' },
  founderUnblock: { count: 5, per: 'day', what: 'unblocks', fixed: true },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
