import * as invitations from '../services/invitation.service';
import * as team from '../services/team.service';
import { signedInView } from '../views/account.view';
import { invitationView } from '../views/invitation.view';
import type { Handler, PublicHandler } from './handler';

export const read: PublicHandler<'readInvitation'> = async ({ ctx, body }) =>
  invitationView(await invitations.readInvitation(ctx, body.token));

export const accept: PublicHandler<'acceptInvitation'> = async ({ ctx, body }) =>
  signedInView(await invitations.acceptInvitation(ctx, body));

export const inviteFounder: Handler<'inviteFounder'> = ({ ctx, viewer, params, body }) =>
  team.inviteCoFounder(ctx, viewer, params.id, body.email);

export const cancel: Handler<'cancelInvitation'> = ({ ctx, viewer, params }) =>
  team.cancelInvitation(ctx, viewer, params.id);

export const removeFounder: Handler<'removeFounder'> = ({ ctx, viewer, params }) =>
  team.removeFounder(ctx, viewer, params.id, params.founderId);
