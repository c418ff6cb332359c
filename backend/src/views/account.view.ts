import type { Me, NotificationPrefs, RouteOutput, SignedIn } from '@founder-video/contract';
import type { NotificationPrefsRow, UserRow } from '../db/schema';
import type { NewSession } from '../services/session.service';
import type { LinkSession } from '../services/sign-in-link.service';

/** For the account's owner only. */
export const meView = (user: UserRow): Me => ({
  id: user.id,
  role: user.role,
  email: user.email ?? '',
  displayName: user.displayName,
  country: user.country,
  startupId: user.startupId,
  status: user.status,
  suspensionReason: user.suspensionReason,
});

export const signedInView = ({ token, user }: NewSession): SignedIn => ({
  token,
  user: meView(user),
});

export const linkSignedInView = (session: LinkSession): RouteOutput<'signInWithLink'> => ({
  ...signedInView(session),
  passwordReplaced: session.passwordReplaced,
});

export const notificationPrefsView = (prefs: NotificationPrefsRow): NotificationPrefs => ({
  newUpdate: prefs.newUpdate,
  commentReply: prefs.commentReply,
  newMessage: prefs.newMessage,
  featured: prefs.featured,
  productNews: prefs.productNews,
});
