import { router } from 'expo-router';
import { IconButton } from '@/components/ui';
import { prefetchDiscover } from '@/hooks/discover';

/** The way into Discover for founders and staff, who have no tab for it. */
export function DiscoverButton() {
  return (
    <IconButton
      icon="play-circle-outline"
      label="Discover"
      onPressIn={prefetchDiscover}
      onPress={() => router.navigate('/discover')}
    />
  );
}
