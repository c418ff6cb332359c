import { expect, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import * as t from '../src/db/schema';
import { insertMedia } from './stand-in/factories';
import { useServer } from './support/server';
import { block, on, post, team } from './support/updates';

const server = useServer();

const texts = (updates) => updates.map(({ text }) => text);

async function followerOf(startup) {
  const investor = await server.investor();
  await server.ctx.db.insert(t.follows).values({ userId: investor.id, startupId: startup.id });
  return investor;
}

const readyUpload = (founder, values?) =>
  insertMedia(server.ctx, {
    uploaderId: founder.id,
    claimableUntil: new Date(Date.now() + 3_600_000),
    ...values,
  });

test('the Feed has the followed startups only, newest first, older updates included', async () => {
  const [followed, other] = [await team(server), await team(server)];
  await post(followed.founder, 'Before following');
  const investor = await followerOf(followed.startup);
  await post(other.founder, 'Elsewhere');
  await post(followed.founder, '  After following\r\n');
  const feed = await investor.all('getFeed');
  expect(texts(feed)).toEqual(['After following', 'Before following']);
  expect(feed[0]).toMatchObject({ author: 'Fictional Founder', canBlockAuthor: true, media: [] });
});

test('a post sent five times at once is published once, with its media in order', async () => {
  const { startup, founder } = await team(server);
  const uploads = [await readyUpload(founder, { type: 'photo' }), await readyUpload(founder)];
  const uploadIds = uploads.map(({ id }) => id).reverse();
  const more = { clientId: randomUUID(), uploadIds };
  const answers = await Promise.all(Array.from({ length: 5 }, () => post(founder, 'Once', more)));
  const listed = await founder.all('listStartupUpdates', on(startup));
  expect(answers).toEqual(Array(5).fill(listed[0]));
  expect(listed).toHaveLength(1);
  expect(listed[0].media.map(({ id }) => id)).toEqual(uploadIds);
});

test('nothing is published until every upload is ready and the founder’s own', async () => {
  const { startup, founder } = await team(server);
  const ready = await readyUpload(founder);
  const unfinished = await readyUpload(founder, { state: 'processing' });
  const foreign = await readyUpload((await team(server)).founder);
  for (const other of [unfinished, foreign]) {
    await expect(post(founder, 'No', { uploadIds: [ready.id, other.id] })).rejects.toThrow(
      /upload/,
    );
  }
  expect(await founder.all('listStartupUpdates', on(startup))).toEqual([]);
  expect((await post(founder, 'Yes', { uploadIds: [ready.id] })).media).toHaveLength(1);
});

test('an update has 1 to 3,000 characters and at most 10 media items', async () => {
  const { founder } = await team(server);
  await post(founder, '🚀'.repeat(3000));
  await expect(post(founder, '🚀'.repeat(3001))).rejects.toThrow(/400.*3,000/);
  await expect(post(founder, ' \n')).rejects.toThrow(/400.*empty/);
  const uploadIds = Array.from({ length: 11 }, () => randomUUID());
  await expect(post(founder, 'Many', { uploadIds })).rejects.toThrow(/400.*10/);
});

test('followers hear of a post, unless they blocked its author; a push needs the preference', async () => {
  const { startup, founder } = await team(server);
  const people = [];
  for (let count = 0; count < 3; count++) people.push(await followerOf(startup));
  const [keen, quiet, blocker] = people;
  await quiet.call('updateNotificationPrefs', { body: { newUpdate: false } });
  await block(server, blocker, founder);
  const everyone = [blocker, await server.investor(), keen, quiet, founder];
  const sockets = await Promise.all(everyone.map((person) => person.listen()));

  const update = await post(founder);
  await server.settleJobs();
  for (const socket of sockets.slice(2)) {
    expect(await socket.next('update:new')).toEqual({ updateId: update.id, startupId: startup.id });
  }
  for (const socket of sockets.slice(0, 2)) expect(socket.heard('update:new')).toEqual([]);
  const pushes = server.pushes.filter(({ payload }) => payload.subjectId === update.id);
  expect(pushes).toMatchObject([{ userId: keen.id, kind: 'newUpdate' }]);
});

const HIDERS = {
  'its startup is suspended': ({ startup }) =>
    server.ctx.db
      .update(t.startups)
      .set({ status: 'suspended' })
      .where(eq(t.startups.id, startup.id)),
  'a co-founder deletes it': async ({ startup, update }) =>
    (await server.founderOf(startup)).call('deleteUpdate', on(update)),
  'they block its author': ({ investor, founder }) => block(server, investor, founder),
};

test.each(Object.keys(HIDERS))('an investor meets an update nowhere once %s', async (reason) => {
  const { startup, founder } = await team(server);
  const investor = await followerOf(startup);
  const update = await post(founder);
  await investor.call('likeUpdate', on(update));
  await HIDERS[reason]({ startup, founder, investor, update });

  expect(await investor.all('getFeed')).toEqual([]);
  expect(await investor.all('listLikedUpdates')).toEqual([]);
  expect((await investor.attempt('listStartupUpdates', on(startup))).text).not.toContain(update.id);
  const body = { clientId: randomUUID(), text: 'Hello' };
  for (const name of ['getUpdate', 'likeUpdate', 'listComments', 'postComment']) {
    const input = name === 'postComment' ? { ...on(update), body } : on(update);
    expect((await investor.attempt(name, input)).status).toBe(404);
  }
  await investor.call('unlikeUpdate', on(update));
});

test('the founders of a suspended startup read their updates but cannot post', async () => {
  const { startup, founder } = await team(server);
  await post(founder, 'Earlier');
  await HIDERS['its startup is suspended']({ startup });
  expect(texts(await founder.all('listStartupUpdates', on(startup)))).toEqual(['Earlier']);
  await expect(post(founder)).rejects.toThrow(/403.*live/);
});

test('another startup’s founder cannot delete an update', async () => {
  const { founder } = await team(server);
  const update = await post(founder);
  const rival = (await team(server)).founder;
  expect((await rival.attempt('deleteUpdate', on(update))).status).toBe(404);
  expect((await founder.call('getUpdate', on(update))).text).toBe('News');
});

test('an update stays, by "Former team member", when its author leaves or closes', async () => {
  const { startup, founder } = await team(server);
  const leaver = await server.founderOf(startup);
  const investor = await followerOf(startup);
  await post(founder);
  await post(leaver);
  await founder.call('closeAccount', { body: { confirm: 'CLOSE' } });
  await server.ctx.db.update(t.users).set({ startupId: null }).where(eq(t.users.id, leaver.id));
  expect((await investor.all('getFeed')).map(({ author }) => author)).toEqual([
    'Former team member',
    'Former team member',
  ]);
  await expect(post(leaver)).rejects.toThrow(/403/);
});

test('likes are safe to repeat, and Liked updates pages through them, latest first', async () => {
  const { startup, founder } = await team(server);
  const rows = Array.from({ length: 25 }, (_, n) => ({ startupId: startup.id, text: `${n}` }));
  const [last, ...earlier] = await server.ctx.db.insert(t.updates).values(rows).returning();
  const investor = await server.investor();
  const createdAt = new Date(Date.now() - 60_000);
  await server.ctx.db
    .insert(t.likes)
    .values(earlier.map(({ id }) => ({ userId: investor.id, updateId: id, createdAt })));
  await Promise.all([1, 2, 3].map(() => investor.call('likeUpdate', on(last))));

  const liked = await investor.all('listLikedUpdates');
  expect(new Set(texts(liked)).size).toBe(25);
  expect(liked[0]).toMatchObject({ id: last.id, liked: true, likeCount: 1 });
  expect(await founder.call('getUpdate', on(last))).toMatchObject({ liked: false, likeCount: 1 });

  await Promise.all([1, 2, 3].map(() => investor.call('unlikeUpdate', on(last))));
  expect(await investor.call('getUpdate', on(last))).toMatchObject({ liked: false, likeCount: 0 });
});

test("Liked updates are searched by their text and their startup's name, as people type", async () => {
  const { id: startupId } = await server.startup({ name: 'Vélo Works' });
  const [opened, grown, unliked] = ['We opened in Köln', 'Sales grew 100%', 'Closed in Köln'];
  const rows = [opened, grown, unliked].map((text) => ({ startupId, text }));
  const investor = await server.investor();
  for (const update of await server.ctx.db.insert(t.updates).values(rows).returning()) {
    if (update.text !== unliked) await investor.call('likeUpdate', on(update));
  }
  const search = async (q) =>
    texts(await investor.all('listLikedUpdates', { query: { q } })).sort();

  expect(await search(' KOLN   velo ')).toEqual([opened]);
  expect(await search('%')).toEqual([grown]);
  expect(await search('works')).toEqual([grown, opened]);
  expect(await search('closed')).toEqual([]);
});
