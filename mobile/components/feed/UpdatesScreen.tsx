import { router } from 'expo-router';
import { NoTeam } from '@/components/approval/NoTeam';
import { StandingBanner } from '@/components/approval/StandingBanner';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { DiscoverButton } from '@/components/discover/DiscoverButton';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useTeamUpdates } from '@/hooks/useUpdates';
import { useUser } from '@/store/session';
import { UpdateList } from './UpdateList';

function TeamUpdates({ startupId }: { startupId: string }) {
  return (
    <UpdateList
      query={useTeamUpdates(startupId)}
      empty={
        <EmptyState
          icon="megaphone-outline"
          title="No updates yet"
          message="Once your profile is live, what you post here reaches your followers' Feed."
          action={{ label: 'Write an update', onPress: () => router.push('/compose') }}
        />
      }
    />
  );
}

/** The founder's first tab. */
export function UpdatesScreen() {
  const { startupId } = useUser();
  return (
    <Screen tab header={<Header title="Updates" actions={<DiscoverButton />} />}>
      <OfflineBanner />
      {startupId && <StandingBanner />}
      {startupId ? <TeamUpdates startupId={startupId} /> : <NoTeam />}
    </Screen>
  );
}
