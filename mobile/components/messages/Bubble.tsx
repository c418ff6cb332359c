import { WORDING, type Message } from '@founder-video/contract';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { OutboxStatus } from '@/components/data/OutboxStatus';
import { Byline, Icon, IconButton, LinkedText, Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { clockTime } from '@/utils/dates';
import type { ThreadRow } from '@/utils/threadRows';
import { QuoteBlock } from './QuoteBlock';

interface BubbleProps extends Omit<ThreadRow, 'key'> {
  /** Written by the viewer or by someone on their side. */
  isOutgoing: boolean;
  showsSeen?: boolean;
  /** The separator above the first message of a day. */
  day?: string;
  startsTurn: boolean;
  onMenu?: (message: Message) => void;
}

export const Bubble = memo(function Bubble(props: BubbleProps) {
  const { text, quote, createdAt, message, unsent, isOutgoing, showsSeen, day, onMenu } = props;
  const isRefused = unsent !== undefined && unsent.refusal !== null;
  const isOthers = message !== undefined && !message.mine;
  const isFilled = !isOthers && !isRefused;
  const quietTone = isFilled ? 'onAccent' : isOutgoing ? 'secondary' : 'muted';
  const when = unsent ? WORDING.pending : `${clockTime(createdAt)}${showsSeen ? ' · Seen' : ''}`;
  const openMenu = message && (() => onMenu?.(message));

  return (
    <View className={cn('px-4', props.startsTurn ? 'pt-2.5' : 'pt-1')}>
      {day ? (
        <Text variant="detail" weight="semibold" tone="muted" className="pb-3 pt-2 text-center">
          {day}
        </Text>
      ) : null}
      <View className={cn('items-center', isOutgoing ? 'flex-row-reverse' : 'flex-row')}>
        {/* Not a control of its own, so that its text and links are read as they are. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={openMenu}
          className={cn(
            'max-w-[84%] shrink gap-0.5 rounded-card border px-3.5 pb-2 pt-2.5 web:cursor-auto',
            isOutgoing ? 'rounded-br-[6px]' : 'rounded-bl-[6px]',
            isFilled ? 'border-accent bg-accent' : 'border-line bg-raised',
            isOthers && isOutgoing && 'border-accent/40 bg-accent/10',
            isRefused && 'border-danger',
          )}
        >
          {quote && <QuoteBlock quote={quote} onAccent={isFilled} className="mb-1 mt-0.5" />}
          <LinkedText
            tone={isFilled ? 'onAccent' : 'ink'}
            selectable={isRefused}
            className="leading-[22px]"
          >
            {text}
          </LinkedText>
          {!isRefused && (
            <View className="flex-row items-center justify-end gap-1">
              {unsent && <Icon name="time-outline" size={12} tone={quietTone} />}
              <Byline
                author={isOthers ? message.author : null}
                when={when}
                tone={quietTone}
                className="justify-end"
              />
            </View>
          )}
        </Pressable>
        {isOthers && (
          <IconButton
            icon="ellipsis-vertical"
            label="Message options"
            variant="plain"
            tone="muted"
            className="-mx-1.5 opacity-70"
            onPress={openMenu}
          />
        )}
      </View>
      {isRefused && (
        <View className="max-w-[84%] self-end pt-1.5">
          <OutboxStatus entry={unsent} />
        </View>
      )}
    </View>
  );
});
