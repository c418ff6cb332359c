import type { OwnStartup } from '@founder-video/contract';
import type { ComponentProps } from 'react';
import type { Notice } from '@/components/ui';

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
