import { WATCH_UPDATE } from '@founder-video/contract';
import { expect, test } from 'bun:test';
import { eq } from 'drizzle-orm';
import * as t from '../src/db/schema';
import { rooms } from '../src/socket/realtime';
import { useServer } from './support/server';
import { eventually } from './support/sockets';
import { block, comment, commentInput, on, post, team } from './support/updates';

const server = useServer();

async function scene() {
  const { startup, founder } = await team(server);
  const [ann, ben] = [await server.investor(), await server.investor()];
  return { startup, founder, ann, ben, update: await post(founder) };
}

const read = async (person, update) =>
  (await person.all('listComments', on(update))).map(
    ({ position, author, text }) => `${position > 0 ? '> ' : ''}${author}: ${text}`,
  );

const countOf = async (person, update) => (await person.call('getUpdate', on(update))).commentCount;

test('replies follow their comment, one level deep, and investors are numbers', async () => {
  const { founder, ann, ben, update } = await scene();
  const first = await comment(ann, update, 'First');
  await comment(ben, update, 'Second');
  const answer = await comment(founder, update, 'Answer', first);
  const thanks = await comment(ann, update, 'Thanks', answer);

  expect(answer).toMatchObject({ isFounder: true, parentId: first.id });
  expect(thanks).toMatchObject({ isFounder: false, parentId: first.id, commentCount: 4 });
  expect(await read(ben, update)).toEqual([
    'Investor 1: First',
    '> Fictional Founder: Answer',
    '> Investor 1: Thanks',
    'You: Second',
  ]);
  expect((await ben.attempt('listComments', on(update))).text).not.toContain(first.clientId);

  const next = await post(founder);
  await comment(ben, next, 'Afresh');
  expect(await read(founder, next)).toEqual(['Investor 1: Afresh']);
});

test('people who comment at the same moment get one number each, over several pages', async () => {
  const { founder, update } = await scene();
  const people = await Promise.all(Array.from({ length: 12 }, () => server.investor()));
  const root = await comment(founder, update, 'Ask us');
  await Promise.all(
    people.flatMap((person, n) =>
      [root, undefined, root, root].map((parent) => comment(person, update, `${n}`, parent)),
    ),
  );
  const [, ...others] = await founder.all('listComments', on(update));
  expect(others.map(({ position }) => position)).toEqual([
    ...Array.from({ length: 36 }, (_, n) => n + 1),
    ...Array(12).fill(0),
  ]);
  expect(new Set(others.map(({ author, text }) => `${author} ${text}`)).size).toBe(12);
  expect(new Set(others.map(({ author }) => author))).toEqual(
    new Set(people.map((_, n) => `Investor ${n + 1}`)),
  );
});

test('a repeated send makes one comment and one push, and cannot undo a deletion', async () => {
  const { founder, ann, update } = await scene();
  const question = await comment(ann, update);
  const input = commentInput(update, 'Once', question);
  const answers = await Promise.all([1, 2, 3, 4].map(() => founder.call('postComment', input)));
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(await countOf(ann, update)).toBe(2);
  expect(server.pushes.filter(({ userId }) => userId === ann.id)).toMatchObject([
    { kind: 'commentReply', payload: { subjectId: update.id } },
  ]);

  await ann.call('deleteComment', on(question));
  expect((await founder.call('postComment', input)).id).toBe(answers[0].id);
  const elsewhere = { ...input, ...on(await post(founder)) };
  expect((await founder.attempt('postComment', elsewhere)).status).toBe(409);
  await founder.call('deleteComment', on(answers[0]));
  expect((await founder.attempt('postComment', input)).status).toBe(404);
  expect(await read(ann, update)).toEqual([]);
});

test('no push for one’s own reply, with the preference off, or from someone blocked', async () => {
  const { founder, ann, ben, update } = await scene();
  const [hers, his] = [await comment(ann, update), await comment(ben, update)];
  await ben.call('updateNotificationPrefs', { body: { commentReply: false } });
  await block(server, ann, ben);
  await comment(ann, update, 'Mine', hers);
  await comment(ben, update, 'Blocked', hers);
  await comment(founder, update, 'Muted', his);
  expect(server.pushes.filter(({ userId }) => [ann.id, ben.id].includes(userId))).toEqual([]);
});

