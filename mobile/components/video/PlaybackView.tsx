import { VideoView, type VideoPlayer } from 'expo-video';
import { memo, useEffect, useState } from 'react';
import type { Playback } from '@/services/video/Playback';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/**
 * Holds a device player for as long as it is mounted. It must not render again: on the web that
 * would set the video's source a second time and restart it.
 */
export const PlaybackView = memo(function PlaybackView({ playback }: { playback: Playback }) {
  const [player, setPlayer] = useState<VideoPlayer>();

  useEffect(() => setPlayer(playback.createPlayer()), [playback]);
  useEffect(() => player && playback.attach(player), [playback, player]);

  return (
    player && (
      <VideoView
        player={player}
        style={FILL}
        contentFit="cover"
        nativeControls={false}
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default surface cannot slide under other views.
        surfaceType="textureView"
        onFirstFrameRender={playback.onFirstFrame}
      />
    )
  );
});
