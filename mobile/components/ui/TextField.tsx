import { textLength } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { cn } from '@/design/cn';
import { Field, fieldBox, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Shows a counter. Longer text is marked rather than cut, so a paste loses nothing. */
  limit?: number;
  hideLabel?: boolean;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  limit,
  secureTextEntry,
  className,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const length = limit ? textLength(input.value ?? '') : 0;
  const tooLong = limit !== undefined && length > limit;

  const counter = limit ? (
    <Text variant="detail" tone={tooLong ? 'danger' : 'muted'}>
      {`${length} / ${limit}`}
    </Text>
  ) : null;

  return (
    <Field {...{ label, hideLabel, error, hint, counter, className }}>
      <View className={fieldBox({ error: error || tooLong, focused })}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error) || tooLong}
          secureTextEntry={secureTextEntry && !revealed}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={cn('px-3.5', input.multiline && 'max-h-60 min-h-28 leading-6')}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            variant="plain"
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}
