import type { CaptionCue } from '@founder-video/contract';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { Pinned, Tap, Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { ThemeScope } from '@/design/ThemeScope';
import { playTime, type Video } from '@/utils/playback/video';
import { InlinePlayer } from './InlinePlayer';
import { PlayDisc } from './PlayDisc';
import { Poster } from './Poster';

/** One inline video at a time holds a player, however many a list shows. */
const useInUse = create<string | null>(() => null);

interface InlineVideoProps {
  video: Video;
  /** Completes "Play …", as in "Tidewrap's pitch". */
  label: string;
  captions?: readonly CaptionCue[];
  /** These give it its size and corners. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  onInUseChange?: (inUse: boolean) => void;
}

/** A poster that plays its video in place when tapped. */
export function InlineVideo({
  video,
  label,
  captions = [],
  className,
  style,
  onInUseChange,
}: InlineVideoProps) {
  // A list may hand this component another row's video, which must not start by itself.
  const claim = useId() + video.urls.high.split('?')[0];
  const inUse = useInUse((holder) => holder === claim);
  const [frame, setFrame] = useState({ width: video.width, height: video.height });

  const report = useEffectEvent((value: boolean) => onInUseChange?.(value));
  useEffect(() => {
    if (!inUse) return;
    report(true);
    return () => {
      useInUse.setState((holder) => (holder === claim ? null : holder), true);
      report(false);
    };
  }, [inUse, claim]);

  return (
    <ThemeScope
      scheme="dark"
      className={cn('overflow-hidden bg-black', className)}
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures as nothing on the web.
        if (layout.width > 0) setFrame({ width: layout.width, height: layout.height });
      }}
    >
      {inUse ? (
        <Pinned>
          <InlinePlayer
            video={video}
            label={label}
            captions={captions}
            frame={frame}
            onEnd={() => useInUse.setState(null, true)}
          />
        </Pinned>
      ) : (
        <>
          <Tap
            aria-label={`Play ${label}`}
            onPress={() => useInUse.setState(claim, true)}
            className="absolute inset-0 items-center justify-center"
          >
            <Poster video={video} banner />
            <PlayDisc />
          </Tap>
          <View
            pointerEvents="none"
            className="absolute bottom-3 right-3 rounded-full bg-black/70 px-2 py-0.5"
          >
            <Text variant="detail" tone="white" weight="semibold">
              {playTime(Math.max(1, Math.round(video.durationSec)))}
            </Text>
          </View>
        </>
      )}
    </ThemeScope>
  );
}
