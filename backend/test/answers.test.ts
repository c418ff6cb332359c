import { expect, test } from 'bun:test';
import { useServer } from './support/server';

const server = useServer();

test('a long answer is zipped only for a caller that can unzip it', async () => {
  const { token } = await server.investor();
  const { id } = await server.startup({ problem: 'Größe 🙂 '.repeat(200).trim() });
  const read = (encoding) =>
    fetch(`${server.url}/api/startups/${id}`, {
      headers: { authorization: `Bearer ${token}`, 'accept-encoding': encoding },
      decompress: false,
    });

  const [zipped, plain] = [await read('br, gzip'), await read('identity')];
  expect(zipped.headers.get('content-encoding')).toBe('gzip');
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(plain.headers.get('content-type')).toBe('application/json; charset=utf-8');
  expect(Bun.gunzipSync(await zipped.bytes())).toEqual(await plain.bytes());
});

test('people who ask at the same moment each get their own account, or none', async () => {
  const people = await Promise.all(Array.from({ length: 12 }, () => server.investor()));
  await people[5].call('signOut');
  const answers = await Promise.all([...people, ...people].map((one) => one.attempt('getMe')));
  expect(answers.map(({ status, body }) => (status === 200 ? body.id : status))).toEqual(
    [...people, ...people].map((one) => (one === people[5] ? 401 : one.id)),
  );
});
