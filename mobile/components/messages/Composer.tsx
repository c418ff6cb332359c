import { LIMITS, type Thread } from '@founder-video/contract';
import { View } from 'react-native';
import { IconButton, SendBar } from '@/components/ui';
import { useComposing } from '@/hooks/useMessageDraft';
import { QuoteBlock } from './QuoteBlock';

export function Composer({ thread }: { thread: Thread }) {
  const { draft, change, canSend, send } = useComposing(thread);

  return (
    <>
      {draft.quote && (
        <View className="flex-row items-center rounded-control bg-raised py-2 pl-3">
          <QuoteBlock quote={draft.quote} lines={2} className="flex-1" />
          <IconButton
            icon="close"
            label="Remove quote"
            variant="plain"
            tone="muted"
            onPress={() => change({ quote: undefined })}
          />
        </View>
      )}
      <SendBar
        label="Write a message"
        placeholder={draft.quote ? 'Ask about this' : 'Write a message'}
        value={draft.text}
        onChangeText={(text) => change({ text })}
        limit={LIMITS.message}
        canSend={canSend}
        onSend={() => void send()}
      />
    </>
  );
}
