import { routes } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import { routeNames, sampleInput } from './support/sample-input';
import { useServer } from './support/server';
import { buildWorld } from './support/world';

const server = useServer();

const ODD_VALUES = ['a\0b', '\ud800', 'x'.repeat(5000), -1, 1e99, 0.5, null, [{}], { a: 1 }];
const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const ODD_QUERIES = ['\0', '%', 'x'.repeat(2000), ...[[1e99, 'x'], ['\0'], {}].map(asCursor)];

function oddInputs(name, world) {
  const valid = sampleInput(name, world);
  const varying = (part, values) =>
    Object.keys(routes[name][part]?.shape ?? {}).flatMap((key) =>
      values.map((value) => ({ ...valid, [part]: { ...valid[part], [key]: value } })),
    );
  return [
    ...varying('params', ['\0', 'x', '9'.repeat(20)]),
    ...varying('query', ODD_QUERIES),
    ...varying('body', ODD_VALUES),
    ...(routes[name].body ? [{ ...valid, body: [] }] : []),
    ...(valid.form ? [{ ...valid, form: 'not multipart' }] : []),
  ];
}

test('odd input in any field of any route is never a server error', async () => {
  const world = await buildWorld(server);
  const failures = [];
  for (const name of routeNames) {
    for (const input of oddInputs(name, world)) {
      for (const person of [world.investor, world.founder, world.staff]) {
        const { status } = await person.attempt(name, input);
        if (status >= 500) failures.push(`${name} ${JSON.stringify(input).slice(0, 200)}`);
        if (status !== 403) break;
      }
    }
  }
  expect(failures).toEqual([]);
});

test('odd socket events leave the server answering', async () => {
  const person = await server.investor();
  const { socket } = await person.listen();
  for (const value of ODD_VALUES.filter((odd) => String(odd).length < 1000)) {
    for (const event of ['update:watch', 'unknown']) socket.emit(event, value, { updateId: value });
  }
  expect((await person.call('getMe')).id).toBe(person.id);
  socket.close();
});
