import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui';
import { cn } from '@/design/cn';
import { usePlayback } from '@/hooks/usePlayback';
import type { Playback } from '@/services/video/Playback';
import { playTime, type Video } from '@/utils/playback/video';

export const SEEK_STEP_SEC = 5;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  video: Video;
  playback: Playback;
  /** Lets the screen clear its own text away from the time shown during a drag. */
  onScrubbing?: (isScrubbing: boolean) => void;
}

/** A thin progress line along the bottom of its parent, with a touch area tall enough for a thumb. */
export function SeekBar({ video, playback, onScrubbing }: SeekBarProps) {
  const { durationSec } = video;
  const position = usePlayback(playback, video, (state) => state.position);
  const [scrubbedTo, setScrubbedTo] = useState<number | null>(null);
  const width = useRef(1);

  const gesture = useMemo(() => {
    const secondAt = (x: number) => Math.max(0, Math.min(1, x / width.current)) * durationSec;
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-10, 10])
      .onStart(() => onScrubbing?.(true))
      .onUpdate(({ x }) => setScrubbedTo(secondAt(x)))
      .onEnd(({ x }, wasReleased) => {
        if (wasReleased) playback.seek(secondAt(x));
        setScrubbedTo(null);
        onScrubbing?.(false);
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onStart(({ x }) => playback.seek(secondAt(x)));
    return Gesture.Race(drag, tap);
  }, [durationSec, onScrubbing, playback]);

  const isScrubbing = scrubbedTo !== null;
  const shown = Math.min(scrubbedTo ?? position, durationSec);
  const time = `${playTime(shown)} / ${playTime(durationSec)}`;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Position in the video"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(shown)}
        aria-valuetext={time}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.seek(
            position + (nativeEvent.actionName === 'increment' ? 1 : -1) * SEEK_STEP_SEC,
          )
        }
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        collapsable={false}
        className="absolute inset-x-0 bottom-0 h-11 justify-end"
      >
        {isScrubbing && (
          <View className="absolute bottom-12 self-center rounded-full bg-black/75 px-4 py-2">
            <Text tone="white" weight="bold" style={{ fontVariant: ['tabular-nums'] }}>
              {time}
            </Text>
          </View>
        )}
        <View className={cn('bg-white/25', isScrubbing ? 'h-2' : 'h-[3px]')}>
          <View className="h-full bg-accent" style={{ width: `${(100 * shown) / durationSec}%` }} />
        </View>
      </View>
    </GestureDetector>
  );
}
