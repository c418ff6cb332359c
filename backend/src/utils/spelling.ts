const LATIN = 'abcdefghijklmnopqrstuvwxyz';

export const wordsOf = (text: string): string[] => [...new Set(text.match(/[\p{L}\p{N}\p{M}]+/gu))];

/** Every spelling that is one missing, extra, wrong or swapped letter away from `word`. */
export function oneTypoAway(word: string): string[] {
  const letters = [...word];
  const alphabet = [...new Set([...LATIN, ...letters])];
  const spellings = [...letters, ''].flatMap((letter, at) => {
    const before = letters.slice(0, at).join('');
    const after = letters.slice(at + 1).join('');
    return [
      before + after,
      before + (letters[at + 1] ?? '') + letter + letters.slice(at + 2).join(''),
      ...alphabet.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
  return [...new Set(spellings)].filter((spelling) => spelling !== word);
}
