/** Sentences that the product promises word for word. */
export const WORDING = {
  underAge: 'You must be 18 or older.',
  featured: 'Featured',
  notARecommendation: 'Not a recommendation',
  noStartups: 'No startups yet — check back soon.',
  noUpdates: 'Follow startups to see their updates.',
  offline: 'Offline — showing saved content',
  pending: 'Pending',
  cannotMessage: "You can't message this person.",
  notificationsOff: 'Notifications are off in system settings.',
  formerTeamMember: 'Former team member',
  disclaimer: 'No money moves here, and nothing here is advice.',
  closeConfirmation: 'CLOSE',
} as const;

/** All that a founder sees of an investor who has not revealed their name. */
export const anonymousLabel = (country: string): string => `Investor · ${country}`;
