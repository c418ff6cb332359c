import { z } from 'zod';
import { ROLES } from './account';
import { signedInSchema, signUpSchema } from './auth';
import { emailSchema, idParams, idSchema, requiredText, secretSchema } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';

const token = secretSchema('This link is incomplete.');

export const acceptInvitationSchema = signUpSchema.extend({
  token,
  displayName: requiredText('Your name', LIMITS.displayName),
});

export const invitationRoutes = {
  readInvitation: {
    method: 'post',
    path: '/invitations/read',
    summary: 'See what a mailed invitation is for, without using it up',
    body: z.object({ token }),
    response: z.object({
      email: z.string(),
      role: z.enum(ROLES),
      startupName: z.string().nullable(),
      /** The invited address has an account, and an account never changes its role. */
      needsAnotherAddress: z.boolean(),
    }),
  },
  acceptInvitation: {
    method: 'post',
    path: '/invitations/accept',
    summary: 'Create the founder or staff account that an invitation offers',
    body: acceptInvitationSchema,
    response: signedInSchema,
    status: 201,
  },
  inviteFounder: {
    method: 'post',
    path: '/staff/startups/:id/invitations',
    summary: 'Invite a co-founder, or send their invitation again',
    params: idParams,
    body: z.object({ email: emailSchema }),
  },
  cancelInvitation: {
    method: 'delete',
    path: '/staff/invitations/:id',
    summary: "Cancel a founder's invitation",
    params: idParams,
  },
  removeFounder: {
    method: 'delete',
    path: '/staff/startups/:id/founders/:founderId',
    summary: 'Take a founder off a team',
    params: idParams.extend({ founderId: idSchema }),
  },
} satisfies RouteTable;
