import { LIMITS, quoteSchema } from '@founder-video/contract';
import fc from 'fast-check';
import { quoteOf, threadRows } from '@/utils/threadRows';

const message = (position, clientId = null) => ({
  id: `m${position}`,
  position,
  clientId,
  text: `No. ${position}`,
});
const entry = (clientId) => ({ input: { body: { clientId, text: `Unsent ${clientId}` } } });

test('rows follow the position, once each, below them what is still unsent', () => {
  const messages = [message(2, 'a'), message(3), message(1), message(1)];
  const rows = threadRows(messages, [entry('a'), entry('b'), entry('c')]);
  expect(rows.map((row) => row.text)).toEqual(['Unsent c', 'Unsent b', 'No. 3', 'No. 2', 'No. 1']);
});

test('a long section is quoted up to a whole word, and any quote is one that the server takes', () => {
  expect(quoteOf('Traction', 'Fourteen\n pilots. '.repeat(40)).text).toMatch(
    /^Fourteen pilots\. .*(Fourteen|pilots)…$/,
  );
  expect(quoteOf('Traction', ' ')).toBeUndefined();
  const text = fc.string({ unit: 'grapheme', minLength: 150, maxLength: LIMITS.shortText * 2 });
  fc.assert(
    fc.property(text, (section) => {
      const quote = quoteOf(section, section);
      expect(quoteSchema.parse(quote)).toEqual(quote);
    }),
    { seed: 1, numRuns: 50 },
  );
});
