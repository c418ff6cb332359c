import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { IconDisc, Pinned, Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { PASSCODE_LENGTH } from '@/services/lock';
import { Keypad } from './Keypad';

interface PasscodeEntryProps {
  title: string;
  hint: string;
  error?: string;
  disabled?: boolean;
  corner?: ReactNode;
  onComplete: (passcode: string) => Promise<void>;
}

/** Six dots and the keypad. The dots clear once `onComplete` has dealt with them. */
export function PasscodeEntry({
  title,
  hint,
  error,
  disabled = false,
  corner,
  onComplete,
}: PasscodeEntryProps) {
  // Quick thumbs can land two digits between renders, so the digits live outside state.
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const isTall = useWindowDimensions().height >= 700;
  const problem = hasFailed ? "This device's secure storage refused. Please try again." : error;

  // A countdown is left to be read on demand rather than spoken every second.
  const spoken = disabled ? 'Too many wrong tries.' : (problem ?? title);
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  function setDigits(next: string) {
    digits.current = next;
    setCount(next.length);
  }

  function type(edit: (typed: string) => string) {
    if (digits.current.length === PASSCODE_LENGTH) return;
    setDigits(edit(digits.current));
    if (digits.current.length < PASSCODE_LENGTH) return;
    setHasFailed(false);
    void onComplete(digits.current)
      .catch(() => setHasFailed(true))
      .finally(() => setDigits(''));
  }

  return (
    <View className={cn('grow items-center justify-center', isTall ? 'gap-9' : 'gap-4')}>
      {/* The whole keypad has to stay in view. */}
      <Pinned>
        <View className="items-center gap-2">
          {isTall && <IconDisc icon={disabled ? 'hourglass-outline' : 'lock-closed-outline'} />}
          <Text variant="title" className={cn('text-center', isTall && 'mt-2')}>
            {title}
          </Text>
          <Text
            variant="small"
            tone={problem ? 'danger' : 'muted'}
            role={problem && !disabled ? 'alert' : undefined}
            className="min-h-10 max-w-72 text-center"
          >
            {problem ?? hint}
          </Text>
          <View
            accessible
            role="img"
            aria-label={`${count} of ${PASSCODE_LENGTH} digits entered`}
            className="mt-2 flex-row gap-4"
          >
            {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
              <View
                key={index}
                className={cn(
                  'size-3.5 rounded-full border-[1.5px]',
                  index < count ? 'border-accent bg-accent' : 'border-muted bg-transparent',
                )}
              />
            ))}
          </View>
        </View>
      </Pinned>
      <Keypad
        disabled={disabled}
        corner={corner}
        onDigit={(digit) => type((typed) => typed + digit)}
        onDelete={() => type((typed) => typed.slice(0, -1))}
      />
    </View>
  );
}
