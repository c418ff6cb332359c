import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Screen scroll padded={false}>
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message="This link is incomplete or no longer works."
        action={{ label: 'Go to the start', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
