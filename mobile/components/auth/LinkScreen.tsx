import { router, useLocalSearchParams } from 'expo-router';
import { Button, Notice } from '@/components/ui';
import { useRouteMutation } from '@/hooks/useRouteQuery';
import { isTemporary, messageOf } from '@/services/apiError';
import { startSession, useSession } from '@/store/session';
import { NewPasswordStep } from './NewPasswordStep';
import { PromptScreen } from './PromptScreen';

export function LinkScreen() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return <LinkSteps key={token} token={token} />;
}

/** The link is used up by a tap, never on load: mail scanners open links and run their scripts. */
function LinkSteps({ token }: { token: string }) {
  const current = useSession((session) => session.user);
  const { data: signIn, error, isPending, mutate } = useRouteMutation('signInWithLink');

  if (signIn) {
    return (
      <NewPasswordStep
        signIn={signIn}
        onDone={() => void startSession(signIn).then(() => router.replace('/'))}
      />
    );
  }
  if (!token || (error && !isTemporary(error))) {
    return (
      <PromptScreen
        back
        icon="unlink-outline"
        title="This link doesn't work"
        message={error ? messageOf(error) : 'Part of it is missing. Open it again from the email.'}
      >
        {current ? (
          <Button label="Back to the app" onPress={() => router.replace('/')} />
        ) : (
          <Button label="Get a new link" onPress={() => router.replace('/email-link')} />
        )}
      </PromptScreen>
    );
  }
  return (
    <PromptScreen
      back
      icon="mail-open-outline"
      title="Finish signing in"
      message="Continue only if you asked for this link yourself."
    >
      {current && (
        <Notice>{`You're signed in as ${current.email}. A link for another account signs this one out.`}</Notice>
      )}
      {error && <Notice tone="danger">{messageOf(error)}</Notice>}
      <Button label="Continue" loading={isPending} onPress={() => mutate({ body: { token } })} />
    </PromptScreen>
  );
}
