import type { StartupCard } from '@founder-video/contract';
import { selectionAsync } from 'expo-haptics';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Captions } from '@/components/video/Captions';
import { PlaybackTrouble } from '@/components/video/PlaybackTrouble';
import { SeekBar } from '@/components/video/SeekBar';
import { cn } from '@/design/cn';
import type { Playback } from '@/services/video/Playback';
import { useUser } from '@/store/session';
import { toggleSound, useSound } from '@/store/sound';
import type { Video } from '@/utils/playback/video';
import { ActionRail } from './ActionRail';
import { CardButtons } from './CardButtons';
import { CardFacts } from './CardFacts';
import { Scrim } from './Scrim';
import type { StanceQuestion } from './StanceSheets';

const HOLD_AFTER_MS = 350;

interface PitchCardProps {
  card: StartupCard;
  video: Video;
  playback: Playback;
  onHold: (isHeld: boolean) => void;
  onAsk: (question: StanceQuestion) => void;
}

/** What lies over a pitch. The three cards are recycled, so none keeps state about its startup. */
export const PitchCard = memo(function PitchCard({
  card,
  video,
  playback,
  onHold,
  onAsk,
}: PitchCardProps) {
  const muted = useSound((sound) => sound.muted);
  const isInvestor = useUser().role === 'investor';
  const [isScrubbing, setIsScrubbing] = useState(false);

  return (
    <View className="flex-1 justify-end">
      {/* The header's sound button does the same for screen readers and keyboards. */}
      <Pressable
        testID="pitch-surface"
        accessible={false}
        tabIndex={-1}
        delayLongPress={HOLD_AFTER_MS}
        onPress={toggleSound}
        onLongPress={() => {
          onHold(true);
          void selectionAsync();
        }}
        onPressOut={() => onHold(false)}
        className="absolute inset-0"
      />
      <View pointerEvents="box-none" className="z-10 mt-28 flex-1">
        <PlaybackTrouble video={video} playback={playback} />
      </View>
      <View pointerEvents="box-none">
        <Scrim edge="bottom" />
        <SeekBar video={video} playback={playback} onScrubbing={setIsScrubbing} />
        <View
          pointerEvents="box-none"
          className={cn('gap-3 px-4 pb-7', isScrubbing && 'opacity-0')}
        >
          <View pointerEvents="box-none" className="min-h-[216px] flex-row items-end gap-1">
            <View pointerEvents="none" className="flex-1">
              {/* Out of the flow, so that nothing else moves as captions come and go. */}
              <View className="absolute inset-x-0 bottom-full pb-3">
                {muted && <Captions video={video} playback={playback} cues={card.captions} />}
              </View>
              <CardFacts card={card} />
            </View>
            {isInvestor && <ActionRail card={card} onAsk={onAsk} />}
          </View>
          <CardButtons card={card} isInvestor={isInvestor} />
        </View>
      </View>
    </View>
  );
});
