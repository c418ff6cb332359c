import type { StartupCard } from '@founder-video/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import { textScaleLimits } from '@/design/tokens';
import { useStance } from '@/hooks/useStance';
import type { StanceQuestion } from './StanceSheets';

interface RailButtonProps {
  icon: IconName;
  label: string;
  isSet?: boolean;
  onPress: () => void;
}

function RailButton({ icon, label, isSet = false, onPress }: RailButtonProps) {
  return (
    <Tap aria-label={label} onPress={onPress} className="w-[68px] items-center gap-1">
      <View className="size-11 items-center justify-center rounded-full border border-white/15 bg-black/50">
        <Icon name={icon} size={22} tone={isSet ? 'accent' : 'white'} />
      </View>
      <Text
        variant="detail"
        weight="semibold"
        tone="white"
        numberOfLines={1}
        maxFontSizeMultiplier={textScaleLimits.tabBar}
      >
        {label}
      </Text>
    </Tap>
  );
}

interface ActionRailProps {
  card: StartupCard;
  onAsk: (question: StanceQuestion) => void;
}

export function ActionRail({ card, onAsk }: ActionRailProps) {
  const { stars, state } = useStance(card).stance;
  const wouldFund = state === 'active';

  return (
    <View pointerEvents="box-none" className="-mr-3 gap-3">
      <RailButton
        icon={stars ? 'star' : 'star-outline'}
        label={stars ? `Rated ${stars}` : 'Rate'}
        isSet={stars !== null}
        onPress={() => onAsk({ card, about: 'rating' })}
      />
      <RailButton
        icon={wouldFund ? 'hand-right' : 'hand-right-outline'}
        label="I'd fund"
        isSet={wouldFund}
        onPress={() => onAsk({ card, about: 'funding' })}
      />
      <RailButton
        icon="chatbubble-outline"
        label="Message"
        onPress={() => router.push(`/startups/${card.id}/message`)}
      />
    </View>
  );
}
