import fc from 'fast-check';
import { findDisclosures } from '@/utils/selfDisclosure';

const greta = { displayName: 'Gréta van Lindqvist', email: 'gl77@example.test' };
const found = (text, who = greta) => findDisclosures(text, who);

describe('a name', () => {
  test.each([
    'Best, Gréta',
    'hi im greta and I like this',
    'LINDQVIST here',
    "It's Greta's fund",
    'see example.test/in/gretavanlindqvist',
  ])('is found in "%s"', (text) => expect(found(text)).toEqual(['name']));

  test.each(['Do you own a van?', 'Margreta from your team wrote', 'How is the Lind deal going?'])(
    'is not found in "%s"',
    (text) => expect(found(text)).toEqual([]),
  );

  test('that is also a word counts only where it names the writer', () => {
    const will = { ...greta, displayName: 'Will May' };
    for (const text of ['Will you launch in May?', 'This is may be odd', 'I think it will.']) {
      expect([text, found(text, will)]).toEqual([text, []]);
    }
    for (const text of ['Hi, I’m Will.', 'Thanks,\nWill', 'will may here', 'I am Will from Bonn']) {
      expect([text, found(text, will)]).toEqual([text, ['name']]);
    }
  });

  test('is found in any script, and in the address while no display name is set', () => {
    expect(found('こんにちは、田中花子です', { ...greta, displayName: '田中 花子' })).toEqual([
      'name',
    ]);
    expect(found('Привет, это Ольга', { ...greta, displayName: 'Ольга Иванова' })).toEqual([
      'name',
    ]);
    const unnamed = { displayName: '', email: 'greta.lind+deals@example.test' };
    expect(found('Regards, Greta Lind', unnamed)).toEqual(['name']);
    expect(found('What are your margins?', unnamed)).toEqual([]);
  });

  test('is never read as a pattern', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (displayName) => {
        expect(found('?', { ...greta, displayName })).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  'Write to GL77@example.test.',
  'gl77 at example dot test',
  'gl77 [at] example [dot] test',
  'At work I use partner@fund.example',
])('an email address is found in "%s"', (text) => expect(found(text)).toEqual(['email']));

describe('a phone number', () => {
  test.each([
    '+49 151 23456789',
    '+351912345678 is mine',
    '0049 (0)30 123456',
    '(415) 555-0132',
    '415.555.0132',
    '555-0132',
    '06 12 34 56 78',
    '06.12.34.56.78',
    '0151/2345678',
    '07700 900000',
    'es: 612 345 678',
    'dk: 20 12 34 56',
    'call me on 20123456',
    '+44 20 7946 0000',
    'Ring 070‑123 45 67 after 17:00',
    '０９０１２３４５６７８',
    'On 2027-01-06 I got +33 6 12 34 56 78',
  ])('is found in "%s"', (text) => expect(found(text)).toEqual(['phone']));

  test.each([
    'Free on 2027-01-06 14:30 or 06.01.2027?',
    'From 01/03/2026 - 30/09/2026',
    '01.03.26-30.09.26',
    'Can we have a call on 12.03.2027 09:00-10:00?',
    'Revenue for 2024-2026, or 2024 2025 2026',
    'Between 03/2026 and 09/2027',
    'Is it 1 000 000 or 1.250.000 or 12,500,000?',
    'A market of €123 456 789',
    'A market of 123.456.789 EUR',
    'about 250000000',
    '50 000 - 100 000 a year',
    '15000-25000 per month',
    '+1 200 000 since May',
    'You shipped 1234567 rolls',
    'Margins of 12.5 - 17.25 - 20.75',
    'A rate of 0.0012345',
  ])('is not found in "%s"', (text) => expect(found(text)).toEqual([]));

  test('is never a date or a sum of money', () => {
    const day = fc.date({
      min: new Date('1990-01-01'),
      max: new Date('2099-01-01'),
      noInvalidDate: true,
    });
    const locale = fc.constantFrom('en-GB', 'en-US', 'de', 'fr', 'sv', 'pl', 'es', 'nl');
    fc.assert(
      fc.property(day, fc.nat(2e9), locale, (date, amount, where) => {
        const sum = amount.toLocaleString(where, { style: 'currency', currency: 'EUR' });
        expect(found(`By ${date.toLocaleString(where)}, is it ${sum}?`)).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('everything found is listed', () => {
  expect(found('Greta, gl77@example.test, +49 151 23456789')).toEqual(['name', 'email', 'phone']);
});
