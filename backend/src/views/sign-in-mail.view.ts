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
