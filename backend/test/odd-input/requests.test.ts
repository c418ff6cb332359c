import { CAPTION_FILE_BYTES, pathOf, routes, UPLOAD_PART_BYTES } from '@founder-video/contract';
import { beforeAll, expect, test } from 'bun:test';
import fc from 'fast-check';
import { routeNames, sampleInput } from '../support/sample-input';
import { useServer } from '../support/server';
import { buildWorld } from '../support/world';
import { callerOf } from './fields';
import { forAll, notA, oddText } from './values';

const server = useServer();
let world;
beforeAll(async () => void (world = await buildWorld(server)));

const noise = fc.uint8Array({ minLength: 20, maxLength: 300 });
const headerText = fc.stringMatching(/^[!-~][ -~]{0,80}$/);

async function expectRefusal(name, changes, status, message) {
  const input = { ...sampleInput(name, world), ...changes };
  const answer = await callerOf(name, world).attempt(name, input);
  expect([answer.status, answer.body?.message]).toEqual([status, expect.stringMatching(message)]);
}

test.each(routeNames.filter((name) => routes[name].body))(
  '%s refuses a body that it cannot read',
  async (name) => {
    const json = JSON.stringify(sampleInput(name, world).body);
    const cutShort = fc.integer({ min: 1, max: json.length - 1 }).map((end) => json.slice(0, end));
    const deep = fc.constant('['.repeat(100_000));
    await forAll(fc.oneof(cutShort, noise, deep), 6, (form) =>
      expectRefusal(name, { form }, 400, /not valid JSON/),
    );
    await forAll(notA('object'), 4, (body) => expectRefusal(name, { body }, 400, /body/));
    const unreadable = [
      { 'content-type': 'text/plain' },
      { 'content-type': 'application/json; charset=ebcdic' },
      { 'content-encoding': 'gzip' },
      { 'content-encoding': 'unknown' },
    ];
    for (const headers of unreadable) await expectRefusal(name, { headers }, 400, /body|read/);

    const form = json + ' '.repeat(2 ** 20);
    await expectRefusal(name, { form }, 413, /at most 1024 KB/);
    const zipped = { form: Bun.gzipSync(form), headers: { 'content-encoding': 'gzip' } };
    await expectRefusal(name, zipped, 413, /at most 1024 KB/);
  },
);

test.each(routeNames.filter((name) => routes[name].fileField))(
  '%s refuses anything but one whole file within its limit',
  async (name) => {
    const { fileField } = routes[name];
    const formOf = (...files) => {
      const form = new FormData();
      for (const [field, bytes] of files) form.append(field, new Blob([bytes]), 'file');
      return form;
    };
    const headers = { 'content-type': 'multipart/form-data; boundary=edge' };
    const opening = `--edge\r\nContent-Disposition: form-data; name="${fileField}"; filename="f"\r\n\r\nx`;
    const malformed = [
      noise.map((form) => ({ form })),
      noise.map((form) => ({ form, headers })),
      noise.map((form) => ({ form, headers: { 'content-type': 'multipart/form-data' } })),
      fc.nat(opening.length).map((end) => ({ form: opening.slice(0, end), headers })),
      oddText().map((field) => ({ form: formOf([`other ${field}`, 'x']) })),
      fc.constant({ form: formOf([fileField, 'x'], [fileField, 'x']) }),
    ];
    for (const requests of malformed) {
      await forAll(requests, 8, (changes) => expectRefusal(name, changes, 400, fileField));
    }
    await forAll(noise, 20, (bytes) =>
      expectRefusal(name, { form: formOf([fileField, bytes]) }, 400, /file/),
    );
    const limit = fileField === 'part' ? UPLOAD_PART_BYTES : CAPTION_FILE_BYTES;
    const tooLarge = formOf([fileField, new Uint8Array(limit + 2)]);
    await expectRefusal(name, { form: tooLarge }, 413, /at most/);
  },
);

test('a broken escape in any address is a 400, or a 404 where nothing reads it', async () => {
  const broken = fc.constantFrom('%', '%zz', '%ff', '%c0%80', '%ed%a0%80', '%e2%82');
  for (const route of Object.values(routes).filter(({ params }) => params)) {
    await forAll(broken, 2, async (escape) => {
      const address = `${server.url}/api${pathOf(route).replaceAll('undefined', escape)}`;
      expect((await fetch(address, { method: route.method.toUpperCase() })).status).toBe(400);
    });
  }
  const segment = fc.oneof(broken, oddText().map(encodeURIComponent), fc.constant('..%2f..%00'));
  const under = fc.constantFrom(
    '/api',
    '/media',
    `/media/${world.ids.uploads}`,
    '/apply',
    '/assets',
  );
  await forAll(fc.tuple(under, segment), 100, async ([folder, name]) => {
    expect([400, 404]).toContain((await fetch(`${server.url}${folder}/${name}.x`)).status);
  });
});

test('a made-up or altered token is a 401', () => {
  const { token } = world.investor;
  const altered = fc.nat(token.length - 2).map((at) => token.slice(0, at) + token.slice(at + 1));
  return forAll(fc.oneof(headerText, altered), 60, async (text) => {
    const { status, body } = await server.as(text).attempt('getMe');
    expect([status, body.code]).toEqual([401, 'signed_out']);
  });
});
