import { router } from 'expo-router';
import { EmptyState } from '@/components/ui';
import { useLikedUpdates } from '@/hooks/useUpdates';
import { UpdateList } from './UpdateList';

export function LikedUpdates({ q }: { q: string }) {
  return (
    <UpdateList
      query={useLikedUpdates(q)}
      empty={
        q ? (
          <EmptyState
            icon="search"
            title="Nothing found"
            message="None of your liked updates has that in its text or its startup's name."
          />
        ) : (
          <EmptyState
            icon="heart-outline"
            title="No liked updates yet"
            message="Updates that you like are kept here. Founders see only the total."
            action={{ label: 'Open Feed', onPress: () => router.navigate('/feed') }}
          />
        )
      }
    />
  );
}
