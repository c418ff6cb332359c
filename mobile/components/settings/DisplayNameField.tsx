import { LIMITS } from '@founder-video/contract';
import { FormField } from '@/components/ui';
import type { ServerForm } from '@/hooks/useServerForm';

type Named = { displayName: string };

interface DisplayNameFieldProps {
  form: ServerForm<Named, Named>;
  onSubmitEditing?: () => void;
}

export function DisplayNameField({ form, onSubmitEditing }: DisplayNameFieldProps) {
  return (
    <FormField
      control={form.control}
      name="displayName"
      label="Display name"
      limit={LIMITS.displayName}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={onSubmitEditing}
    />
  );
}