test('a block hides comments from the blocker alone and changes no count', async () => {
  const { founder, ann, ben, update } = await scene();
  const rude = await comment(ben, update, 'Rude');
  await comment(founder, update, 'Please be kind', rude);
  await block(server, ann, ben);
  expect(await read(ann, update)).toEqual(['> Fictional Founder: Please be kind']);
  expect(await read(founder, update)).toHaveLength(2);
  expect(await countOf(ann, update)).toBe(2);
  await expect(comment(ann, update, 'Reply', rude)).rejects.toThrow(/404/);
});

test('a thread keeps its place and can go on after its first comment is deleted for good', async () => {
  const { founder, ann, ben, update } = await scene();
  const question = await comment(ann, update, 'Question');
  await comment(ben, update, 'Later');
  const answer = await comment(founder, update, 'Answer', question);
  await ann.call('closeAccount', { body: { confirm: 'CLOSE' } });
  await server.ctx.db.delete(t.users).where(eq(t.users.id, ann.id));
  await comment(ben, update, 'More', answer);
  expect(await read(founder, update)).toEqual([
    '> You: Answer',
    '> Investor 2: More',
    'Investor 2: Later',
  ]);
  expect(await countOf(ben, update)).toBe(3);
});

test('only its author deletes a comment, which erases its text and keeps their number', async () => {
  const { founder, ann, ben, update } = await scene();
  const regret = await comment(ann, update, 'Regret');
  expect((await founder.attempt('deleteComment', on(regret))).status).toBe(404);
  await ann.call('deleteComment', on(regret));
  await ann.call('deleteComment', on(regret));
  await comment(ben, update, 'Hi');
  await comment(ann, update, 'Again');
  expect(await read(founder, update)).toEqual(['Investor 2: Hi', 'Investor 1: Again']);
  expect(JSON.stringify(await server.ctx.db.select().from(t.comments))).not.toContain('Regret');
});

test('a founder comments at home only, and is a former team member after leaving', async () => {
  const { founder, ann, update } = await scene();
  await expect(comment((await team(server)).founder, update)).rejects.toThrow(/403/);
  await comment(founder, update, 'Ours');
  await server.ctx.db.update(t.users).set({ startupId: null }).where(eq(t.users.id, founder.id));
  expect(await read(ann, update)).toEqual(['Former team member: Ours']);
  await expect(comment(founder, update)).rejects.toThrow(/403/);
});

test('a comment has 1 to 1,000 characters and answers a comment of the same update', async () => {
  const { founder, ann, update } = await scene();
  const longest = await comment(ann, update, '👩'.repeat(1000));
  await expect(comment(ann, update, 'a'.repeat(1001))).rejects.toThrow(/400.*1,000/);
  await expect(comment(ann, update, '  ')).rejects.toThrow(/400.*empty/);
  await expect(comment(ann, await post(founder), 'Astray', longest)).rejects.toThrow(/404/);
});

test('comment:new names only the update, for its founders and whoever watches it', async () => {
  const { founder, ann, ben, update } = await scene();
  const other = await post(founder);
  const [home, reader] = [await founder.listen(), await ben.listen()];
  reader.socket.emit(WATCH_UPDATE, { not: 'an id' });
  reader.socket.emit(WATCH_UPDATE, other.id);
  reader.socket.emit(WATCH_UPDATE, update.id);
  const joined = server.ctx.realtime.io.of('/').adapter.rooms;
  await eventually(() => expect(joined.has(rooms.update(update.id))).toBe(true));

  await comment(ann, other);
  await comment(ann, update);
  expect(await home.next('comment:new', 2)).toEqual({ updateId: update.id });
  expect(await reader.next('comment:new')).toEqual({ updateId: update.id });
});
