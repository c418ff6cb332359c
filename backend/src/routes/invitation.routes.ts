import * as invitations from '../controllers/invitation.controller';
import { anyone, staff } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const invitationEndpoints: Endpoint[] = [
  endpoint('readInvitation', anyone, invitations.read, { limit: 'signIn' }),
  endpoint('acceptInvitation', anyone, invitations.accept, { limit: 'signUp' }),
  endpoint('inviteFounder', staff, invitations.inviteFounder),
  endpoint('cancelInvitation', staff, invitations.cancel),
  endpoint('removeFounder', staff, invitations.removeFounder),
];
