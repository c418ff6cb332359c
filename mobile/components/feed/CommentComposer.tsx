import { commentTextSchema, LIMITS } from '@founder-video/contract';
import type { Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon, IconButton, SendBar, Text } from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';
import { useUser } from '@/store/session';

export interface ReplyTarget {
  id: string;
  author: string;
}

interface CommentComposerProps {
  updateId: string;
  inputRef: Ref<TextInput>;
  replyTo: ReplyTarget | null;
  onCancelReply: () => void;
  onSend: (text: string) => void;
}

export function CommentComposer({
  updateId,
  inputRef,
  replyTo,
  onCancelReply,
  onSend,
}: CommentComposerProps) {
  const [text, setText, clear] = useDraft(`comment:${updateId}`, '');
  const isInvestor = useUser().role === 'investor';
  const checked = commentTextSchema.safeParse(text);

  function send() {
    if (!checked.success) return;
    onSend(checked.data);
    clear();
  }

  return (
    <>
      {replyTo && (
        <View className="-my-2 flex-row items-center gap-2">
          <Icon name="return-down-forward" size={16} tone="muted" />
          <Text variant="small" tone="secondary" numberOfLines={1} className="flex-1">
            Replying to {replyTo.author}
          </Text>
          <IconButton icon="close" label="Cancel reply" variant="plain" onPress={onCancelReply} />
        </View>
      )}
      {isInvestor && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="eye-off-outline" size={14} tone="muted" />
          <Text variant="detail" tone="muted" className="flex-1">
            Others see a number, never your name.
          </Text>
        </View>
      )}
      <SendBar
        ref={inputRef}
        label="Write a comment"
        value={text}
        onChangeText={setText}
        limit={LIMITS.comment}
        canSend={checked.success}
        onSend={send}
      />
    </>
  );
}
