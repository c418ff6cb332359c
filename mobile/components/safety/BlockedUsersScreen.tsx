import type { Block, BlockOrigin } from '@founder-video/contract';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { PagedList } from '@/components/data/PagedList';
import { Avatar, Button, EmptyState, Header, Notice, Screen, Text } from '@/components/ui';
import type { IconName } from '@/components/ui';
import { useBlockList, useUnblock } from '@/hooks/useBlocks';
import { clockTime, shortDate } from '@/utils/dates';

const ORIGINS: Record<BlockOrigin, { label: string; icon: IconName }> = {
  conversation: { label: 'From a conversation', icon: 'chatbubbles-outline' },
  comment: { label: 'From a comment', icon: 'chatbubble-outline' },
  update: { label: 'From an update', icon: 'newspaper-outline' },
};

function BlockRow({ block }: { block: Block }) {
  const unblock = useUnblock();
  const { label, icon } = ORIGINS[block.origin];
  const when = `${shortDate(block.createdAt)}, ${clockTime(block.createdAt)}`;
  return (
    <View className="mx-4 flex-row items-center gap-3 border-b border-line py-3">
      <Avatar icon={icon} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text weight="semibold">{label}</Text>
          <Text variant="small" tone="muted">
            {when}
          </Text>
        </View>
        <Button
          label="Unblock"
          accessibilityHint={`${label}, ${when}`}
          variant="secondary"
          size="sm"
          onPress={() => void unblock(block.id)}
        />
      </View>
    </View>
  );
}

export function BlockedUsersScreen() {
  const blocks = useBlockList();
  return (
    <Screen header={<Header back title="Blocked users" />}>
      <OfflineBanner />
      <PagedList
        query={blocks}
        renderItem={({ item }: { item: Block }) => <BlockRow block={item} />}
        ListHeaderComponent={
          blocks.items.length > 0 ? (
            <Notice icon="eye-off-outline" className="mx-4 mb-1 mt-4">
              People stay anonymous here too, so each block shows only where and when you made it.
            </Notice>
          ) : null
        }
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="You can block someone from the menu of a conversation, a comment or an update."
          />
        }
      />
    </Screen>
  );
}
