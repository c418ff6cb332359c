import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '@/hooks/usePlayback';
import type { Playback } from '@/services/video/Playback';
import { fillsFrame, pictureSize, type Size, type Video } from '@/utils/playback/video';
import { PlaybackView } from './PlaybackView';
import { Poster } from './Poster';

interface PictureProps {
  /** Missing while it is being looked up, so that the player is ready when it is known. */
  video?: Video;
  playback: Playback;
  frame: Size;
  hasPlayer?: boolean;
  deferPoster?: boolean;
}

/** A video in its frame, under its poster until it has a frame of its own to show. */
export const Picture = memo(function Picture({
  video,
  playback,
  frame,
  hasPlayer = true,
  deferPoster,
}: PictureProps) {
  const hasFrame = usePlayback(playback, video, (state) => state.hasFrame);

  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center overflow-hidden bg-black"
    >
      {video && !fillsFrame(video, frame) && (
        <Image
          source={video.placeholder}
          blurRadius={24}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, { opacity: 0.6, transform: [{ scale: 1.2 }] }]}
        />
      )}
      <View style={video ? pictureSize(video, frame) : frame}>
        {hasPlayer && <PlaybackView playback={playback} />}
        <View style={[StyleSheet.absoluteFill, { opacity: hasFrame ? 0 : 1 }]}>
          {video && <Poster video={video} deferred={deferPoster} />}
        </View>
      </View>
    </View>
  );
});
