import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { followerCounts, fundInterestCounts, startups } from '../db/schema';
import { found } from '../utils/refusal';
import type { FollowerCounts } from '../views/followers.view';

// Triggers keep these counts, so 100,000 followers cost no more to read than ten.
const selectCounts = prepared((db) =>
  db
    .select({
      byCountry: sql<Record<string, number>>`(select
        coalesce(json_object_agg(${followerCounts.country}, ${followerCounts.count}), '{}')
        from ${followerCounts} where ${eq(followerCounts.startupId, startups.id)})`,
      activeFundInterests: sql<number>`coalesce(${fundInterestCounts.count}, 0)`,
    })
    .from(startups)
    .leftJoin(fundInterestCounts, eq(fundInterestCounts.startupId, startups.id))
    .where(eq(startups.id, sql.placeholder('startupId'))),
);

/** A founder who has been taken off a team has no startup. */
export async function countFollowers(
  ctx: Context,
  startupId: string | null,
): Promise<FollowerCounts> {
  const [counts] = await selectCounts(ctx, { startupId });
  return found(counts, 'startup');
}
