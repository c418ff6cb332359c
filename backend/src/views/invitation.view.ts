import type { RouteOutput } from '@founder-video/contract';
import type { OpenInvitation } from '../services/invitation.service';

/** For the holder of the mailed token only. */
export const invitationView = (invitation: OpenInvitation): RouteOutput<'readInvitation'> => ({
  email: invitation.email,
  role: invitation.role,
  startupName: invitation.startupName,
  needsAnotherAddress: invitation.needsAnotherAddress,
});
