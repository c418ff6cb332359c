import type { Thread } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Switch, Text } from '@/components/ui';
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

  return (
    <View className="flex-row items-center gap-3 border-b border-line bg-card px-4 py-2">
      <Icon name={nameRevealed ? 'eye' : 'eye-off-outline'} tone="accent" />
      <View className="flex-1">
        <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.4}>
          Reveal my name
        </Text>
        <Text variant="detail" tone="muted" aria-live="polite" maxFontSizeMultiplier={1.4}>
          Founders see you as{' '}
          <Text variant="detail" weight="bold" maxFontSizeMultiplier={1.4}>
            {thread.investorLabel}
          </Text>
          {!isConfirmed && ', unless you revealed your name earlier'}
        </Text>
      </View>
      <Switch
        label="Reveal my name"
        value={nameRevealed}
        disabled={isHiding}
        onValueChange={toggle}
      />
      {id !== null && (
        <RevealSheet
          conversationId={id}
          startupName={thread.title}
          visible={isAsking}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}
