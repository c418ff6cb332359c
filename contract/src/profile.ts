import { z } from 'zod';
import { idParams, timestampSchema } from './fields';
import type { RouteTable } from './route';
import { profileContentSchema, startupCardSchema } from './startup';

export const startupProfileSchema = startupCardSchema.extend({
  ...profileContentSchema.shape,
  status: z.literal('live'),
  featuredRank: z.number().nullable(),
  /** When the founders approved this version. */
  approvedAt: timestampSchema,
});
export type StartupProfile = z.infer<typeof startupProfileSchema>;

/** Stands for every country that has too few followers to be named. */
export const OTHER_COUNTRIES = 'Other';

export const followersSchema = z.object({
  total: z.number(),
  /** Largest first, and `Other` last. */
  countries: z.array(z.object({ country: z.string(), count: z.number() })),
  activeFundInterests: z.number(),
});
export type Followers = z.infer<typeof followersSchema>;

export const profileRoutes = {
  getStartup: {
    method: 'get',
    path: '/startups/:id',
    summary: 'The profile of a live startup, and what you hold on it',
    params: idParams,
    response: startupProfileSchema,
  },
  getFollowers: {
    method: 'get',
    path: '/founder/followers',
    summary: "Your startup's followers by country, and its number of active fund interests",
    response: followersSchema,
  },
} satisfies RouteTable;
