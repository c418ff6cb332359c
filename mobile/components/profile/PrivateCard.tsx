import type { StartupCard } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { LevelBadge } from '@/components/stance/LevelBadge';
import { NoteField } from '@/components/stance/NoteField';
import { StarPicker } from '@/components/stance/Stars';
import { Button, Card, Icon, Sheet, Tap, Text } from '@/components/ui';
import { useStance } from '@/hooks/useStance';

const ROW = 'mx-4 min-h-12 flex-row items-center gap-2.5 border-t border-line py-2';

interface PrivateCardProps {
  startup: StartupCard;
  onOpenInterest: () => void;
}

/** What the investor holds on this startup. */
export function PrivateCard({ startup, onOpenInterest }: PrivateCardProps) {
  const { stance, change } = useStance(startup);
  const [isWriting, setIsWriting] = useState(false);
  const stopWriting = () => setIsWriting(false);

  return (
    <Card className="p-0">
      <View className="flex-row flex-wrap items-center justify-between px-2 py-2">
        <View className="py-1 pl-2">
          <Text variant="small" weight="bold">
            Your rating
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name="lock-closed" size={11} tone="muted" />
            <Text variant="detail" tone="muted">
              Only you see it
            </Text>
          </View>
        </View>
        <StarPicker stance={stance} change={change} size={26} />
      </View>
      {stance.level !== null && (
        <Tap onPress={onOpenInterest} className={ROW}>
          <Icon name="hand-left-outline" size={18} tone="muted" />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="small" tone="secondary">
              Your interest
            </Text>
            <LevelBadge {...stance} />
          </View>
        </Tap>
      )}
      <Tap
        aria-label={stance.note ? `Your private note: ${stance.note}` : 'Add a private note'}
        onPress={() => setIsWriting(true)}
        className={ROW}
      >
        <Icon name="create-outline" size={18} tone="muted" />
        <Text
          variant="small"
          tone={stance.note ? 'secondary' : 'muted'}
          numberOfLines={3}
          className="flex-1"
        >
          {stance.note || 'Add a private note'}
        </Text>
      </Tap>
      <Sheet
        visible={isWriting}
        onClose={stopWriting}
        title="Your note"
        description="Only you can see it. It is kept in My interests."
        footer={<Button label="Done" onPress={stopWriting} />}
      >
        <NoteField startup={startup} autoFocus />
      </Sheet>
    </Card>
  );
}
