import {
  LIMITS,
  REVISION_STATES,
  SECTORS,
  STAGES,
  STARTUP_STATUSES,
  type CaptionCue,
  type ProfileContent,
} from '@founder-video/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  char,
  check,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { belongsTo, instant, instantNow, randomId, refersTo } from './columns';
import { media } from './media';

export const startupStatus = pgEnum('startup_status', STARTUP_STATUSES);
export const sector = pgEnum('sector', SECTORS);
export const stage = pgEnum('stage', STAGES);
export const revisionState = pgEnum('revision_state', REVISION_STATES);

const pitchMedia = () => uuid().references((): AnyPgColumn => media.id);

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The words of some columns, without case or accents. Punctuation only ever separates words. */
const wordsIn = (...columns: string[]) =>
  tsvector().generatedAlwaysAs(
    sql.raw(`to_tsvector('simple',
      regexp_replace(fold_text(${columns.join(" || ' ' || ")}), '[[:punct:]]', ' ', 'g'))`),
  );

const isLive = (t: { status: AnyPgColumn }) => sql`${t.status} = 'live'`;

/** Profiles change rarely, and every search would otherwise read the list of pending changes. */
const SEARCH_INDEX = { fastupdate: false };

/** Once a startup has been live, these columns hold only what its founders approved. */
export const startups = pgTable(
  'startups',
  {
    id: randomId(),
    name: text().notNull(),
    tagline: text().notNull(),
    sector: sector().notNull(),
    stage: stage().notNull(),
    country: char({ length: 2 }).notNull(),
    problem: text().notNull(),
    solution: text().notNull(),
    product: text().notNull(),
    market: text().notNull(),
    traction: text().notNull(),
    pitchMediaId: pitchMedia(),
    captions: jsonb().$type<CaptionCue[]>().notNull().default([]),
    status: startupStatus().notNull().default('applied'),
    suspensionReason: text(),
    featured: boolean().notNull().default(false),
    featuredRank: integer(),
    /** The latest approval. */
    approvedAt: instant(),
    /** The first approval, so that a revision does not move a startup up in Discover. */
    wentLiveAt: instant(),
    createdAt: instantNow(),
    /** Ascending: Featured by rank, then the newest. One number keeps Discover to one index scan. */
    discoverOrder: bigint({ mode: 'number' }).generatedAlwaysAs(
      sql`case when featured then coalesce(featured_rank, 1000000) - 9000000000000000
        else (extract(epoch from went_live_at at time zone 'UTC') * -1000)::bigint end`,
    ),
    /** Without spaces, so that any part of a name finds it, however it is split. */
    searchName: text().generatedAlwaysAs(
      sql`regexp_replace(fold_text(name), '[[:punct:][:space:]]', '', 'g')`,
    ),
    searchHeading: wordsIn('name', 'tagline'),
    searchText: wordsIn('name', 'tagline', 'problem', 'solution', 'product', 'market', 'traction'),
  },
  (t) => [
    index().on(t.discoverOrder, t.id).where(isLive(t)),
    index().on(t.status, t.createdAt, t.id),
    index().on(t.createdAt, t.id),
    index().on(t.pitchMediaId),
    index().on(t.country, t.discoverOrder, t.id).where(isLive(t)),
    index().on(t.sector, t.discoverOrder, t.id).where(isLive(t)),
    index().using('gin', t.searchName.op('gin_trgm_ops')).with(SEARCH_INDEX).where(isLive(t)),
    index().using('gin', t.searchHeading).with(SEARCH_INDEX).where(isLive(t)),
    index().using('gin', t.searchText).with(SEARCH_INDEX).where(isLive(t)),
    check('tagline_length', sql`char_length(${t.tagline}) <= ${sql.raw(String(LIMITS.tagline))}`),
    check(
      'live_only_when_approved',
      sql`${t.status} <> 'live'
        or num_nulls(${t.approvedAt}, ${t.wentLiveAt}, ${t.pitchMediaId}) = 0`,
    ),
  ],
);
export type StartupRow = typeof startups.$inferSelect;

const profileListItem = () => ({
  id: randomId(),
  startupId: belongsTo(() => startups.id),
  position: integer().notNull(),
});

export const milestones = pgTable(
  'milestones',
  { ...profileListItem(), date: date().notNull(), title: text().notNull() },
  (t) => [unique().on(t.startupId, t.position)],
);

export const teamMembers = pgTable(
  'team_members',
  {
    ...profileListItem(),
    name: text().notNull(),
    role: text().notNull(),
    userId: refersTo(() => users.id),
  },
  (t) => [unique().on(t.startupId, t.position)],
);

export const faqs = pgTable(
  'faqs',
  { ...profileListItem(), question: text().notNull(), answer: text().notNull() },
  (t) => [unique().on(t.startupId, t.position)],
);

export const applications = pgTable(
  'applications',
  {
    startupId: belongsTo(() => startups.id).primaryKey(),
    clientId: uuid().notNull().unique(),
    contactName: text().notNull(),
    contactEmail: text().notNull(),
  },
  (t) => [index().on(t.contactEmail)],
);

/** What staff are editing. Every startup has one, and no investor ever sees it. */
export const profileDrafts = pgTable(
  'profile_drafts',
  {
    startupId: belongsTo(() => startups.id).primaryKey(),
    content: jsonb().$type<ProfileContent>().notNull(),
    pitchMediaId: pitchMedia().notNull(),
    /** Counts saves, so that one editor cannot overwrite another unseen. */
    version: integer().notNull().default(1),
  },
  (t) => [index().on(t.pitchMediaId)],
);

export const profileRevisions = pgTable(
  'profile_revisions',
  {
    id: randomId(),
    startupId: belongsTo(() => startups.id),
    number: integer().notNull(),
    snapshot: jsonb().$type<ProfileContent>().notNull(),
    pitchMediaId: pitchMedia().notNull(),
    state: revisionState().notNull().default('sent'),
    note: text(),
    createdAt: instantNow(),
  },
  (t) => [unique().on(t.startupId, t.number), index().on(t.pitchMediaId)],
);
export type RevisionRow = typeof profileRevisions.$inferSelect;
