import { FUND_LEVEL_LABELS, type Stance } from '@founder-video/contract';
import { Badge } from '@/components/ui';

type Signal = Pick<Stance, 'level' | 'state'>;

export function levelLabel({ level, state }: Signal): string | null {
  return level && (state === 'withdrawn' ? 'Withdrawn' : FUND_LEVEL_LABELS[level]);
}

export function LevelBadge(signal: Signal) {
  const label = levelLabel(signal);
  return label && <Badge label={label} tone={signal.state === 'active' ? 'accent' : 'neutral'} />;
}
