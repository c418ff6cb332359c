const FEWEST_DIGITS = 7;
const MOST_DIGITS = 15;
/** Shorter numbers are mostly figures, and need another sign of being a phone number. */
const UNMISTAKABLE_DIGITS = 9;

const YEAR = '(?:19|20)\\d\\d';
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
/** One, or a range of two, that is not part of a longer number. */
const standingAlone = (pattern: string) =>
  new RegExp(`(?<![\\d+]|\\d[./-])(?:${pattern})(?:-(?:${pattern}))?(?!\\d|[./-]\\d)`, 'g');

const DATES_AND_TIMES = standingAlone(
  [
    `${YEAR}[./-]${DAY}[./-]${DAY}`,
    `${DAY}[./-] ?${DAY}[./-] ?${YEAR}`,
    `${DAY}[./]${DAY}[./]\\d\\d`,
    `${YEAR}(?: ?[ /-] ?${YEAR})+`,
    '\\d{1,2}:\\d\\d',
  ].join('|'),
);

const RUN_OF_DIGITS = /\+? ?\(?\d(?:[ ()./-]{0,3}\d)+/g;
const AMOUNT_BEFORE = /(?:[€$£¥₹#]|\b(?:eur|usd|gbp|chf|sek|nok|dkk|pln|czk)) ?$/;
const AMOUNT_AFTER =
  /^(?:,\d+)? ?(?:[€$£¥₹%]|(?:eur|euros?|usd|dollars?|gbp|chf|kr|pln|k|m|bn|million|users|units|tonnes|kwh)\b)/;
const ROUND_FIGURE =
  /^[1-9]\d{0,2}(?:[ .]?\d{3})*[ .]?000(?: ?[/-] ?[1-9][\d .]*)?$|^[1-9]\d* ?- ?[1-9][\d .]*000$/;
const DECIMAL = /^\d{1,3}\.\d+$|\d\.\d\d?(?: |-)/;
const LOCAL_SHAPE = /^(?:\d{3}-\d{4}|\d\d(?: \d\d){3}|0[1-9].*)$/;
const PHONE_WORD =
  /\b(?:call|phone|tel|mobile|cell|whatsapp|signal|telegram|sms|text me|reach me|my number)\b\D*$/;
const CONTEXT_LENGTH = 30;

function isPhoneNumber(run: string, before: string, after: string): boolean {
  const digits = run.replace(/\D/g, '').length;
  if (digits < FEWEST_DIGITS) return false;
  if (AMOUNT_BEFORE.test(before) || AMOUNT_AFTER.test(after)) return false;
  if (/^\+ ?\(?[1-9]/.test(run)) return !ROUND_FIGURE.test(run.slice(1).trim()) || digits > 9;
  if (/^\(?0\d/.test(run)) return true;
  if (ROUND_FIGURE.test(run) || DECIMAL.test(run)) return false;
  if (PHONE_WORD.test(before) || LOCAL_SHAPE.test(run)) return true;
  return digits >= UNMISTAKABLE_DIGITS && digits <= MOST_DIGITS;
}

/** Whether lower-case text holds a phone number, as opposed to a date, an amount or a range. */
export function hasPhoneNumber(text: string): boolean {
  const plain = text.replace(/[‐-―]/g, '-').replace(DATES_AND_TIMES, ',');
  return [...plain.matchAll(RUN_OF_DIGITS)].some(({ 0: run, index }) => {
    const end = index + run.length;
    const before = plain.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    return isPhoneNumber(run.trim(), before, plain.slice(end, end + CONTEXT_LENGTH));
  });
}
