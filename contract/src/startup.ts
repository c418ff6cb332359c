import { z } from 'zod';
import { calendarDate, countrySchema, idSchema, requiredText } from './fields';
import { LIMITS } from './limits';

export const STARTUP_STATUSES = [
  'applied',
  'in_review',
  'awaiting_founder',
  'live',
  'suspended',
] as const;
export type StartupStatus = (typeof STARTUP_STATUSES)[number];

export const SECTOR_LABELS = {
  climate: 'Climate',
  health: 'Health',
  fintech: 'Fintech',
  food: 'Food',
  mobility: 'Mobility',
  education: 'Education',
  industry: 'Industry',
  software: 'Software',
  consumer: 'Consumer',
  other: 'Other',
} as const;
export type Sector = keyof typeof SECTOR_LABELS;
export const SECTORS = Object.keys(SECTOR_LABELS) as [Sector, ...Sector[]];
export const sectorSchema = z.enum(SECTORS, { error: 'Choose a sector from the list.' });

export const STAGE_LABELS = {
  idea: 'Idea',
  pre_seed: 'Pre-seed',
  seed: 'Seed',
  series_a: 'Series A',
} as const;
export type Stage = keyof typeof STAGE_LABELS;
export const STAGES = Object.keys(STAGE_LABELS) as [Stage, ...Stage[]];
export const stageSchema = z.enum(STAGES, { error: 'Choose a stage from the list.' });

export const FUND_LEVEL_LABELS = {
  curious: 'Curious',
  interested: 'Interested',
  very_interested: 'Very interested',
} as const;
export type FundLevel = keyof typeof FUND_LEVEL_LABELS;
export const FUND_LEVELS = Object.keys(FUND_LEVEL_LABELS) as [FundLevel, ...FundLevel[]];

export const FUND_STATES = ['active', 'withdrawn'] as const;

/** Times are in seconds. */
export const captionCueSchema = z.object({
  start: z.number().min(0),
  end: z.number().min(0),
  text: requiredText('A caption', LIMITS.shortText),
});
export type CaptionCue = z.infer<typeof captionCueSchema>;

const listOf = <Item extends z.ZodType>(
  item: Item,
  label: string,
  max: number = LIMITS.profileListItems,
) => z.array(item).max(max, `A profile can have at most ${max} ${label}.`);

/** Everything that founders approve, apart from the pitch video itself. */
export const profileContentSchema = z.object({
  name: requiredText('The name', LIMITS.startupName),
  tagline: requiredText('The tagline', LIMITS.tagline),
  sector: sectorSchema,
  stage: stageSchema,
  country: countrySchema,
  problem: requiredText('The problem', LIMITS.section),
  solution: requiredText('The solution', LIMITS.section),
  product: requiredText('The product', LIMITS.section),
  market: requiredText('The market', LIMITS.section),
  traction: requiredText('The traction', LIMITS.section),
  milestones: listOf(
    z.object({
      date: calendarDate('Enter the date of the milestone.'),
      title: requiredText('A milestone', LIMITS.shortText),
    }),
    'milestones',
  ),
  team: listOf(
    z.object({
      name: requiredText('A name', LIMITS.displayName),
      role: requiredText('A role', LIMITS.shortText),
    }),
    'team members',
  ),
  faqs: listOf(
    z.object({
      question: requiredText('A question', LIMITS.shortText),
      answer: requiredText('An answer', LIMITS.section),
    }),
    'questions',
  ),
  captions: listOf(captionCueSchema, 'captions', LIMITS.captionCues),
});
export type ProfileContent = z.infer<typeof profileContentSchema>;

/** A pitch video. Addresses are relative to the server. */
export const pitchSchema = z.object({
  pitchVideoUrl: z.string(),
  pitchVideoLowUrl: z.string(),
  posterUrl: z.string(),
  placeholder: z.string(),
  width: z.number(),
  height: z.number(),
  durationSec: z.number(),
});
export type Pitch = z.infer<typeof pitchSchema>;

/** What the viewer holds on a startup. Nobody else ever receives it. */
export const stanceSchema = z.object({
  following: z.boolean(),
  stars: z.number().nullable(),
  level: z.enum(FUND_LEVELS).nullable(),
  state: z.enum(FUND_STATES).nullable(),
  note: z.string(),
});
export type Stance = z.infer<typeof stanceSchema>;

export const startupCardSchema = profileContentSchema
  .pick({ name: true, tagline: true, sector: true, stage: true, country: true, captions: true })
  .extend({ id: idSchema, featured: z.boolean(), ...pitchSchema.shape, mine: stanceSchema });
export type StartupCard = z.infer<typeof startupCardSchema>;
