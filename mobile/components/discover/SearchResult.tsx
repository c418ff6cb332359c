import type { StartupCard } from '@founder-video/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { Poster } from '@/components/video/Poster';
import { startupFacts } from '@/utils/startupFacts';
import { FeaturedMark } from './FeaturedMark';

export function SearchResult({ card }: { card: StartupCard }) {
  return (
    <Tap
      role="link"
      onPress={() => router.push(`/startups/${card.id}`)}
      className="mx-4 flex-row items-center gap-3 border-b border-line py-3"
    >
      <View className="h-[76px] w-14 self-start overflow-hidden rounded-xl bg-soft">
        <Poster video={card} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight="bold" numberOfLines={3}>
          {card.name}
        </Text>
        <Text variant="small" tone="secondary">
          {card.tagline}
        </Text>
        <Text variant="detail" tone="muted">
          {startupFacts(card)}
        </Text>
        {card.featured && <FeaturedMark className="mt-1" />}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Tap>
  );
}
