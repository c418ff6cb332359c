import type { StartupCard } from '@founder-video/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { FollowButton } from '@/components/stance/FollowButton';
import { Button } from '@/components/ui';
import { prefetchProfile } from '@/hooks/discover';

export function CardButtons({ card, isInvestor }: { card: StartupCard; isInvestor: boolean }) {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Open profile"
        className="flex-1 px-2"
        onPressIn={() => prefetchProfile(card.id)}
        onPress={() => router.push(`/startups/${card.id}`)}
      />
      {isInvestor && <FollowButton startup={card} overVideo size="md" className="flex-1 px-2" />}
    </View>
  );
}
