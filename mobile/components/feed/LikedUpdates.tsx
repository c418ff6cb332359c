import { router } from 'expo-router';
import { EmptyState } from '@/components/ui';
import { useLikedUpdates } from '@/hooks/useUpdates';
import { UpdateList } from './UpdateList';

export function LikedUpdates() {
  return (
    <UpdateList
      query={useLikedUpdates()}
      empty={
        <EmptyState
          icon="heart-outline"
          title="No liked updates yet"
          message="Updates that you like are kept here. Founders see only the total."
          action={{ label: 'Open Feed', onPress: () => router.navigate('/feed') }}
        />
      }
    />
  );
}
