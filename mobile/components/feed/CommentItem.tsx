import { COMMENT_LABELS, type Comment } from '@founder-video/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { OutboxStatus } from '@/components/data/OutboxStatus';
import { Avatar, Badge, IconButton, LinkedText, Tap, Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { useUser } from '@/store/session';
import type { CommentRow, UnsentComment } from '@/utils/commentRows';
import { timeAgo } from '@/utils/dates';

interface FrameProps {
  author: string;
  isFounder: boolean;
  isReply: boolean;
  onLongPress?: () => void;
  trailing?: ReactNode;
}

/** Every investor has the same plain avatar, so that none can be followed from update to update. */
function Frame({
  author,
  isFounder,
  isReply,
  onLongPress,
  trailing,
  children,
}: PropsWithChildren<FrameProps>) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      className={cn('flex-row gap-3 pl-4 pr-2', isReply ? 'pl-[60px]' : 'pt-2')}
    >
      <Avatar icon={isFounder ? 'rocket-outline' : undefined} size={isReply ? 28 : 32} />
      <View className="flex-1 pr-2">
        <View className="min-h-7 flex-row flex-wrap content-center items-center gap-x-2 pr-9">
          <Text variant="small" weight="bold" className="shrink">
            {author}
          </Text>
          {isFounder && <Badge label={COMMENT_LABELS.founder} />}
        </View>
        {children}
      </View>
      {trailing}
    </Pressable>
  );
}

export function UnsentItem({ entry, isReply }: { entry: UnsentComment; isReply: boolean }) {
  return (
    <Frame author={COMMENT_LABELS.own} isFounder={useUser().role === 'founder'} isReply={isReply}>
      <Text variant="small" tone="secondary" selectable>
        {entry.input.body.text}
      </Text>
      <View className="min-h-11 justify-center py-2">
        <OutboxStatus entry={entry} />
      </View>
    </Frame>
  );
}

interface CommentItemProps {
  row: Exclude<CommentRow, { kind: 'more' }>;
  onMenu: (comment: Comment) => void;
  /** Left out for someone who may only read. */
  onReply?: (comment: Comment) => void;
}

export function CommentItem({ row, onMenu, onReply }: CommentItemProps) {
  if (row.kind === 'unsent') return <UnsentItem entry={row.entry} isReply={row.isReply} />;
  if (row.kind === 'gone') {
    return (
      <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
        <Avatar icon="eye-off-outline" size={32} />
        <Text variant="small" tone="muted" className="flex-1">
          This comment is not available.
        </Text>
      </View>
    );
  }

  const { comment } = row;
  const whose = comment.mine ? 'your comment' : `${comment.author}'s comment`;
  return (
    <Frame
      author={comment.author}
      isFounder={comment.isFounder}
      isReply={row.isReply}
      onLongPress={() => onMenu(comment)}
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${whose}`}
          variant="plain"
          tone="muted"
          onPress={() => onMenu(comment)}
          className={cn('absolute right-2', row.isReply ? '-top-2' : 'top-0')}
        />
      }
    >
      <LinkedText variant="small" tone="secondary">
        {comment.text}
      </LinkedText>
      <View className="min-h-11 flex-row flex-wrap content-center items-center">
        <Text variant="detail" tone="muted">
          {timeAgo(comment.createdAt)}
        </Text>
        {onReply && (
          <Tap
            aria-label={`Reply to ${whose}`}
            onPress={() => onReply(comment)}
            className="min-h-11 justify-center px-4"
          >
            <Text variant="detail" weight="semibold" tone="accent">
              Reply
            </Text>
          </Tap>
        )}
      </View>
    </Frame>
  );
}
