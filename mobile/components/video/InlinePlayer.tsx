import type { CaptionCue } from '@founder-video/contract';
import { useEffect, useRef, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useIsScreenVisible } from '@/hooks/usePlayback';
import { Playback } from '@/services/video/Playback';
import type { Size, Video } from '@/utils/playback/video';
import { Captions } from './Captions';
import { Picture } from './Picture';
import { PlaybackTrouble } from './PlaybackTrouble';
import { PlayDisc } from './PlayDisc';
import { SeekBar } from './SeekBar';
import { SoundButton } from './SoundButton';

const ON_SCREEN_CHECK_MS = 400;

interface InlinePlayerProps {
  video: Video;
  label: string;
  captions: readonly CaptionCue[];
  frame: Size;
  onEnd: () => void;
}

/** The part of `InlineVideo` that exists only from the tap on Play to the end. */
export function InlinePlayer({ label, captions, frame, onEnd, ...props }: InlinePlayerProps) {
  // A signed address changes with every refetch, which must not interrupt the video.
  const [video] = useState(props.video);
  const [playback] = useState(() => {
    const created = new Playback(onEnd);
    created.load(video);
    return created;
  });
  const [paused, setPaused] = useState(false);
  const [muted, setMuted] = useState(false);
  const [showsCaptions, setShowsCaptions] = useState(true);
  const isScreenVisible = useIsScreenVisible();
  const screen = useWindowDimensions();
  const box = useRef<View>(null);

  // It stays paused on return, so that sound never starts by itself.
  if (!isScreenVisible && !paused) setPaused(true);

  useEffect(
    () => playback.control({ playing: !paused, muted, rate: 1 }),
    [playback, paused, muted],
  );

  useEffect(() => {
    if (paused) return;
    const pauseIfScrolledAway = (x: number, y: number, width: number, height: number) => {
      const middle = x + width / 2;
      if (y + height <= 0 || y >= screen.height || middle < 0 || middle > screen.width) {
        setPaused(true);
      }
    };
    const timer = setInterval(
      () => box.current?.measureInWindow(pauseIfScrolledAway),
      ON_SCREEN_CHECK_MS,
    );
    return () => clearInterval(timer);
  }, [paused, screen]);

  return (
    <View ref={box} collapsable={false} className="absolute inset-0">
      <Picture video={video} playback={playback} frame={frame} />
      <Pressable
        role="button"
        aria-label={`${paused ? 'Play' : 'Pause'} ${label}`}
        onPress={() => setPaused(!paused)}
        className="absolute inset-0 items-center justify-center"
      >
        {paused && <PlayDisc />}
      </Pressable>
      <PlaybackTrouble video={video} playback={playback} />
      <SeekBar video={video} playback={playback} />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 bottom-7 flex-row items-end gap-2"
      >
        <View pointerEvents="none" className="flex-1">
          {showsCaptions && <Captions video={video} playback={playback} cues={captions} />}
        </View>
        <View className="gap-2">
          {captions.length > 0 && (
            <IconButton
              variant="overlay"
              icon="logo-closed-captioning"
              tone={showsCaptions ? 'accent' : 'white'}
              label={showsCaptions ? 'Hide captions' : 'Show captions'}
              onPress={() => setShowsCaptions(!showsCaptions)}
            />
          )}
          <SoundButton muted={muted} onPress={() => setMuted(!muted)} />
        </View>
      </View>
    </View>
  );
}
