import { LIMITS } from '@founder-video/contract';
import type { Mail } from '../adapters/mailer';

export const signInLinkMail = (to: string, link: string, code: string): Mail => ({
  to,
  subject: 'Sign in to Founder Video',
  text: [
    `Open this link to sign in:\n${link}`,
    `Or type this code in the app: ${code}`,
    `Either works once, for ${LIMITS.signInLinkMinutes} minutes. If you did not ask for this, you can ignore it.`,
  ].join('\n\n'),
});

export const invitationMail = (to: string, link: string, startupName: string | null): Mail => ({
  to,
  subject: 'Your invitation to Founder Video',
  text: [
    startupName
      ? `You are invited to Founder Video as a founder of ${startupName}. There you approve its profile before it goes live, post updates and answer messages.`
      : 'You are invited to join the staff of Founder Video.',
    `Open this link to create your account:\n${link}`,
    `It works once, for ${LIMITS.invitationDays} days.`,
  ].join('\n\n'),
});

/** Quotes nothing that the applicant typed, since anyone can type any address. */
export const applicationReceivedMail = (to: string): Mail => ({
  to,
  subject: 'We received your application',
  text: [
    'Thank you for applying to Founder Video.',
    'When our team starts its review, you will get an invitation to the app at this address. Your profile goes live only after you approve its final version.',
    'If you did not apply, you can ignore this.',
  ].join('\n\n'),
});
