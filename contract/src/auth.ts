import { z } from 'zod';
import { meSchema, newPasswordSchema } from './account';
import { calendarDate, countrySchema, emailSchema, idSchema, secretSchema } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';

/** Both dates are `YYYY-MM-DD`. Someone born on 29 February comes of age on 1 March. */
export const isAdult = (birthDate: string, today: string): boolean =>
  `${Number(birthDate.slice(0, 4)) + LIMITS.minimumAge}${birthDate.slice(4)}` <= today &&
  birthDate < today;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  birthDate: calendarDate('Enter your birth date.'),
  country: countrySchema,
});

export const signedInSchema = z.object({ token: z.string(), user: meSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const linkSignedInSchema = signedInSchema.extend({
  /** True on an account's first use of a link, after which its old password no longer works. */
  passwordReplaced: z.boolean(),
});

export const authRoutes = {
  signUp: {
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an investor account',
    body: signUpSchema,
    response: signedInSchema,
    status: 201,
  },
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in with a password',
    body: z.object({ email: emailSchema, password: secretSchema('Enter your password.') }),
    response: signedInSchema,
  },
  requestLink: {
    method: 'post',
    path: '/auth/link',
    summary: 'Mail a sign-in link and code; answers alike for an unknown address',
    body: z.object({ email: emailSchema }),
  },
  signInWithLink: {
    method: 'post',
    path: '/auth/link/token',
    summary: 'Sign in with the token of a mailed link',
    body: z.object({ token: secretSchema('This link is incomplete.') }),
    response: linkSignedInSchema,
  },
  signInWithCode: {
    method: 'post',
    path: '/auth/link/code',
    summary: 'Sign in with the mailed code',
    body: z.object({
      email: emailSchema,
      code: z
        .string({ error: 'Enter the code from the email.' })
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(/^\d{8}$/, 'The code has 8 digits.'),
    }),
    response: linkSignedInSchema,
  },
  signOut: { method: 'post', path: '/auth/sign-out', summary: 'End this sign-in' },
  endSignIn: {
    method: 'post',
    path: '/auth/end-sign-in',
    summary:
      'End a sign-in by the `sid` in its token, which a phone can keep in place of the token',
    body: z.object({ sid: idSchema }),
  },
} satisfies RouteTable;
