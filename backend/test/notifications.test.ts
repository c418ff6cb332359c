import { expect, test } from 'bun:test';
import { blocks, follows } from '../src/db/schema';
import { notify } from '../src/services/notification.service';
import { useServer } from './support/server';

const server = useServer();
const KINDS = ['newUpdate', 'commentReply', 'newMessage', 'featured', 'productNews'];

async function recipientsOf(notification) {
  const subjectId = crypto.randomUUID();
  await notify(server.ctx, { subjectId, ...notification });
  return server.pushes.filter((push) => push.payload.subjectId === subjectId).map((p) => p.userId);
}

test('featured startups and product news start off, and the rest on', async () => {
  expect(await (await server.investor()).call('getNotificationPrefs')).toEqual({
    newUpdate: true,
    commentReply: true,
    newMessage: true,
    featured: false,
    productNews: false,
  });
});

test.each(KINDS)('with only %s on, only that kind arrives', async (wanted) => {
  const person = await server.investor();
  const body = Object.fromEntries(KINDS.map((kind) => [kind, kind === wanted]));
  await person.call('updateNotificationPrefs', { body });
  for (const kind of KINDS) {
    const recipients = await recipientsOf({ kind, audience: 'user', audienceId: person.id });
    expect(recipients).toEqual(kind === wanted ? [person.id] : []);
  }
});

test('a fan-out skips the sender, blockers, suspended accounts and strangers', async () => {
  const startup = await server.startup();
  const founder = await server.founderOf(startup);
  const [follower, blocker] = [await server.investor(), await server.investor()];
  const suspended = await server.investor({ status: 'suspended' });
  await server.investor();
  await server.ctx.db
    .insert(follows)
    .values(
      [follower, blocker, suspended].map(({ id }) => ({ userId: id, startupId: startup.id })),
    );
  await server.ctx.db.insert(blocks).values({
    blockerId: blocker.id,
    blockedId: founder.id,
    origin: 'update',
    originId: startup.id,
  });

  const fromFounder = { kind: 'newUpdate', senderId: founder.id, audienceId: startup.id };
  expect(await recipientsOf({ ...fromFounder, audience: 'followers' })).toEqual([follower.id]);
  const toThemself = { ...fromFounder, audience: 'user', audienceId: founder.id };
  expect(await recipientsOf(toThemself)).toEqual([]);
});

test('the socket form delivers a kind and an id to every recipient, and to nobody else', async () => {
  const people = [await server.staff(), await server.staff()];
  const outsider = await (await server.investor()).listen();
  const sockets = await Promise.all(people.map((person) => person.listen()));
  const push = { kind: 'newMessage', subjectId: crypto.randomUUID() };
  await notify(server.ctx, { ...push, audience: 'staff' });
  for (const socket of sockets) expect(await socket.next('push')).toEqual(push);
  expect(outsider.events).toEqual([]);
});

test('a push token moves to the account that registered it last', async () => {
  const people = [await server.investor(), await server.investor()];
  for (const person of people) await person.call('registerPushToken', { body: { token: 'phone' } });
  const exports = await Promise.all(people.map((person) => person.call('exportData')));
  expect(exports.map(({ notifications }) => notifications.pushToken)).toEqual([null, 'phone']);
});

test("signing out drops the account's push token, and nobody else's", async () => {
  const [leaver, other] = [await server.investor(), await server.investor()];
  await leaver.call('registerPushToken', { body: { token: 'left behind' } });
  await other.call('registerPushToken', { body: { token: 'in use' } });
  await leaver.call('signOut');

  const body = { email: leaver.email, password: leaver.password };
  const returned = server.as((await server.visitor.call('signIn', { body })).token);
  const exports = await Promise.all([returned, other].map((person) => person.call('exportData')));
  expect(exports.map(({ notifications }) => notifications.pushToken)).toEqual([null, 'in use']);
});
