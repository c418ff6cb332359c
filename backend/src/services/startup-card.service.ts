import type { FundLevel, Stance } from '@founder-video/contract';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  follows,
  fundInterests,
  media,
  notes,
  ratings,
  startups,
  type OwnTable,
} from '../db/schema';

type ViewerId = SQLWrapper | string;

/** The viewer's own marks on the selected startup: a primary-key look-up each. */
function stanceColumns(viewerId: ViewerId): { [Key in keyof Stance]: SQL<Stance[Key]> } {
  const own = <Value>(value: SQLWrapper, table: OwnTable) =>
    sql<Value>`(select ${value} from ${table}
      where ${and(eq(table.userId, viewerId), eq(table.startupId, startups.id))})`;
  return {
    following: sql<boolean>`${own(sql`1`, follows)} is not null`,
    stars: own<number | null>(ratings.stars, ratings),
    level: own<FundLevel | null>(fundInterests.level, fundInterests),
    state: own<Stance['state']>(fundInterests.state, fundInterests),
    note: sql<string>`coalesce(${own(notes.text, notes)}, '')`,
  };
}

/** What a card shows, from `startups` joined to its pitch in `media`. */
export const cardColumns = (viewerId: ViewerId) => ({
  id: startups.id,
  name: startups.name,
  tagline: startups.tagline,
  sector: startups.sector,
  stage: startups.stage,
  country: startups.country,
  featured: startups.featured,
  captions: startups.captions,
  pitch: {
    id: media.id,
    type: media.type,
    width: media.width,
    height: media.height,
    durationSec: media.durationSec,
    placeholder: media.placeholder,
  },
  mine: stanceColumns(viewerId),
});
