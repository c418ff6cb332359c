import { useState } from 'react';
import { View } from 'react-native';
import { useColors, useScheme } from '@/design/theme';
import { fonts } from '@/design/tokens';
import { EARLIEST_DATE } from '@/utils/dates';
import type { DateFieldProps } from './DateField';
import { Field, fieldBox } from './Field';

/** The phone's date picker draws nothing in a browser, which has its own. */
export function DateField({
  value,
  onChange,
  latest = '9999-12-31',
  label,
  error,
  hint,
}: DateFieldProps) {
  const [focused, setFocused] = useState(false);
  const { ink, muted } = useColors();
  return (
    <Field label={label} error={error} hint={hint}>
      <View className={fieldBox({ error, focused })}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          min={EARLIEST_DATE}
          max={latest}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            padding: '11px 14px',
            background: 'none',
            outline: 'none',
            font: `16px ${fonts.regular}`,
            color: value || focused ? ink : muted,
            colorScheme: useScheme(),
          }}
        />
      </View>
    </Field>
  );
}
