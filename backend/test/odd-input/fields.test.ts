import { routes } from '@founder-video/contract';
import { beforeAll, expect, test } from 'bun:test';
import fc from 'fast-check';
import { routeNames, sampleInput } from '../support/sample-input';
import { useServer } from '../support/server';
import { buildWorld } from '../support/world';
import { callerOf, fieldsOf, withField } from './fields';
import { extremeValues, forAll, forgedCursor, invalidValues, unreadableCursor } from './values';

const server = useServer();
let world;
beforeAll(async () => void (world = await buildWorld(server)));

const isCursor = ({ path }) => path[0] === 'cursor';
const withInput = routeNames.filter((name) => fieldsOf(name).some((field) => !isCursor(field)));
const lists = routeNames.filter((name) => fieldsOf(name).some(isCursor));

test.each(withInput)('%s answers an invalid field with a 400 that names it', async (name) => {
  const valid = sampleInput(name, world);
  for (const field of fieldsOf(name).filter((one) => !isCursor(one))) {
    const at = field.path.join('.');
    for (const [fault, values] of invalidValues(field)) {
      await forAll(values, 3, async (value) => {
        const input = withField(valid, field, value);
        const { status, body } = await callerOf(name, world).attempt(name, input);
        const named = Object.keys(body?.fields ?? {}).some((key) => `${key}.`.startsWith(`${at}.`));
        expect({ at, fault, status, named }).toEqual({ at, fault, status: 400, named: true });
        expect(body.message).toMatch(/^.{10,200}\.$/);
      });
    }
  }
});

test.each(lists)('%s answers an unreadable cursor with a 400', (name) =>
  forAll(unreadableCursor, 8, async (cursor) => {
    const input = { ...sampleInput(name, world), query: { cursor } };
    const { status, body } = await callerOf(name, world).attempt(name, input);
    expect([status, body.message]).toEqual([400, expect.stringContaining('cursor')]);
  }),
);

test.each(lists)('%s answers a forged cursor with a page or a 400', (name) => {
  const { sort, q } = routes[name].query.shape;
  const query = fc.record({
    cursor: forgedCursor,
    ...(sort && { sort: fc.constantFrom(...sort.unwrap().options) }),
    ...(q && { q: fc.constantFrom(undefined, 'fictional') }),
  });
  return forAll(query, q ? 120 : 40, async (query) => {
    const input = { ...sampleInput(name, world), query };
    expect([200, 400]).toContain((await callerOf(name, world).attempt(name, input)).status);
  });
});

test.each(withInput)('%s takes or refuses an extreme value, and never fails', async (name) => {
  // A suspension would hide the startup from the routes that follow.
  const ownWorld = name.match(/suspend|remove/) ? await buildWorld(server) : world;
  for (const field of fieldsOf(name).filter(extremeValues)) {
    await forAll(extremeValues(field), field.part === 'query' ? 12 : 4, async (value) => {
      const input = withField(sampleInput(name, ownWorld), field, value);
      expect((await callerOf(name, ownWorld).attempt(name, input)).status).toBeLessThan(500);
    });
  }
});
