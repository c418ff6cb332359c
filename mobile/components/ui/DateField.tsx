import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useScheme } from '@/design/theme';
import { EARLIEST_DATE, longDate, toCalendarDate, toDate } from '@/utils/dates';
import { Button } from './Button';
import { PickerField, type FieldProps } from './Field';
import { Sheet } from './Sheet';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (value: string) => void;
  /** The last date that can be picked. */
  latest?: string;
  /** Where the picker opens while the field is empty; today otherwise. */
  openAt?: string;
}

export function DateField({ value, onChange, latest, openAt, ...field }: DateFieldProps) {
  const scheme = useScheme();
  const [open, setOpen] = useState(false);
  const [turnedTo, setTurnedTo] = useState(() => new Date());
  const picker = {
    mode: 'date',
    display: 'spinner',
    minimumDate: toDate(EARLIEST_DATE),
    maximumDate: latest ? toDate(latest) : undefined,
  } as const;

  function openPicker() {
    Keyboard.dismiss();
    const start = toDate(value || openAt || toCalendarDate(new Date()));
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...picker,
        value: start,
        onValueChange: (_, date) => onChange(toCalendarDate(date)),
      });
    } else {
      setTurnedTo(start);
      setOpen(true);
    }
  }

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        text={value ? longDate(value) : undefined}
        placeholder="Choose a date"
        onPress={openPicker}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title={field.label}>
        <DateTimePicker
          {...picker}
          value={turnedTo}
          themeVariant={scheme}
          onValueChange={(_, date) => setTurnedTo(date)}
          style={{ alignSelf: 'center' }}
        />
        <Button
          label="Done"
          onPress={() => {
            onChange(toCalendarDate(turnedTo));
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
