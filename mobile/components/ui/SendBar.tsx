import { textLength } from '@founder-video/contract';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { cn } from '@/design/cn';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

const COUNTER_FROM = 0.9;
/** On a small phone the keyboard takes nearly half of the screen. */
const MOST_OF_SCREEN = 0.16;

interface SendBarProps extends InputProps {
  label: string;
  value: string;
  limit: number;
  canSend: boolean;
  onSend: () => void;
}

/** A growing text box and its Send button. Longer text is marked rather than cut. */
export function SendBar({ label, limit, canSend, onSend, ...input }: SendBarProps) {
  const [isFocused, setIsFocused] = useState(false);
  const maxHeight = useWindowDimensions().height * MOST_OF_SCREEN;
  const length = textLength(input.value);
  const isTooLong = length > limit;
  return (
    <>
      {length >= limit * COUNTER_FROM && (
        <Text variant="detail" tone={isTooLong ? 'danger' : 'muted'} className="pr-16 text-right">
          {`${isTooLong ? 'Too long to send: ' : ''}${length} / ${limit}`}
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
            aria-label={label}
            aria-invalid={isTooLong}
            placeholder={label}
            multiline
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="px-4 web:[field-sizing:content]"
            style={{ maxHeight }}
            {...input}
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
          onPress={() => onSend()}
        />
      </View>
    </>
  );
}
