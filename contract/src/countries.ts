import names from 'countries-list/minimal/countries.en.min.json';

// Bundled because Hermes has no Intl.DisplayNames.
const namesByCode = new Map<string, string>(Object.entries(names));

export const countries: { code: string; name: string }[] = [...namesByCode]
  .map(([code, name]) => ({ code, name }))
  .sort((a, b) => a.name.localeCompare(b.name, 'en'));

export const isCountry = (code: string): boolean => namesByCode.has(code);

export const countryName = (code: string): string => namesByCode.get(code) ?? code;
