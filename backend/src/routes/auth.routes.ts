import * as auth from '../controllers/auth.controller';
import { anyone, membersEvenSuspended } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const authEndpoints: Endpoint[] = [
  endpoint('signUp', anyone, auth.signUp, { limit: 'signUp' }),
  endpoint('signIn', anyone, auth.signIn, { limit: 'signIn' }),
  endpoint('requestLink', anyone, auth.requestLink, { limit: 'linkRequest' }),
  endpoint('signInWithLink', anyone, auth.signInWithLink, { limit: 'signIn' }),
  endpoint('signInWithCode', anyone, auth.signInWithCode, { limit: 'signIn' }),
  endpoint('signOut', membersEvenSuspended, auth.signOut),
  endpoint('endSignIn', anyone, auth.endSignIn),
];
