import * as auth from '../services/auth.service';
import { endSession } from '../services/session.service';
import * as links from '../services/sign-in-link.service';
import { linkSignedInView, signedInView } from '../views/account.view';
import type { Handler, PublicHandler } from './handler';

export const signUp: PublicHandler<'signUp'> = async ({ ctx, body }) =>
  signedInView(await auth.signUp(ctx, body));

export const signIn: PublicHandler<'signIn'> = async ({ ctx, body }) =>
  signedInView(await auth.signIn(ctx, body.email, body.password));

export const requestLink: PublicHandler<'requestLink'> = ({ ctx, body }) =>
  links.requestLink(ctx, body.email);

export const signInWithLink: PublicHandler<'signInWithLink'> = async ({ ctx, body }) =>
  linkSignedInView(await links.signInWithToken(ctx, body.token));

export const signInWithCode: PublicHandler<'signInWithCode'> = async ({ ctx, body }) =>
  linkSignedInView(await links.signInWithCode(ctx, body.email, body.code));

export const signOut: Handler<'signOut'> = ({ ctx, viewer }) => endSession(ctx, viewer.sessionId);

export const endSignIn: PublicHandler<'endSignIn'> = ({ ctx, body }) => endSession(ctx, body.sid);
