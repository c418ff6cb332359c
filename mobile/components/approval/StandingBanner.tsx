import type { OwnStartup } from '@founder-video/contract';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { Notice } from '@/components/ui';
import { useOwnStartup } from '@/hooks/useOwnStartup';

type NoticeProps = ComponentProps<typeof Notice>;

export function standingOf({ name, status, suspensionReason, revision }: OwnStartup): NoticeProps {
  const isLive = status === 'live';
  if (status === 'suspended') {
    return { tone: 'danger', title: `${name} is suspended`, children: suspensionReason };
  }
  if (revision?.awaitsDecision) {
    return {
      icon: 'document-text-outline',
      title: 'Awaiting your approval',
      children: isLive
        ? 'Investors see your current profile until you approve the new one.'
        : 'Your profile goes live when you approve it.',
    };
  }
  if (revision?.state === 'changes_requested') {
    return {
      icon: 'time-outline',
      title: 'Changes requested',
      children: 'The platform team has your note and will send a new version.',
    };
  }
  return isLive
    ? { icon: 'checkmark-circle-outline', title: `${name} is live` }
    : {
        icon: 'time-outline',
        title: `${name} is in review`,
        children: 'The platform team is preparing your profile for you to approve.',
      };
}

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
