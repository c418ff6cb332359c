import { expect, spyOn, test } from 'bun:test';
import * as commentViews from '../src/views/comment.view';
import { readRoutes, sampleInput, writeRoutes } from './support/sample-input';
import { useServer } from './support/server';
import { buildWorld } from './support/world';

const server = useServer();

/** A world, with everything that its founders, staff and other investors receive. */
async function watchedWorld() {
  const sockets = [];
  const onlookers = [];
  const world = await buildWorld(server, async (people) => {
    onlookers.push(...people);
    for (const person of people) sockets.push(await person.listen());
  });
  const received = [];
  return {
    ...world,
    async callAll(names, people = onlookers) {
      for (const name of names) {
        for (const person of people) {
          const { text, headers } = await person.attempt(name, sampleInput(name, world));
          received.push({ from: name, text: text + JSON.stringify([...headers]) });
        }
      }
    },
    /** Each planted value that has arrived, and how. */
    async leaks() {
      await server.settleJobs();
      for (const { socket, events } of sockets) {
        received.push(
          ...events.map((event) => ({ from: event.name, text: JSON.stringify(event) })),
        );
        socket.close();
      }
      const pushes = server.pushes.filter(({ userId }) =>
        onlookers.some(({ id }) => id === userId),
      );
      received.push({ from: 'push', text: JSON.stringify(pushes) });
      expect(pushes.length).toBeGreaterThan(0);
      expect(received.map(({ from }) => from)).toContain('message:new');

      const found = received.flatMap(({ from, text }) => {
        const cursor = Buffer.from(text.match(/"nextCursor":"(.+?)"/)?.[1] ?? '', 'base64url');
        const secrets = world.secrets.filter((secret) => `${text}${cursor}`.includes(secret));
        return secrets.map((secret) => `${from}: ${secret}`);
      });
      return [...new Set(found)].sort();
    },
  };
}

const reveal = ({ investor }, nameRevealed) =>
  investor.call('setNameRevealed', {
    params: { id: investor.conversationId },
    body: { nameRevealed },
  });

test('no read, event or push gives away an investor, after a reveal was undone too', async () => {
  const world = await watchedWorld();
  await reveal(world, true);
  await reveal(world, false);
  await world.callAll(readRoutes);
  expect(await world.leaks()).toEqual([]);
});

test.each(writeRoutes)('%s gives away no investor', async (name) => {
  const world = await watchedWorld();
  await world.callAll([name]);
  expect(await world.leaks()).toEqual([]);
});

test("a revealed name reaches that startup's conversation, and nothing else does", async () => {
  const world = await watchedWorld();
  await reveal(world, true);
  await world.callAll(readRoutes, [world.rival, world.staff, world.stranger]);
  expect(await world.leaks()).toEqual([]);

  await world.callAll(readRoutes, [world.founder]);
  const name = world.investor.displayName;
  expect(await world.leaks()).toEqual([`getConversation: ${name}`, `listConversations: ${name}`]);
});

test('this check catches a view that leaks', async () => {
  const world = await watchedWorld();
  const { commentView } = { ...commentViews };
  const leakingView = spyOn(commentViews, 'commentView').mockImplementation((row, viewerId) => ({
    ...commentView(row, viewerId),
    author: row.authorId,
  }));
  await world.callAll(readRoutes).finally(() => leakingView.mockRestore());
  expect(await world.leaks()).toContain(`listComments: ${world.investor.id}`);
});

test('ratings, notes and viewing change no byte that anyone else receives', async () => {
  const world = await buildWorld(server);
  const { investor, founder, staff, stranger } = world;
  await server.settleJobs();
  // Signed media addresses follow the clock.
  const now = server.ctx.now();
  const clock = spyOn(server.ctx, 'now').mockReturnValue(now);
  const everythingRead = () =>
    Promise.all(
      [founder, staff, stranger].flatMap((person) =>
        readRoutes.map(async (name) => (await person.attempt(name, sampleInput(name, world))).text),
      ),
    );
  const { events } = await founder.listen();
  const [before, pushCount] = [await everythingRead(), server.pushes.length];

  const params = { id: world.ids.startups };
  const newcomer = await server.investor();
  await newcomer.call('markSeen', { params });
  await newcomer.call('rate', { params, body: { stars: 1 } });
  await newcomer.call('saveNote', { params, body: { text: 'Not for me' } });
  await investor.call('clearRating', { params });
  await investor.call('signalInterest', { params, body: { level: 'very_interested' } });
  await server.settleJobs();

  expect(await everythingRead()).toEqual(before);
  expect([events, server.pushes.length]).toEqual([[], pushCount]);
  clock.mockRestore();
});
