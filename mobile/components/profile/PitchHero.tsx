import type { CaptionCue, Pitch } from '@founder-video/contract';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { InlineVideo } from '@/components/video/InlineVideo';
import { sizes } from '@/design/tokens';
import { videoOfPitch } from '@/utils/playback/video';

const TALLEST_BANNER = 232;
const BANNER_SHAPE = 0.6;
const MOST_OF_SCREEN = 0.72;

interface PitchHeroProps {
  name: string;
  pitch: Pitch;
  captions: CaptionCue[];
  topInset: number;
}

/** A short banner, which grows to the video's own shape while it plays. */
export function PitchHero({ name, pitch, captions, topInset }: PitchHeroProps) {
  const [isPlaying, setIsPlaying] = useState(false);
  const screen = useWindowDimensions();
  const ownHeight = (Math.min(screen.width, sizes.column) * pitch.height) / pitch.width;
  const bannerHeight = Math.min(TALLEST_BANNER, screen.width * BANNER_SHAPE);
  const playingHeight = isPlaying ? Math.min(ownHeight, screen.height * MOST_OF_SCREEN) : 0;
  return (
    <InlineVideo
      video={videoOfPitch(pitch)}
      label={`${name}'s pitch`}
      captions={captions}
      style={{ height: Math.max(bannerHeight + topInset, playingHeight) }}
      onInUseChange={setIsPlaying}
    />
  );
}
