import { LIMITS } from '@founder-video/contract';
import { useState } from 'react';
import { Button, FormField, Notice, SubmitButton } from '@/components/ui';
import { useCodeForm, useLinkRequestForm, type LinkSignIn } from '@/hooks/useAuth';
import { useRouteMutation, useRouteQuery } from '@/hooks/useRouteQuery';
import { messageOf } from '@/services/apiError';
import { toast } from '@/store/overlay';
import { startSession } from '@/store/session';
import { useTypedEmail } from '@/store/typedEmail';
import { EmailField } from './AccountFields';
import { AuthLayout } from './AuthLayout';
import { NewPasswordStep } from './NewPasswordStep';

export function EmailLinkScreen() {
  const email = useTypedEmail((typed) => typed.email);
  const [isSent, setIsSent] = useState(false);
  const [signIn, setSignIn] = useState<LinkSignIn>();

  function showCodeStep(sentTo: string) {
    useTypedEmail.setState({ email: sentTo });
    setIsSent(true);
  }

  if (signIn) return <NewPasswordStep signIn={signIn} onDone={() => void startSession(signIn)} />;
  if (isSent)
    return <CodeStep email={email} onAccepted={setSignIn} onBack={() => setIsSent(false)} />;
  return <AddressStep email={email} onSent={showCodeStep} />;
}

function AddressStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const form = useLinkRequestForm(email, onSent);
  return (
    <AuthLayout
      title="Sign in by email"
      description="We'll send a link and a code. Either one signs you in, and lets you choose a new password."
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send link" className="mt-2" />
    </AuthLayout>
  );
}

interface CodeStepProps {
  email: string;
  onAccepted: (signIn: LinkSignIn) => void;
  onBack: () => void;
}

function CodeStep({ email, onAccepted, onBack }: CodeStepProps) {
  const form = useCodeForm(email, onAccepted);
  const about = useRouteQuery('about');
  const resend = useRouteMutation('requestLink', {
    onSuccess: () => toast('Sent again.'),
    onError: (error) => toast(messageOf(error)),
  });
  return (
    <AuthLayout
      title="Check your email"
      description={`If ${email} has an account, a link is on its way. Open it, or type its code here. It works once, for ${LIMITS.signInLinkMinutes} minutes.`}
      onBack={onBack}
    >
      {about.data?.demo && (
        <Notice>The demo sends no mail. Look in the outbox folder of its data directory.</Notice>
      )}
      <FormField
        control={form.control}
        name="code"
        label="Code"
        placeholder="8 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Continue" className="mt-2" />
      <Button
        label="Send again"
        variant="ghost"
        loading={resend.isPending}
        onPress={() => resend.mutate({ body: { email } })}
      />
    </AuthLayout>
  );
}
