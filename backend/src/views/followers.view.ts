import { LIMITS, OTHER_COUNTRIES, type Followers } from '@founder-video/contract';

export interface FollowerCounts {
  byCountry: Record<string, number>;
  activeFundInterests: number;
}

const sumOf = (rows: { count: number }[]) => rows.reduce((sum, { count }) => sum + count, 0);

/** A country with very few followers could point at a person, so it is never named. */
export function followersView({ byCountry, activeFundInterests }: FollowerCounts): Followers {
  const rows = Object.entries(byCountry).map(([country, count]) => ({ country, count }));
  const named = rows
    .filter(({ count }) => count >= LIMITS.smallestCountryGroup)
    .sort((a, b) => b.count - a.count || a.country.localeCompare(b.country));
  const total = sumOf(rows);
  const others = total - sumOf(named);
  return {
    total,
    countries: others > 0 ? [...named, { country: OTHER_COUNTRIES, count: others }] : named,
    activeFundInterests,
  };
}
