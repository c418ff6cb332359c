import { View } from 'react-native';
import { Button, Spinner, Text } from '@/components/ui';
import type { PagedQuery } from '@/hooks/useRouteQuery';
import { messageOf } from '@/services/apiError';

export async function loadNextPage(query: PagedQuery<unknown>): Promise<void> {
  // Asking for a page during a refetch would cancel the refetch, so it is awaited first.
  if (!query.hasNextPage) return;
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

export function NextPageState({ query }: { query: PagedQuery<unknown> }) {
  if (query.isFetchingNextPage) {
    return (
      <View className="items-center p-4">
        <Spinner />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="items-center gap-2 p-4">
      <Text variant="small" tone="muted" className="text-center">
        {messageOf(query.error)}
      </Text>
      <Button label="Retry" variant="secondary" size="sm" onPress={() => query.fetchNextPage()} />
    </View>
  );
}
