import { acceptInvitationSchema, type RouteOutput } from '@founder-video/contract';
import { router } from 'expo-router';
import { api } from '@/services/api';
import { startSession } from '@/store/session';
import { adultBirthDateSchema } from './useAuth';
import { useServerForm, type FormOf } from './useServerForm';

export type Invitation = RouteOutput<'readInvitation'>;

const detailsSchema = acceptInvitationSchema
  .omit({ token: true })
  .extend({ birthDate: adultBirthDateSchema });

export function useInvitationForm(
  token: string,
  { email, needsAnotherAddress }: Invitation,
): FormOf<typeof detailsSchema> {
  return useServerForm({
    schema: detailsSchema,
    defaultValues: {
      displayName: '',
      email: needsAnotherAddress ? '' : email,
      password: '',
      birthDate: '',
      country: '',
    },
    async send(details) {
      await startSession(await api('acceptInvitation', { body: { ...details, token } }));
      router.replace('/');
    },
  });
}
