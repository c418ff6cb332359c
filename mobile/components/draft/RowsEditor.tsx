import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, IconButton, Text } from '@/components/ui';
import { confirm } from '@/store/overlay';

interface BoundField {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

interface RowsEditorProps<Row> {
  /** What one row is, such as "milestone". */
  noun: string;
  rows: Row[];
  blank: Row;
  limit: number;
  /** For rows that investors see in the order given. */
  movable?: boolean;
  onChange: (rows: Row[]) => void;
  errorAt: (path: string) => string | undefined;
  children: (bind: (key: keyof Row & string) => BoundField) => ReactNode;
}

export function RowsEditor<Row extends Record<keyof Row, string>>({
  noun,
  rows,
  blank,
  limit,
  movable,
  onChange,
  errorAt,
  children,
}: RowsEditorProps<Row>) {
  function splice(start: number, count: number, ...added: Row[]) {
    onChange([...rows.slice(0, start), ...added, ...rows.slice(start + count)]);
  }

  async function remove(row: Row, index: number) {
    const title = `Remove ${noun} ${index + 1}?`;
    const message = Object.values<string>(row).filter(Boolean).join(' · ').slice(0, 200);
    if (!message || (await confirm({ title, message, confirmLabel: 'Remove', danger: true }))) {
      splice(index, 1);
    }
  }

  return (
    <>
      {rows.map((row, index) => {
        const name = `${noun} ${index + 1}`;
        const title = name.charAt(0).toUpperCase() + name.slice(1);
        const above = rows[index - 1];
        return (
          <Card key={index} role="group" aria-label={title} className="gap-3 pt-1">
            <View className="-mb-2 -mr-3 flex-row items-center">
              <Text weight="bold" className="flex-1">
                {title}
              </Text>
              {movable && above && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  variant="plain"
                  tone="muted"
                  onPress={() => splice(index - 1, 2, row, above)}
                />
              )}
              <IconButton
                icon="trash-outline"
                label={`Remove ${name}`}
                variant="plain"
                tone="muted"
                onPress={() => void remove(row, index)}
              />
            </View>
            {children((key) => ({
              value: row[key],
              error: errorAt(`${index}.${key}`),
              onChangeText: (text) => splice(index, 1, { ...row, [key]: text }),
            }))}
          </Card>
        );
      })}
      <Button
        label={rows.length < limit ? `Add a ${noun}` : `The limit is ${limit}`}
        icon="add"
        variant="secondary"
        disabled={rows.length >= limit}
        onPress={() => onChange([...rows, blank])}
      />
    </>
  );
}
