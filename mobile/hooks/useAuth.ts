import {
  isAdult,
  routes,
  signUpSchema,
  WORDING,
  type RouteOutput,
  type SignedIn,
} from '@founder-video/contract';
import { api } from '@/services/api';
import { startSession } from '@/store/session';
import { toCalendarDate } from '@/utils/dates';
import { useServerForm, type FormOf } from './useServerForm';

export type LinkSignIn = RouteOutput<'signInWithLink'>;

/** The server decides; asking here first keeps a minor's details from being sent at all. */
export const adultBirthDateSchema = signUpSchema.shape.birthDate.refine(
  (birthDate) => isAdult(birthDate, toCalendarDate(new Date())),
  WORDING.underAge,
);

export function useSignUpForm(): FormOf<typeof signUpSchema> {
  return useServerForm({
    schema: signUpSchema.extend({ birthDate: adultBirthDateSchema }),
    defaultValues: { email: '', password: '', birthDate: '', country: '' },
    send: (body) => api('signUp', { body }).then(startSession),
  });
}

export function useSignInForm(): FormOf<typeof routes.signIn.body> {
  return useServerForm({
    schema: routes.signIn.body,
    defaultValues: { email: '', password: '' },
    send: (body) => api('signIn', { body }).then(startSession),
  });
}

export function useLinkRequestForm(
  email: string,
  onSent: (email: string) => void,
): FormOf<typeof routes.requestLink.body> {
  return useServerForm({
    schema: routes.requestLink.body,
    defaultValues: { email },
    send: (body) => api('requestLink', { body }).then(() => onSent(body.email)),
  });
}

export function useCodeForm(
  email: string,
  onAccepted: (signIn: LinkSignIn) => void,
): FormOf<typeof routes.signInWithCode.body> {
  return useServerForm({
    schema: routes.signInWithCode.body,
    defaultValues: { email, code: '' },
    send: (body) => api('signInWithCode', { body }).then(onAccepted),
  });
}

/** Runs between a link's sign-in and the start of its session, so it names the token itself. */
export function useNewPasswordForm(
  { token }: SignedIn,
  onSaved: () => void,
): FormOf<typeof routes.setPassword.body> {
  return useServerForm({
    schema: routes.setPassword.body,
    defaultValues: { password: '' },
    send: (body) => api('setPassword', { body }, { token }).then(onSaved),
  });
}
