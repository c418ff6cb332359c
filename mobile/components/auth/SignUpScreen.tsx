import { router } from 'expo-router';
import { Button, SubmitButton } from '@/components/ui';
import { useSignUpForm } from '@/hooks/useAuth';
import { BirthDateField, CountryField, EmailField, PasswordField } from './AccountFields';
import { AuthLayout } from './AuthLayout';

export function SignUpScreen() {
  const form = useSignUpForm();
  const { control } = form;
  return (
    <AuthLayout
      title="Create your account"
      description="No name needed. Founders see only “Investor” and your country."
    >
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={control} name="password" isNew />
      <BirthDateField control={control} name="birthDate" />
      <CountryField control={control} name="country" />
      <SubmitButton form={form} label="Create account" className="mt-2" />
      <Button
        label="How your privacy works"
        variant="ghost"
        size="sm"
        onPress={() => router.push('/privacy')}
      />
    </AuthLayout>
  );
}
