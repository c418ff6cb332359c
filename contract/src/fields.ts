import { z } from 'zod';
import { isCountry } from './countries';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (value: string): boolean =>
  !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

const tidy = (value: string): string => value.replace(/\r\n?/g, '\n').trim();

export const textLength = (value: string): number => [...tidy(value)].length;

/** Typed text of at most `max` code points, which may be empty. `label` names it in errors. */
export const optionalText = (label: string, max: number): z.ZodString =>
  z
    .string({ error: `${label} must be text.` })
    .overwrite(tidy)
    .refine(isStorable, `${label} contains a character that cannot be saved.`)
    .refine(
      (value) => textLength(value) <= max,
      `${label} can be at most ${max.toLocaleString('en')} characters.`,
    )
    .meta({ maxLength: max });

export const requiredText = (label: string, max: number): z.ZodString =>
  optionalText(label, max).min(1, `${label} cannot be empty.`);

export const idSchema = z.guid({ error: 'That is not a valid id.' }).toLowerCase();
export const idParams = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime();

export const calendarDate = (error: string): z.ZodISODate =>
  z.iso.date({ error }).refine((date) => date >= '1900', error);

const EMAIL_ERROR = 'Enter a valid email address.';
// zod's own patterns either refuse accents or take addresses that no mail can reach.
const EMAIL =
  /^(?!\.)(?!.*\.[.@])[\p{L}\p{M}\d.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\d-]+\.)+\p{L}[\p{L}\p{M}\d-]+$/u;

export const emailSchema = z
  .string({ error: EMAIL_ERROR })
  // An address copied from a contact card comes wrapped in invisible direction marks.
  .overwrite((email) => email.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, { error: 'An email address can be at most 254 characters.', abort: true })
  .regex(EMAIL, EMAIL_ERROR);

export const countrySchema = z
  .string({ error: 'Choose a country.' })
  .trim()
  .toUpperCase()
  .refine(isCountry, 'Choose a country from the list.');

/** A secret as typed: never trimmed or altered. */
export const secretSchema = (error: string): z.ZodString =>
  z
    .string({ error })
    .min(1, error)
    .refine(isStorable, 'That contains a character that cannot be saved.');
