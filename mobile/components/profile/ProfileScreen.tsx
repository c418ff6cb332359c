import { useLocalSearchParams } from 'expo-router';
import { QueryState } from '@/components/data/QueryState';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { goBack } from '@/utils/navigation';
import { LiveProfile } from './LiveProfile';
import { ProfileSkeleton } from './ProfileSkeleton';

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, card, isGone } = useProfile(id.toLowerCase());
  if (card) return <LiveProfile key={card.id} card={card} query={query} />;
  return (
    <Screen header={<Header back />}>
      {isGone ? (
        <EmptyState
          icon="eye-off-outline"
          title="This startup is not available"
          message="Its profile was taken down, or the link is not complete."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <QueryState query={query} skeleton={<ProfileSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
