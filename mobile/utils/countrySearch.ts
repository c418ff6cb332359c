import { countries } from '@founder-video/contract';

type Country = (typeof countries)[number];

/** Names in everyday use that the list does not carry. */
const otherNames: Record<string, string> = {
  AE: 'UAE',
  CI: 'Côte d’Ivoire Ivory Coast',
  CZ: 'Czechia Czech Republic',
  DE: 'Deutschland',
  GB: 'UK Great Britain England Scotland Wales',
  NL: 'Holland',
  TR: 'Türkiye Turkey',
  US: 'USA America',
};

const simplified = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .toLowerCase()
    .trim();

/** Best first: the exact code, then names that start with the text, then any other match. */
export function searchCountries(typed: string): Country[] {
  const text = simplified(typed);
  const tests: ((country: Country) => boolean)[] = [
    ({ code }) => simplified(code) === text,
    ({ code }) =>
      simplified(otherNames[code] ?? '')
        .split(' ')
        .includes(text) && text !== '',
    ({ name }) => simplified(name).startsWith(text),
    ({ code, name }) => simplified(`${name} ${otherNames[code] ?? ''}`).includes(text),
  ];
  return [...new Set(tests.flatMap((test) => countries.filter(test)))];
}
