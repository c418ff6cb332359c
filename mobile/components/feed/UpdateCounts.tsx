import type { Update } from '@founder-video/contract';
import { View } from 'react-native';
import { OutboxStatus } from '@/components/data/OutboxStatus';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import { setLiked, useQueuedLike, useWithUnsent } from '@/hooks/useUpdates';
import { useUser } from '@/store/session';

interface CountProps {
  icon: IconName;
  count: number;
  noun: string;
  isOn?: boolean;
  action?: { name: string; onPress: () => void };
}

function Count({ icon, count, noun, isOn, action }: CountProps) {
  const figure = count.toLocaleString('en');
  const amount = `${figure} ${noun}${count === 1 ? '' : 's'}`;
  const tone = isOn ? 'accent' : 'secondary';
  const className = 'min-h-11 min-w-16 flex-row items-center gap-1.5 pr-4';
  const contents = (
    <>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="small" weight="semibold" tone={tone}>
        {figure}
      </Text>
    </>
  );
  return action ? (
    <Tap aria-label={`${action.name}, ${amount}`} onPress={action.onPress} className={className}>
      {contents}
    </Tap>
  ) : (
    <View accessible role="img" aria-label={amount} className={className}>
      {contents}
    </View>
  );
}

export function UpdateCounts({ update, onOpen }: { update: Update; onOpen?: () => void }) {
  const { liked, likeCount, commentCount } = useWithUnsent(update);
  const queuedLike = useQueuedLike(update.id);
  const like = { name: liked ? 'Unlike' : 'Like', onPress: () => setLiked(update.id, !liked) };
  return (
    <View className="flex-row flex-wrap items-center">
      <Count
        icon={liked ? 'heart' : 'heart-outline'}
        count={likeCount}
        noun="like"
        isOn={liked}
        action={useUser().role === 'investor' ? like : undefined}
      />
      <Count
        icon="chatbubble-outline"
        count={commentCount}
        noun="comment"
        action={onOpen && { name: 'Open comments', onPress: onOpen }}
      />
      {queuedLike && <OutboxStatus entry={queuedLike} />}
    </View>
  );
}
