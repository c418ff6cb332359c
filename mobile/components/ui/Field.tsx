import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/design/cn';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export function fieldBox({ error, focused }: { error?: unknown; focused?: boolean }): string {
  return cn(
    'min-h-12 flex-row items-center rounded-control border border-line bg-raised',
    focused && 'border-accent',
    Boolean(error) && 'border-danger',
  );
}

/** The label above an input, and the error or hint below it. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  counter,
  className,
  children,
}: PropsWithChildren<
  FieldProps & { hideLabel?: boolean; counter?: ReactNode; className?: string }
>) {
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && (
        <Text aria-hidden variant="small" weight="semibold" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error || hint || counter ? (
        <View className="flex-row justify-end gap-3">
          {error ? (
            <Text role="alert" aria-live="polite" variant="small" tone="danger" className="flex-1">
              {error}
            </Text>
          ) : hint ? (
            <Text variant="detail" tone="muted" className="flex-1">
              {hint}
            </Text>
          ) : null}
          {counter}
        </View>
      ) : null}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({ text, placeholder, icon, onPress, ...field }: PickerFieldProps) {
  return (
    <Field {...field}>
      <Tap
        aria-label={`${field.label}: ${text ?? placeholder}`}
        onPress={onPress}
        className={cn(fieldBox(field), 'gap-2 px-3.5 py-2')}
      >
        <Text tone={text ? 'ink' : 'muted'} className="flex-1">
          {text ?? placeholder}
        </Text>
        <Icon name={icon} tone="muted" />
      </Tap>
    </Field>
  );
}
