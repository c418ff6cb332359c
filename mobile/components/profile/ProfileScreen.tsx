import { useLocalSearchParams } from 'expo-router';
import { QueryState } from '@/components/data/QueryState';
import { Header, Screen } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { LiveProfile } from './LiveProfile';
import { ProfileSkeleton } from './ProfileSkeleton';

const GONE = {
  title: 'This startup is not available',
  message: 'Its profile was taken down, or the link is not complete.',
};

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, card } = useProfile(id.toLowerCase());
  if (card) return <LiveProfile key={card.id} card={card} query={query} />;
  return (
    <Screen scroll padded={false} header={<Header back />}>
      <QueryState query={query} skeleton={<ProfileSkeleton />} gone={GONE} />
    </Screen>
  );
}
