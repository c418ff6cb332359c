import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import type { ProfileDraft } from '@/hooks/useProfileDraft';
import { PART_LABELS, type Part, type TypedProfile } from '@/utils/profileDraft';

const asText = (value: TypedProfile[Part]) =>
  typeof value === 'string' ? value : value.map((row) => Object.values(row).join(' · ')).join('\n');

/** Both versions of a part that two people changed at once. */
export function ConflictCard({ draft, part }: { draft: ProfileDraft; part: Part }) {
  const title = `Someone else also changed “${PART_LABELS[part]}”`;
  const versions = [
    { keep: 'theirs', label: 'Theirs', value: draft.saved[part] },
    { keep: 'mine', label: 'Mine', value: draft.values[part] },
  ] as const;
  return (
    <Card role="group" aria-label={title} className="gap-3 border-warning">
      <Text weight="bold">{title}</Text>
      {versions.map(({ keep, label, value }) => (
        <View key={keep} className="gap-1 rounded-control bg-raised p-3">
          <Text variant="detail" weight="semibold" tone="muted">
            {label}
          </Text>
          <Text variant="small" selectable>
            {asText(value) || 'Empty'}
          </Text>
          <Button
            label={`Keep ${keep}`}
            variant="secondary"
            size="sm"
            className="mt-1 self-start"
            onPress={() => draft.resolve(part, keep)}
          />
        </View>
      ))}
    </Card>
  );
}
