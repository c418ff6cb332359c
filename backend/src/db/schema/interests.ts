import { FUND_LEVELS, FUND_STATES } from '@founder-video/contract';
import { sql } from 'drizzle-orm';
import {
  char,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { belongsTo, instantNow } from './columns';
import { startups } from './startups';

export const fundLevel = pgEnum('fund_level', FUND_LEVELS);
export const fundState = pgEnum('fund_state', FUND_STATES);

const personAndStartup = () => ({
  userId: belongsTo(() => users.id),
  startupId: belongsTo(() => startups.id),
});

export const follows = pgTable(
  'follows',
  { ...personAndStartup(), createdAt: instantNow(), updatesSeenAt: instantNow() },
  (t) => [
    primaryKey({ columns: [t.userId, t.startupId] }),
    index().on(t.userId, t.createdAt, t.startupId),
    // With the date between them, or it would also serve one person's look-ups, from scattered pages.
    index().on(t.startupId, t.createdAt, t.userId),
  ],
);

export const ratings = pgTable(
  'ratings',
  { ...personAndStartup(), stars: smallint().notNull(), updatedAt: instantNow() },
  (t) => [
    primaryKey({ columns: [t.userId, t.startupId] }),
    index().on(t.userId, t.updatedAt, t.startupId),
    check('one_to_five_stars', sql`${t.stars} between 1 and 5`),
  ],
);

export const fundInterests = pgTable(
  'fund_interests',
  {
    ...personAndStartup(),
    level: fundLevel().notNull(),
    state: fundState().notNull().default('active'),
    updatedAt: instantNow(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.startupId] }),
    index().on(t.userId, t.updatedAt, t.startupId),
  ],
);

export const notes = pgTable(
  'notes',
  {
    ...personAndStartup(),
    text: text().notNull(),
    updatedAt: instantNow(),
    /** Folded once here, rather than for each of a person's notes on every search. */
    searchText: text().generatedAlwaysAs(sql`fold_text(text)`),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.startupId] }),
    index().on(t.userId, t.updatedAt, t.startupId),
  ],
);

/** A table of one person's marks on startups. */
export type OwnTable = typeof follows | typeof ratings | typeof fundInterests | typeof notes;

export const seenPitches = pgTable('seen_pitches', personAndStartup(), (t) => [
  primaryKey({ columns: [t.userId, t.startupId] }),
]);

/** Kept by a trigger on `follows`. */
export const followerCounts = pgTable(
  'follower_counts',
  {
    startupId: belongsTo(() => startups.id),
    country: char({ length: 2 }).notNull(),
    count: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.startupId, t.country] })],
);

/** Active fund interests, kept by a trigger on `fund_interests`. */
export const fundInterestCounts = pgTable('fund_interest_counts', {
  startupId: belongsTo(() => startups.id).primaryKey(),
  count: integer().notNull(),
});
