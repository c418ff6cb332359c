import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import {
  Button,
  ErrorState,
  FormField,
  Header,
  Notice,
  Screen,
  SkeletonRows,
  SubmitButton,
} from '@/components/ui';
import { useInvitationForm, type Invitation } from '@/hooks/useInvitation';
import { useRouteMutation } from '@/hooks/useRouteQuery';
import { isTemporary, messageOf } from '@/services/apiError';
import { useSession } from '@/store/session';
import { BirthDateField, CountryField, EmailField, PasswordField } from './AccountFields';
import { AuthLayout } from './AuthLayout';
import { PromptScreen } from './PromptScreen';

function InvitationForm({ token, invitation }: { token: string; invitation: Invitation }) {
  const current = useSession((session) => session.user);
  const form = useInvitationForm(token, invitation);
  const { control } = form;
  const { email, startupName, needsAnotherAddress } = invitation;
  return (
    <AuthLayout
      title={startupName ? `Join as a founder of ${startupName}` : 'Join the platform team'}
      description={
        startupName
          ? 'Create your account to approve the profile, post updates and answer messages.'
          : 'Create your account to review startups and handle reports.'
      }
    >
      {current && !form.isSending && (
        <Notice>{`You're signed in as ${current.email}. Creating this account signs that one out.`}</Notice>
      )}
      {needsAnotherAddress && (
        <Notice tone="warning" title="Use another email address">
          {`${email} already has an account, which stays as it is.`}
        </Notice>
      )}
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        hint="Shown with what you write."
      />
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" isNew />
      <BirthDateField control={control} name="birthDate" />
      <CountryField control={control} name="country" />
      <SubmitButton form={form} label="Create account" className="mt-2" />
    </AuthLayout>
  );
}

export function InvitationScreen() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // Not a cached query: asking again would replace a half-filled form.
  const { data, error, variables, mutate: read } = useRouteMutation('readInvitation');
  useEffect(() => read({ body: { token } }), [read, token]);

  if (data && variables.body.token === token) {
    return <InvitationForm key={token} token={token} invitation={data} />;
  }
  if (error && !isTemporary(error)) {
    return (
      <PromptScreen
        icon="unlink-outline"
        title="This invitation doesn't work"
        message={messageOf(error)}
      >
        <Button label="Open the app" onPress={() => router.replace('/')} />
      </PromptScreen>
    );
  }
  return (
    <Screen header={<Header back />}>
      {error ? (
        <ErrorState message={messageOf(error)} onRetry={() => read({ body: { token } })} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
