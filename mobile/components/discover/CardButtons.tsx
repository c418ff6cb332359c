import type { StartupCard } from '@founder-video/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui';

export function CardButtons({ card }: { card: StartupCard }) {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Open profile"
        className="flex-1"
        onPress={() => router.push(`/startups/${card.id}`)}
      />
    </View>
  );
}
