import { router } from 'expo-router';
import { Notice } from '@/components/ui';
import { useOwnStartup } from '@/hooks/useOwnStartup';
import { standingOf } from './standingOf';

/** Says where the founder's startup stands, unless it is live with nothing to decide. */
export function StandingBanner() {
  const { data: startup } = useOwnStartup();
  if (!startup) return null;
  const awaitsDecision = startup.revision?.awaitsDecision;
  if (startup.status === 'live' && !awaitsDecision) return null;
  const action = awaitsDecision
    ? { label: 'Review', onPress: () => router.push('/approval') }
    : { label: 'Ask us', onPress: () => router.push('/team-chat') };
  return <Notice {...standingOf(startup)} action={action} className="mx-4 mb-2" />;
}
