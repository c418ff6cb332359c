import type { StartupCard } from '@founder-video/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { startupFacts } from '@/utils/startupFacts';
import { FeaturedMark } from './FeaturedMark';

export function CardFacts({ card }: { card: StartupCard }) {
  return (
    <View pointerEvents="none" className="gap-0.5">
      {card.featured && <FeaturedMark className="mb-1.5" />}
      <Text variant="title" aria-level={2} tone="white" numberOfLines={2}>
        {card.name}
      </Text>
      <Text tone="white" numberOfLines={3} variant="small">
        {card.tagline}
      </Text>
      <Text variant="detail" tone="secondary" numberOfLines={1} className="mt-0.5">
        {startupFacts(card)}
      </Text>
    </View>
  );
}
