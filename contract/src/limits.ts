const MEGABYTE = 1024 * 1024;

/** Text lengths count Unicode code points after trimming. */
export const LIMITS = {
  minimumAge: 18,
  passwordMinLength: 8,
  passwordMaxBytes: 72,
  signInLinkMinutes: 15,
  invitationDays: 14,
  deletionDays: 14,
  displayName: 60,
  startupName: 60,
  tagline: 80,
  section: 3000,
  shortText: 200,
  profileListItems: 30,
  captionCues: 200,
  search: 100,
  note: 2000,
  message: 2000,
  comment: 1000,
  update: 3000,
  reason: 1000,
  updateMedia: 10,
  videoSeconds: 60,
  mediaBytes: 100 * MEGABYTE,
  smallestCountryGroup: 3,
} as const;
