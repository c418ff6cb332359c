import { Button, Notice, SubmitButton } from '@/components/ui';
import { useNewPasswordForm, type LinkSignIn } from '@/hooks/useAuth';
import { PasswordField } from './AccountFields';
import { AuthLayout } from './AuthLayout';

export function NewPasswordStep({ signIn, onDone }: { signIn: LinkSignIn; onDone: () => void }) {
  const form = useNewPasswordForm(signIn, onDone);
  return (
    <AuthLayout
      back={false}
      title="Choose a new password"
      description={`You're signing in as ${signIn.user.email}. A new password signs out your other devices.`}
    >
      {signIn.passwordReplaced && (
        <Notice tone="warning">
          This was your first sign-in by email, so your old password no longer works. Choose a new
          one, or keep signing in by email.
        </Notice>
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save password" className="mt-2" />
      <Button label="Not now" variant="ghost" disabled={form.isSending} onPress={onDone} />
    </AuthLayout>
  );
}
