import type { ProfileContent } from '@founder-video/contract';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { faqs, media, milestones, startups, teamMembers } from '../db/schema';
import { found } from '../utils/refusal';
import type { ProfileRow } from '../views/profile.view';
import { cardColumns } from './startup-card.service';
import { startupIsLive } from './visibility';

/** The selected startup's rows of `table`, in their order, as JSON objects with these fields. */
function listIn<Items>(
  table: typeof milestones | typeof teamMembers | typeof faqs,
  fields: Record<string, SQLWrapper>,
): SQL<Items> {
  const pairs = Object.entries(fields).map(([name, value]) => sql`'${sql.raw(name)}', ${value}`);
  const item = sql`json_build_object(${sql.join(pairs, sql`, `)})`;
  return sql<Items>`(select coalesce(json_agg(${item} order by ${table.position}), '[]')
    from ${table} where ${eq(table.startupId, startups.id)})`;
}

const selectProfile = prepared((db) =>
  db
    .select({
      ...cardColumns(sql.placeholder('viewerId')),
      problem: startups.problem,
      solution: startups.solution,
      product: startups.product,
      market: startups.market,
      traction: startups.traction,
      featuredRank: startups.featuredRank,
      approvedAt: sql`${startups.approvedAt}`.mapWith(startups.createdAt),
      milestones: listIn<ProfileContent['milestones']>(milestones, {
        date: milestones.date,
        title: milestones.title,
      }),
      team: listIn<ProfileContent['team']>(teamMembers, {
        name: teamMembers.name,
        role: teamMembers.role,
      }),
      faqs: listIn<ProfileContent['faqs']>(faqs, { question: faqs.question, answer: faqs.answer }),
    })
    .from(startups)
    .innerJoin(media, eq(media.id, startups.pitchMediaId))
    .where(and(eq(startups.id, sql.placeholder('id')), startupIsLive)),
);

export async function getProfile(ctx: Context, viewerId: string, id: string): Promise<ProfileRow> {
  const [profile] = await selectProfile(ctx, { viewerId, id });
  return found(profile, 'startup');
}
