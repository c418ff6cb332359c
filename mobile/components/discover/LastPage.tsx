import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, ErrorState, IconDisc, Text } from '@/components/ui';
import type { DiscoverFeed } from '@/hooks/discover';
import { messageOf } from '@/services/apiError';
import { useUser } from '@/store/session';
import { CardSkeleton } from './CardSkeleton';

interface LastPageProps {
  feed: DiscoverFeed;
  isFiltered: boolean;
  onClearFilters: () => void;
}

/** What follows the last loaded card: the end of the feed, or more that has not arrived. */
export function LastPage({ feed, isFiltered, onClearFilters }: LastPageProps) {
  const isInvestor = useUser().role === 'investor';

  if (feed.hasNextPage) {
    const retry = () => void feed.fetchNextPage();
    if (feed.isPaused)
      return <ErrorState message="More startups will load once you are online." onRetry={retry} />;
    if (feed.isFetching || !feed.isFetchNextPageError) return <CardSkeleton />;
    return <ErrorState message={messageOf(feed.error)} onRetry={retry} />;
  }

  return (
    <View className="flex-1 items-center justify-center gap-2 px-8 pt-16">
      <IconDisc icon="checkmark-done" />
      <Text variant="title" aria-level={2} className="mt-2 text-center">
        You've seen everything
      </Text>
      <Text variant="small" tone="muted" className="max-w-80 text-center">
        {isFiltered
          ? 'That was the last startup that matches your filters.'
          : 'New startups appear here as their founders approve their profiles.'}
      </Text>
      <View className="mt-4 w-full max-w-80 gap-2">
        {isFiltered ? (
          <Button label="Show all startups" onPress={onClearFilters} />
        ) : (
          <Button label="Back to the start" onPress={feed.restart} />
        )}
        {isInvestor && (
          <Button
            label="Go to My interests"
            variant="secondary"
            onPress={() => router.navigate('/interests')}
          />
        )}
      </View>
    </View>
  );
}
