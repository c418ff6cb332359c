import fc from 'fast-check';

/** Every run draws the same values. Set ODD_INPUT_SEED to draw others. */
const seed = Number(process.env.ODD_INPUT_SEED ?? 7);

export const forAll = (values, numRuns, check) =>
  fc.assert(fc.asyncProperty(values, check), { seed, numRuns, endOnFailure: true });

const TRAPS = [
  ...[`'); drop table users; --`, '<img src=x onerror=alert(1)>', '$1', '%', '_', '\\', '\\u0000'],
  ...['{"a",NULL}', 'null', '__proto__', '"', "'", '&amp;', '\u202e', '\uffff', '\x01', '\x7f'],
  ...['👩‍👩‍👧‍👦', 'e\u0301', 'İ', 'ﷺ', '\t', '\n', ':*', '!&|', '(['],
];

/** Text that is valid, but that SQL, JSON, HTML or a search might take for something else. */
export const oddText = (maxLength = 60) =>
  fc
    .array(fc.oneof(fc.constantFrom(...TRAPS), fc.string({ unit: 'binary' })), { minLength: 1 })
    .map((pieces) => [...pieces.join('').replace(/[\0\r]/g, '')].slice(0, maxLength))
    .map((characters) => characters.join('').trim())
    .filter(Boolean);

const letters = fc.stringMatching(/^[a-z]{1,12}$/);
const within = (odd) => fc.tuple(letters, odd, letters).map((pieces) => pieces.join(''));
const halfPair = fc.integer({ min: 0xd800, max: 0xdfff }).map((unit) => String.fromCharCode(unit));

const BY_TYPE = {
  string: fc.string(),
  number: fc.oneof(fc.integer(), fc.double({ noNaN: true, noDefaultInfinity: true })),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue({ maxDepth: 1 }), { maxLength: 3 }),
  object: fc.dictionary(fc.oneof(letters, fc.constant('toString')), fc.jsonValue({ maxDepth: 1 })),
};

export const notA = (type) =>
  fc.oneof(...Object.entries(BY_TYPE).flatMap(([name, values]) => (name === type ? [] : values)));

const longerThan = (length) =>
  fc
    .tuple(
      fc.constantFrom('x', 'é', '🌱'),
      fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 99 })),
    )
    .map(([character, excess]) => character.repeat(length + excess));

const past = (bound, direction) =>
  fc.constantFrom(1, 2 ** 31, 2 ** 53, 1e99).map((step) => bound + direction * step);

const MISSHAPEN = ['', '-1', '2026-02-30', '0000-01-01', '2026-13-01T00:00:00Z', '9'.repeat(36)];

/** Values that a field must refuse, by the kind of fault. They follow from its JSON Schema alone. */
export function invalidValues({ part, schema, isRequired, isNullable }) {
  const inBody = part === 'body';
  const type = schema.type === 'integer' ? 'number' : schema.type;
  const { minLength, maxLength, minimum, maximum, maxItems } = schema;
  const isShaped = schema.enum || schema.pattern || (type === 'number' && !inBody);
  const kinds = {
    NUL: type === 'string' && within(fc.constant('\0')),
    // An address cannot carry one.
    'lone surrogate': type === 'string' && inBody && within(halfPair),
    'too long': maxLength && longerThan(maxLength),
    empty: minLength && inBody && fc.constant(''),
    misshapen:
      isShaped &&
      fc
        .oneof(
          fc.constantFrom(...MISSHAPEN),
          within(oddText()).map((text) => `@${text}@`),
        )
        .filter((value) => part !== 'params' || (value && !(type === 'number' && value > 0))),
    'too small': minimum !== undefined && past(minimum, -1),
    'too large': maximum !== undefined && past(maximum, 1),
    fraction: schema.type === 'integer' && fc.integer({ min: 1, max: 4 }).map((n) => n + 0.5),
    'too many': maxItems && fc.constant(Array(maxItems + 1).fill(null)),
    'wrong type': inBody && notA(type),
    repeated: part === 'query' && fc.array(letters, { minLength: 2, maxLength: 4 }),
    null: inBody && !isNullable && fc.constant(null),
    missing: inBody && isRequired && fc.constant(undefined),
  };
  return Object.entries(kinds).filter(([, values]) => values);
}

const EXTREME_TIMES = ['0000-01-01', '1000-01-01', '1970-01-01', '9999-12-31'].flatMap((day) =>
  ['T00:00:00.000Z', 'T23:59:59.999Z', 'T23:59:59.999999999Z'].map((time) => day + time),
);
const EXTREME_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  2 ** 15,
  2 ** 31 - 1,
  -(2 ** 31),
  2 ** 31,
  2 ** 53 - 1,
  1e99,
];
const EXTREME_IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];

/** Values at the edge of what a field's schema allows. The route may take or refuse them. */
export function extremeValues({ schema }) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(...EXTREME_IDS);
  if (schema.format === 'date') return fc.constantFrom('1900-01-01', '2000-02-29', '9999-12-31');
  if (schema.format === 'date-time') return fc.constantFrom(...EXTREME_TIMES);
  if (schema.type === 'string') return oddText(schema.maxLength);
  if (schema.type === 'integer' || schema.type === 'number') {
    return fc.constantFrom(schema.maximum ?? 1e308, ...EXTREME_NUMBERS);
  }
}

const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** Not a list, as every sort key is. */
export const unreadableCursor = fc.oneof(
  within(oddText()).map((text) => `a${text}`),
  notA('array').map(asCursor),
  longerThan(1000).filter((text) => text[0] === 'x'),
);

const [time, number, id] = [EXTREME_TIMES, EXTREME_NUMBERS, EXTREME_IDS].map((values) =>
  fc.constantFrom(...values),
);
const lead = fc.oneof(number, oddText(), within(fc.constant('\0')), within(halfPair));

/** In the shapes that the lists' sort keys have, with values that no list would hand out. */
export const forgedCursor = fc
  .oneof(
    fc.tuple(number),
    fc.tuple(number, number),
    fc.tuple(number, id),
    fc.tuple(time, id),
    fc.tuple(lead, time, id),
    fc.tuple(fc.boolean(), fc.nat(3), fc.tuple(number, id)),
  )
  .map(asCursor);
