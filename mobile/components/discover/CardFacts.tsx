import type { StartupCard } from '@founder-video/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { startupFacts } from '@/utils/startupFacts';
import { FeaturedMark } from './FeaturedMark';

/** The card cannot scroll, so its text grows only so far; the profile has it at any size. */
const MAX_TEXT_SCALE = 1.4;

export function CardFacts({ card }: { card: StartupCard }) {
  return (
    <View pointerEvents="none" className="gap-0.5">
      {card.featured && <FeaturedMark className="mb-1.5" />}
      <Text
        variant="title"
        aria-level={2}
        tone="white"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {card.name}
      </Text>
      <Text tone="white" numberOfLines={3} maxFontSizeMultiplier={MAX_TEXT_SCALE} variant="small">
        {card.tagline}
      </Text>
      <Text
        variant="detail"
        tone="secondary"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className="mt-0.5"
      >
        {startupFacts(card)}
      </Text>
    </View>
  );
}
