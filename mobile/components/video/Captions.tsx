import type { CaptionCue } from '@founder-video/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { usePlayback } from '@/hooks/usePlayback';
import type { Playback } from '@/services/video/Playback';
import { captionAt, type Video } from '@/utils/playback/video';

interface CaptionsProps {
  video: Video;
  playback: Playback;
  cues: readonly CaptionCue[];
}

export function Captions({ video, playback, cues }: CaptionsProps) {
  const caption = usePlayback(playback, video, ({ position, failed }) =>
    failed ? '' : captionAt(cues, position),
  );
  if (!caption) return null;

  return (
    <View
      testID="caption"
      pointerEvents="none"
      className="max-w-full self-start rounded-lg bg-black/75 px-2.5 py-1"
    >
      <Text tone="white" weight="semibold">
        {caption}
      </Text>
    </View>
  );
}
