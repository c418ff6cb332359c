import { WORDING } from '@founder-video/contract';
import { router } from 'expo-router';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useFeed } from '@/hooks/useUpdates';
import { UpdateList } from './UpdateList';

export function FeedScreen() {
  return (
    <Screen tab header={<Header title="Feed" />}>
      <OfflineBanner />
      <UpdateList
        query={useFeed()}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title="No updates yet"
            message={WORDING.noUpdates}
            action={{ label: 'Discover startups', onPress: () => router.navigate('/discover') }}
          />
        }
      />
    </Screen>
  );
}
