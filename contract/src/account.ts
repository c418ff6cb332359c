import { z } from 'zod';
import { idSchema, optionalText, requiredText, secretSchema, textLength } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';
import { WORDING } from './wording';

export const ROLES = ['investor', 'founder', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const USER_STATUSES = ['active', 'suspended', 'closing'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const newPasswordSchema = secretSchema('Enter a password.')
  .refine(
    (password) => textLength(password) >= LIMITS.passwordMinLength,
    `A password needs at least ${LIMITS.passwordMinLength} characters.`,
  )
  // bcrypt would silently ignore the rest.
  .refine(
    (password) => new TextEncoder().encode(password).length <= LIMITS.passwordMaxBytes,
    `A password can be at most ${LIMITS.passwordMaxBytes} bytes long.`,
  );

export const meSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  email: z.string(),
  displayName: z.string(),
  country: z.string(),
  startupId: idSchema.nullable(),
  status: z.enum(USER_STATUSES),
  suspensionReason: z.string().nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const accountRoutes = {
  getMe: { method: 'get', path: '/me', summary: 'Your account', response: meSchema },
  updateMe: {
    method: 'patch',
    path: '/me',
    summary: 'Change your display name',
    body: z.object({ displayName: optionalText('A display name', LIMITS.displayName) }),
    response: meSchema,
  },
  setPassword: {
    method: 'put',
    path: '/me/password',
    summary: 'Set a new password just after signing in by link; signs out other devices',
    body: z.object({ password: newPasswordSchema }),
  },
  exportData: {
    method: 'get',
    path: '/me/export',
    summary: 'Everything stored about you',
    response: z.record(z.string(), z.unknown()),
  },
  closeAccount: {
    method: 'post',
    path: '/me/close',
    summary: 'Close your account for good',
    body: z.object({
      confirm: requiredText('The confirmation', LIMITS.shortText).refine(
        (typed): boolean => typed === WORDING.closeConfirmation,
        `Type ${WORDING.closeConfirmation} to confirm.`,
      ),
    }),
  },
} satisfies RouteTable;
