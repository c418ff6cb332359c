import {
  captionCueSchema,
  profileContentSchema,
  type ProfileContent,
} from '@founder-video/contract';
import { z } from 'zod';

/** A profile as it is typed: a caption's times are text until it is saved. */
export type TypedProfile = Omit<ProfileContent, 'captions'> & {
  captions: Record<'start' | 'end' | 'text', string>[];
};
export type Part = keyof TypedProfile;

/** The parts that were changed, each with what the server held when the change began. */
export type Edits = { [P in Part]?: { from: TypedProfile[P]; to: TypedProfile[P] } };

export const PART_LABELS: Record<Part, string> = {
  name: 'Name',
  tagline: 'Tagline',
  sector: 'Sector',
  stage: 'Stage',
  country: 'Country',
  problem: 'Problem',
  solution: 'Solution',
  product: 'Product',
  market: 'Market',
  traction: 'Traction',
  milestones: 'Milestones',
  team: 'Team',
  faqs: 'FAQ',
  captions: 'Captions',
};

/** Reads `4`, `4.5`, `4,5` and `0:04.5`. */
const typedSecondsSchema = z
  .string()
  .trim()
  .regex(/^(\d+:)?\d+([.,]\d+)?$/, 'Enter seconds, such as 4.5.')
  .transform((text) =>
    text
      .replace(',', '.')
      .split(':')
      .reduce((total, part) => total * 60 + Number(part), 0),
  );

const typedCaptionSchema = captionCueSchema
  .extend({ start: typedSecondsSchema, end: typedSecondsSchema })
  .refine(({ start, end }) => end > start, { path: ['end'], error: 'End after the start.' });

export const typedProfileSchema = profileContentSchema.extend({
  captions: z.array(typedCaptionSchema).pipe(profileContentSchema.shape.captions),
});

export function typedCaptions(captions: ProfileContent['captions']): TypedProfile['captions'] {
  return captions.map(({ start, end, text }) => ({ start: `${start}`, end: `${end}`, text }));
}

export function typedProfile(content: ProfileContent): TypedProfile {
  return { ...content, captions: typedCaptions(content.captions) };
}

// PostgreSQL gives an object's keys back in an order of its own.
const ROW_KEYS = ['date', 'title', 'name', 'role', 'question', 'answer', 'start', 'end', 'text'];
const isSame = (first: unknown, second: unknown) =>
  JSON.stringify(first, ROW_KEYS) === JSON.stringify(second, ROW_KEYS);

const partsOf = (edits: Edits) => Object.keys(edits) as Part[];

export function withoutEdit(edits: Edits, part: Part): Edits {
  const { [part]: _dropped, ...others } = edits;
  return others;
}

export function withEdit<P extends Part>(
  edits: Edits,
  saved: TypedProfile,
  part: P,
  to: TypedProfile[P],
): Edits {
  if (isSame(to, saved[part])) return withoutEdit(edits, part);
  return { ...edits, [part]: { from: edits[part]?.from ?? saved[part], to } };
}

/** Edits lie over the latest saved draft, so what someone else saved in other parts is kept. */
export function applyEdits(saved: TypedProfile, edits: Edits): TypedProfile {
  return { ...saved, ...Object.fromEntries(partsOf(edits).map((part) => [part, edits[part]?.to])) };
}

export function changedParts(saved: TypedProfile, edits: Edits): Part[] {
  return partsOf(edits).filter((part) => !isSame(edits[part]?.to, saved[part]));
}

/** The parts that someone else has changed too, and differently. */
export function conflictingParts(saved: TypedProfile, edits: Edits): Part[] {
  return changedParts(saved, edits).filter((part) => !isSame(edits[part]?.from, saved[part]));
}

/** What was typed while `sent` was on its way, as edits of what the server then `saved`. */
export function editsSince(sent: TypedProfile, now: TypedProfile, saved: TypedProfile): Edits {
  return (Object.keys(PART_LABELS) as Part[])
    .filter((part) => !isSame(now[part], sent[part]))
    .reduce((edits, part) => withEdit(edits, saved, part, now[part]), {});
}
