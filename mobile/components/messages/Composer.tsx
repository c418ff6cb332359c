import { LIMITS, type Thread } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, Input, Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { useComposing } from '@/hooks/useMessageDraft';
import { QuoteBlock } from './QuoteBlock';

const COUNTER_FROM = LIMITS.message * 0.9;

/** Longer text is marked rather than cut, so a paste loses nothing. */
export function Composer({ thread }: { thread: Thread }) {
  const { draft, change, length, canSend, send } = useComposing(thread);
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = length > LIMITS.message;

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
      {length >= COUNTER_FROM && (
        <Text variant="detail" tone={isTooLong ? 'danger' : 'muted'} className="pr-16 text-right">
          {`${isTooLong ? 'Too long to send: ' : ''}${length} / ${LIMITS.message}`}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View
          className={cn(
            'min-h-12 flex-1 flex-row items-center rounded-sheet border bg-card',
            isTooLong ? 'border-danger' : isFocused ? 'border-muted' : 'border-line',
          )}
        >
          <Input
            aria-label="Write a message"
            aria-invalid={isTooLong}
            placeholder={draft.quote ? 'Ask about this' : 'Write a message'}
            multiline
            value={draft.text}
            onChangeText={(text) => change({ text })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="max-h-36 px-4 web:[field-sizing:content]"
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          size={48}
          variant="accent"
          tone={canSend ? 'onAccent' : 'muted'}
          disabled={!canSend}
          className={cn(!canSend && 'bg-soft opacity-100')}
          onPress={() => void send()}
        />
      </View>
    </>
  );
}
