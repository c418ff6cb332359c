import type { Interest } from '@founder-video/contract';
import { posterAddress } from './media.view';

type Dates = 'followedAt' | 'ratedAt' | 'signalledAt' | 'notedAt' | 'updatesSeenAt';

export type InterestRow = Pick<Interest, 'stars' | 'level' | 'state' | 'newUpdates'> &
  Omit<Interest['startup'], 'poster'> &
  Record<Dates, Date | null> & { pitchId: string | null; placeholder: string; note: string | null };

function startupOf(row: InterestRow): Interest['startup'] {
  const { id, name, available, tagline, pitchId, placeholder } = row;
  if (!available || !pitchId) return { id, name, available: false, tagline: '', poster: null };
  return {
    id,
    name,
    available,
    tagline,
    poster: { posterUrl: posterAddress(pitchId), placeholder },
  };
}

const timeOf = (date: Date | null) => date?.toISOString() ?? null;

export const interestView = (row: InterestRow): Interest => ({
  id: row.id,
  startup: startupOf(row),
  following: row.followedAt !== null,
  stars: row.stars,
  level: row.level,
  state: row.state,
  note: row.note ?? '',
  followedAt: timeOf(row.followedAt),
  ratedAt: timeOf(row.ratedAt),
  signalledAt: timeOf(row.signalledAt),
  notedAt: timeOf(row.notedAt),
  updatesSeenAt: timeOf(row.updatesSeenAt),
  newUpdates: row.newUpdates,
});
