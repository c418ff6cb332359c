import {
  STATUS_LABELS,
  WORDING,
  type ReviewItem,
  type StartupStatus,
} from '@founder-video/contract';
import { View } from 'react-native';
import { Badge, type BadgeTone } from '@/components/ui';

type Standing = Pick<
  ReviewItem,
  'status' | 'featured' | 'featuredRank' | 'hasFounders' | 'revisionState'
>;

const STATUS_TONES: Record<StartupStatus, BadgeTone> = {
  applied: 'solid',
  in_review: 'neutral',
  awaiting_founder: 'neutral',
  live: 'accent',
  suspended: 'danger',
};

function badgesOf(startup: Standing): { label: string; tone: BadgeTone }[] {
  const { status, featured, featuredRank, hasFounders, revisionState } = startup;
  const isLive = status === 'live';
  const rank = featuredRank === null ? '' : ` #${featuredRank}`;
  const badges: [shown: boolean, label: string, tone: BadgeTone][] = [
    [true, STATUS_LABELS[status], STATUS_TONES[status]],
    [isLive && featured, WORDING.featured + rank, 'neutral'],
    [isLive && revisionState === 'sent', 'Revision sent', 'neutral'],
    [revisionState === 'changes_requested', 'Changes requested', 'warning'],
    [isLive && !hasFounders, 'No founders', 'warning'],
  ];
  return badges.filter(([shown]) => shown).map(([, label, tone]) => ({ label, tone }));
}

export function StatusBadges({ startup }: { startup: Standing }) {
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5 pt-1">
      {badgesOf(startup).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
