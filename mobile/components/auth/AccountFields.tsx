import { LIMITS } from '@founder-video/contract';
import { subYears } from 'date-fns/subYears';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { CountryPicker, DateField, FormField, type TextFieldProps } from '@/components/ui';
import { toCalendarDate } from '@/utils/dates';

/** Near most people's answer, so that the wheel needs few turns. */
const TYPICAL_AGE = 30;

interface AccountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
}

type TypedFieldProps<Values extends FieldValues, Output> = AccountFieldProps<Values, Output> &
  Partial<TextFieldProps>;

export function EmailField<Values extends FieldValues, Output>(
  props: TypedFieldProps<Values, Output>,
) {
  return (
    <FormField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="you@example.com"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: TypedFieldProps<Values, Output> & { isNew?: boolean }) {
  return (
    <FormField
      label="Password"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? `At least ${LIMITS.passwordMinLength} characters.` : undefined}
      {...props}
    />
  );
}

export function BirthDateField<Values extends FieldValues, Output>({
  control,
  name,
  hint = 'Only to check your age. Nobody else sees it.',
}: AccountFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const today = new Date();
  return (
    <DateField
      label="Birth date"
      value={field.value}
      onChange={field.onChange}
      latest={toCalendarDate(today)}
      openAt={toCalendarDate(subYears(today, TYPICAL_AGE))}
      hint={hint}
      error={fieldState.error?.message}
    />
  );
}

export function CountryField<Values extends FieldValues, Output>({
  control,
  name,
  hint = "This can't be changed later.",
}: AccountFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <CountryPicker
      label="Country"
      value={field.value}
      onChange={field.onChange}
      hint={hint}
      error={fieldState.error?.message}
    />
  );
}
