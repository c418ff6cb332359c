import { WATCH_UPDATE } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { useServer } from '../support/server';
import { eventually, openSocket } from '../support/sockets';
import { forAll, notA, oddText } from './values';

const server = useServer();

const oddString = fc.oneof(oddText(), fc.constantFrom('a\0b', '\ud800', ''));
const oddValue = fc
  .oneof(oddString, notA('string'), fc.constant({ toString: 1 }))
  .filter((value) => JSON.stringify(value).length < 1000);

test('a handshake with anything but a token is refused as signed out', () =>
  forAll(oddValue, 40, (token) =>
    expect(openSocket(server.url, token)).rejects.toThrow('signed_out'),
  ));

test('an invalid or unknown event is answered with its cause, and the socket stays', async () => {
  const { socket } = await (await server.investor()).listen();
  await forAll(fc.oneof(oddValue, fc.uint8Array()), 60, async (value) => {
    socket.emit(WATCH_UPDATE, value);
    expect(await socket.timeout(20_000).emitWithAck(WATCH_UPDATE, value)).toEqual({
      code: 'invalid',
      message: 'That is not a valid id.',
    });
  });
  const name = fc.oneof(oddString, fc.nat(), fc.constantFrom('error', 'message:new', 'push'));
  await forAll(fc.tuple(name, oddValue), 60, async ([event, value]) => {
    expect((await socket.timeout(20_000).emitWithAck(event, value)).code).toBe('not_found');
  });
  for (const id of [crypto.randomUUID(), null]) {
    expect(await socket.timeout(20_000).emitWithAck(WATCH_UPDATE, id)).toBeNull();
  }
  socket.close();
});

test('an oversized or unreadable packet ends that socket alone', async () => {
  const person = await server.investor();
  const bystander = await person.listen();
  const packet = fc.oneof(
    fc.integer({ min: 4097, max: 100_000 }).map((size) => `2["${'x'.repeat(size)}"]`),
    oddString.map((text) => `2[x${text}`),
    oddString.map((text) => `9${text}`),
    fc.constantFrom('2[]', '2[{}]', '2["disconnect"]', '2{}', '5x-[]', '0'),
    fc.uint8Array({ minLength: 1 }),
  );
  await forAll(packet, 30, async (data) => {
    const { socket } = await person.listen();
    socket.io.engine.write(data);
    await eventually(() => expect(socket.connected).toBe(false));
  });
  expect(await bystander.socket.timeout(20_000).emitWithAck(WATCH_UPDATE, null)).toBeNull();
  bystander.socket.close();
});
