import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { colors } from '@/design/tokens';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePlayback } from '@/hooks/usePlayback';
import type { Playback } from '@/services/video/Playback';
import type { Video } from '@/utils/playback/video';

/** A spinner while a video waits for data, and Retry once it has failed. */
export function PlaybackTrouble({ video, playback }: { video: Video; playback: Playback }) {
  const stalled = usePlayback(playback, video, (state) => state.stalled);
  const failed = usePlayback(playback, video, (state) => state.failed);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && playback.state.failed) playback.reload();
  }, [isOnline, playback]);

  if (!stalled && !failed) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center p-4">
      {failed ? (
        <View
          role="alert"
          className="max-w-full flex-row items-center gap-3 rounded-full bg-black/80 py-2 pl-5 pr-2"
        >
          <Text variant="small" tone="white" weight="semibold" className="shrink">
            {isOnline ? "This video couldn't be played." : 'Videos need a connection.'}
          </Text>
          <Button label="Retry" icon="refresh" size="sm" onPress={() => playback.reload()} />
        </View>
      ) : (
        <View pointerEvents="none" className="rounded-full bg-black/50 p-3">
          <ActivityIndicator
            aria-label="Loading the video"
            size="large"
            color={colors.dark.white}
          />
        </View>
      )}
    </View>
  );
}
