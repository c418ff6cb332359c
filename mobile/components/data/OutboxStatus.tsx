import { WORDING } from '@founder-video/contract';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { discardEntry, retryEntry, type OutboxEntry } from '@/services/outbox';

/** Says that an entry is on its way, or why it was refused and what can be done about it. */
export function OutboxStatus({ entry }: { entry: Pick<OutboxEntry, 'id' | 'refusal'> }) {
  if (entry.refusal === null) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon name="time-outline" size={12} tone="muted" />
        <Text variant="detail" tone="muted">
          {WORDING.pending}
        </Text>
      </View>
    );
  }
  return (
    <View role="alert" className="gap-1">
      <View className="flex-row items-center gap-1">
        <Icon name="alert-circle" size={14} tone="danger" />
        <Text variant="detail" weight="bold" tone="danger">
          Not sent
        </Text>
      </View>
      <Text variant="detail" tone="secondary">
        {entry.refusal}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Retry" variant="secondary" size="sm" onPress={() => retryEntry(entry.id)} />
        <Button
          label="Discard"
          variant="dangerGhost"
          size="sm"
          onPress={() => discardEntry(entry.id)}
        />
      </View>
    </View>
  );
}
