import type { ProfileContent, StartupProfile } from '@founder-video/contract';
import { startupCardView, type CardRow } from './startup-card.view';

export type ProfileRow = CardRow &
  ProfileContent & { featuredRank: number | null; approvedAt: Date };

export const profileView = (row: ProfileRow): StartupProfile => ({
  ...startupCardView(row),
  status: 'live',
  featuredRank: row.featured ? row.featuredRank : null,
  approvedAt: row.approvedAt.toISOString(),
  problem: row.problem,
  solution: row.solution,
  product: row.product,
  market: row.market,
  traction: row.traction,
  milestones: row.milestones.map(({ date, title }) => ({ date, title })),
  team: row.team.map(({ name, role }) => ({ name, role })),
  faqs: row.faqs.map(({ question, answer }) => ({ question, answer })),
});
