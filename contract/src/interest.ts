import { z } from 'zod';
import { idParams, idSchema, optionalText, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { pageOf, pageQuery } from './paging';
import type { RouteTable } from './route';
import { FUND_LEVELS, stanceSchema } from './startup';

export const MOST_STARS = 5;
/** New updates are counted up to here. */
export const MOST_NEW_UPDATES = 10;

export const INTEREST_SORTS = ['date', 'name', 'stars', 'level'] as const;
export type InterestSort = (typeof INTEREST_SORTS)[number];

export type InterestList = 'following' | 'rated' | 'funding' | 'noted' | 'all';

/** A row of My interests: a startup, and everything that the viewer holds on it. */
export const interestSchema = stanceSchema.extend({
  /** The startup's. */
  id: idSchema,
  /** One that is no longer available keeps only its name. */
  startup: z.object({
    id: idSchema,
    name: z.string(),
    available: z.boolean(),
    tagline: z.string(),
    poster: z.object({ posterUrl: z.string(), placeholder: z.string() }).nullable(),
  }),
  followedAt: timestampSchema.nullable(),
  ratedAt: timestampSchema.nullable(),
  signalledAt: timestampSchema.nullable(),
  notedAt: timestampSchema.nullable(),
  updatesSeenAt: timestampSchema.nullable(),
  /** Updates posted since `updatesSeenAt`, for a followed startup. */
  newUpdates: z.number(),
});
export type Interest = z.infer<typeof interestSchema>;

const EARLIER_TIME_ERROR = 'An earlier time looks like 2027-01-04T09:30:00.000Z.';
const earlierTime = z.iso
  .datetime({ error: EARLIER_TIME_ERROR })
  .refine((time) => time >= '1970', EARLIER_TIME_ERROR)
  .optional();

/** Undo passes `at` to put an entry back with the date that it had. */
const undoQuery = z.object({ at: earlierTime });

const STARS_ERROR = `A rating is a whole number of stars from 1 to ${MOST_STARS}.`;

const listRoute = (list: InterestList, summary: string) =>
  ({
    method: 'get',
    path: `/interests/${list}`,
    summary,
    query: pageQuery.extend({
      q: optionalText('A search', LIMITS.search).optional(),
      sort: z
        .enum(INTEREST_SORTS, { error: `Sort by one of: ${INTEREST_SORTS.join(', ')}.` })
        .default('date'),
    }),
    response: pageOf(interestSchema),
  }) as const;

export const interestRoutes = {
  follow: {
    method: 'put',
    path: '/startups/:id/follow',
    summary: 'Follow a live startup',
    params: idParams,
    query: undoQuery.extend({ updatesSeenAt: earlierTime }),
  },
  unfollow: {
    method: 'delete',
    path: '/startups/:id/follow',
    summary: 'Stop following a startup',
    params: idParams,
  },
  markUpdatesSeen: {
    method: 'put',
    path: '/startups/:id/updates-seen',
    summary: "Start a followed startup's count of new updates afresh",
    params: idParams,
  },
  rate: {
    method: 'put',
    path: '/startups/:id/rating',
    summary: 'Rate a live startup, for you alone',
    params: idParams,
    query: undoQuery,
    body: z.object({
      stars: z.int({ error: STARS_ERROR }).min(1, STARS_ERROR).max(MOST_STARS, STARS_ERROR),
    }),
  },
  clearRating: {
    method: 'delete',
    path: '/startups/:id/rating',
    summary: 'Remove your rating',
    params: idParams,
  },
  signalInterest: {
    method: 'put',
    path: '/startups/:id/fund-interest',
    summary: 'Signal non-binding interest in a live startup, or change its level',
    params: idParams,
    query: undoQuery,
    body: z.object({
      level: z.enum(FUND_LEVELS, { error: `The level is one of: ${FUND_LEVELS.join(', ')}.` }),
    }),
  },
  withdrawInterest: {
    method: 'delete',
    path: '/startups/:id/fund-interest',
    summary: 'Withdraw your interest. It stays listed as withdrawn, unless you pass `forget`',
    params: idParams,
    query: undoQuery.extend({
      forget: z.enum(['true', 'false'], { error: 'forget must be true or false.' }).optional(),
    }),
  },
  saveNote: {
    method: 'put',
    path: '/startups/:id/note',
    summary: 'Save your private note on a startup. Empty text removes it',
    params: idParams,
    body: z.object({ text: optionalText('A note', LIMITS.note) }),
  },
  deleteNote: {
    method: 'delete',
    path: '/startups/:id/note',
    summary: 'Remove your private note',
    params: idParams,
  },
  listFollowing: listRoute('following', 'The startups that you follow'),
  listRated: listRoute('rated', 'The startups that you rated'),
  listFunding: listRoute('funding', 'Your fund interests, withdrawn ones included'),
  listNoted: listRoute('noted', 'The startups that you wrote a note on'),
  listAllInterests: listRoute('all', 'Every startup that you hold anything on'),
} satisfies RouteTable;
