import type { Thread } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Pinned, SwitchTrack, Tap, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useHideName } from '@/hooks/useReveal';
import { toast } from '@/store/overlay';
import { RevealSheet } from './RevealSheet';

interface RevealBarProps {
  thread: Thread;
  /** False while the phone cannot know of an earlier conversation. */
  isConfirmed: boolean;
}

export function RevealBar({ thread, isConfirmed }: RevealBarProps) {
  const { id, nameRevealed } = thread;
  const [isAsking, setIsAsking] = useState(false);
  const { hide, isHiding } = useHideName();
  const isOnline = useIsOnline();

  function toggle() {
    if (!isOnline) toast('You are offline, so this stays as it is. Try again when connected.');
    else if (id === null) toast('You can reveal your name after your first message.');
    else if (nameRevealed) hide(id);
    else setIsAsking(true);
  }

  const caveat = isConfirmed ? '' : ', unless you revealed your name earlier';
  return (
    <Pinned>
      <Tap
        role="switch"
        aria-label="Reveal my name"
        accessibilityHint={`Founders see you as ${thread.investorLabel}${caveat}`}
        aria-checked={nameRevealed}
        disabled={isHiding}
        onPress={toggle}
        className="min-h-14 flex-row items-center border-b border-line bg-card px-4 py-2"
      >
        <Icon name={nameRevealed ? 'eye' : 'eye-off-outline'} tone="accent" />
        <View className="flex-1 pl-2.5 pr-1">
          <Text variant="small" weight="semibold">
            Reveal my name
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={nameRevealed ? 2 : undefined}>
            Founders see you as{' '}
            <Text variant="detail" weight="bold">
              {thread.investorLabel}
            </Text>
            {caveat}
          </Text>
        </View>
        <SwitchTrack value={nameRevealed} />
      </Tap>
      {id !== null && (
        <RevealSheet
          conversationId={id}
          startupName={thread.title}
          visible={isAsking}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Pinned>
  );
}
