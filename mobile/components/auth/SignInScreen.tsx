import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, Divider, SubmitButton, Text } from '@/components/ui';
import { useSignInForm } from '@/hooks/useAuth';
import { useTypedEmail } from '@/store/typedEmail';
import { EmailField, PasswordField } from './AccountFields';
import { AuthLayout } from './AuthLayout';

export function SignInScreen() {
  const form = useSignInForm();

  function askForLink() {
    useTypedEmail.setState({ email: form.getValues('email') });
    router.push('/email-link');
  }

  return (
    <AuthLayout title="Welcome back" description="Investors, founders and staff all sign in here.">
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Sign in" className="mt-2" />
      <View className="flex-row items-center gap-3 pt-2">
        <Divider className="flex-1" />
        <Text variant="small" tone="muted" className="shrink">
          Forgot your password?
        </Text>
        <Divider className="flex-1" />
      </View>
      <Button
        label="Email me a link"
        icon="mail-outline"
        variant="secondary"
        onPress={askForLink}
      />
    </AuthLayout>
  );
}
