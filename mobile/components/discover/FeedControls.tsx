import type { StartupCard } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { useScreenReader } from '@/hooks/useScreenReader';
import { Announcement } from './Announcement';
import { HEADER_HEIGHT } from './DiscoverHeader';

const ROOM_FOR_ARROWS = 76;

interface FeedControlsProps {
  /** Missing on the last page. */
  card?: StartupCard;
  isFirst: boolean;
  paused: boolean;
  isHeld: boolean;
  sideRoom: number;
  onTurn: (step: number) => void;
  onTogglePause: () => void;
}

/** What stays put while the cards move: Pause, the 2× sign, and paging without a swipe. */
export function FeedControls({
  card,
  isFirst,
  paused,
  isHeld,
  sideRoom,
  onTurn,
  onTogglePause,
}: FeedControlsProps) {
  const top = useSafeAreaInsets().top + HEADER_HEIGHT - 4;
  const usesScreenReader = useScreenReader();
  const [hasFocus, setHasFocus] = useState(false);
  const isBeside = sideRoom >= ROOM_FOR_ARROWS;
  const showsArrows = isBeside || usesScreenReader || hasFocus;
  const arrow = {
    variant: 'overlay',
    onFocus: () => setHasFocus(true),
    onBlur: () => setHasFocus(false),
  } as const;

  return (
    <>
      {card && (
        <View className="absolute right-4 z-20" style={{ top }}>
          <IconButton
            variant="overlay"
            icon={paused ? 'play' : 'pause'}
            label={paused ? 'Play' : 'Pause'}
            onPress={onTogglePause}
          />
        </View>
      )}
      {isHeld && (
        <View
          pointerEvents="none"
          className="absolute flex-row items-center gap-1.5 self-center rounded-full bg-black/75 px-4 py-2"
          style={{ top: top + 4 }}
        >
          <Text variant="small" weight="bold" tone="white">
            2× speed
          </Text>
          <Icon name="play-forward" size={16} tone="accent" />
        </View>
      )}
      <View
        pointerEvents={showsArrows ? 'box-none' : 'none'}
        className={cn(
          'absolute gap-2',
          isBeside ? '-right-[60px]' : 'right-4',
          !showsArrows && 'opacity-0',
        )}
        style={{ top: isBeside ? '44%' : top + 52 }}
      >
        <IconButton
          {...arrow}
          icon="chevron-up"
          label="Previous startup"
          disabled={isFirst}
          onPress={() => onTurn(-1)}
        />
        <IconButton
          {...arrow}
          icon="chevron-down"
          label="Next startup"
          disabled={!card}
          onPress={() => onTurn(1)}
        />
      </View>
      <Announcement text={card ? `Now showing ${card.name}` : 'End of the list'} />
    </>
  );
}
