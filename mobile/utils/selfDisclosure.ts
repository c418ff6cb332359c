import type { Me } from '@founder-video/contract';
import { hasPhoneNumber } from './phoneNumbers';

export type Disclosure = 'name' | 'email' | 'phone';

/** Names that are also plain words or months. They count only where someone names themselves. */
const EVERYDAY_WORDS = new Set(
  `april art august best bill black bond brown burn can capital case cash chance cook day del della
  den der don earl faith field frank fund gene grace grant gray green guy hall hill hope invest
  investor jan jun june king lane law long love mai man mar march mark max may miles page park pat
  penny price ray rich rob rose small stone sue summer the van ventures von ward west white will
  wood young`.split(/\s+/),
);
const SHORTEST_TELLING_NAME = 3;
const INTRODUCTION = "(?:i am|i'?m|name is|name's|this is|call me)";
const WITHOUT_SPACES = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const EMAIL_ADDRESS = /[^\s@]@[^\s@.]+\.[a-z]{2}/;

/** Without case or accents. Hangul is put together again, so that its syllables stay whole. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/’/g, "'")
    .toLowerCase();

const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{M}]+/gu) ?? [];

const holdsInOrder = (words: string[], sought: string[]) =>
  ` ${words.join(' ')} `.includes(` ${sought.join(' ')} `);

function namesThemselves(text: string, part: string): boolean {
  const introduced = `\\b${INTRODUCTION} ${part} *(?:[,.!\\n]|$|and |from )`;
  const signed = `[,\\n—–-]\\s*${part}[.!]?$`;
  return new RegExp(`${introduced}|${signed}`).test(text);
}

function hasName(text: string, name: string): boolean {
  const [words, parts] = [wordsOf(text), wordsOf(name)];
  if (WITHOUT_SPACES.test(name)) return words.join('').includes(parts.join(''));
  if (parts.length > 1 && holdsInOrder(words, parts)) return true;
  // As in a link to a profile page.
  if (parts.length > 1 && words.includes(parts.join(''))) return true;
  return parts.some((part) =>
    part.length < SHORTEST_TELLING_NAME || EVERYDAY_WORDS.has(part)
      ? namesThemselves(text, part)
      : words.includes(part),
  );
}

/** What in a draft could tell founders who its anonymous writer is. It never leaves the phone. */
export function findDisclosures(
  draft: string,
  { displayName, email }: Pick<Me, 'displayName' | 'email'>,
): Disclosure[] {
  const text = fold(draft).trim();
  const [mailbox = '', domain = ''] = fold(email).split('@');
  const mailboxWords = wordsOf(mailbox.replace(/\+.*/, ''));
  const withoutAddresses = text
    .split(/(\s+)/)
    .filter((word) => !EMAIL_ADDRESS.test(word))
    .join('');
  const spelledOut = wordsOf(text).filter((word) => word !== 'at' && word !== 'dot');

  const found: Record<Disclosure, boolean> = {
    // The display name starts empty, but an address such as greta.lind@ holds the name too.
    name:
      hasName(withoutAddresses, fold(displayName)) ||
      (mailboxWords.length > 1 && holdsInOrder(wordsOf(withoutAddresses), mailboxWords)),
    // Any address counts: one from work says as much as the one signed up with.
    email:
      EMAIL_ADDRESS.test(text) || holdsInOrder(spelledOut, [...mailboxWords, ...wordsOf(domain)]),
    phone: hasPhoneNumber(withoutAddresses),
  };
  return (['name', 'email', 'phone'] as const).filter((kind) => found[kind]);
}
