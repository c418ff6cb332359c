import { expect, test } from 'bun:test';
import { asc, eq } from 'drizzle-orm';
import { reports, updates } from '../src/db/schema';
import { insertMedia } from './stand-in/factories';
import { about, draft, insertComment, insertUpdate, openConversation } from './support/messaging';
import { useServer } from './support/server';

const server = useServer();
const report = async (person, targetType, targetId, more = {}) =>
  (await person.attempt('fileReport', { body: { targetType, targetId, reason: 'spam', ...more } }))
    .status;
const filedBy = (person) =>
  server.ctx.db
    .select()
    .from(reports)
    .where(eq(reports.reporterId, person.id))
    .orderBy(asc(reports.targetType));

test('all five targets are filed with their author and as they were', async () => {
  const { startup, founder, cofounder, investor, say } = await openConversation(server);
  const update = await insertUpdate(server, founder);
  const photo = await insertMedia(server.ctx, { updateId: update.id, position: 0 });
  const commenter = await server.investor({ displayName: 'Greta Lind' });
  const comment = await insertComment(server, update, commenter);
  const message = await say(cofounder, 'Wire us money');

  await report(investor, 'user', comment.id);
  await report(investor, 'comment', comment.id, { reason: 'abuse', note: ' Rude ' });
  await report(investor, 'update', update.id);
  await report(investor, 'startup', startup.id);
  await report(investor, 'message', message.id);
  await server.ctx.db.update(updates).set({ text: 'Other' }).where(eq(updates.id, update.id));

  const filed = await filedBy(investor);
  expect(filed).toMatchObject([
    { targetType: 'user', authorId: commenter.id, snapshot: { author: 'Investor' } },
    { targetType: 'comment', reason: 'abuse', note: 'Rude', snapshot: { text: 'A comment' } },
    { authorId: founder.id, snapshot: { text: 'News', mediaIds: [photo.id] } },
    { authorId: null, snapshot: { startupName: startup.name, mediaIds: [startup.pitchMediaId] } },
    { authorId: cofounder.id, snapshot: { author: 'Fictional Ben', text: 'Wire us money' } },
  ]);
  expect(JSON.stringify(filed)).not.toContain('Greta');
});

test('reporting a person from a conversation shows staff one message, and no revealed name', async () => {
  const { founder, investor, id, say } = await openConversation(server, { displayName: 'Greta' });
  await investor.call('setNameRevealed', about(id, { nameRevealed: true }));
  const quote = { section: 'Team', text: 'An insult' };
  await investor.call('sendMessage', about(id, draft('Last words', { quote })));
  await say(founder, 'Please stop');
  await founder.call('createBlock', { body: { conversationId: id } });

  expect(await report(founder, 'user', id)).toBe(204);
  expect(await filedBy(founder)).toMatchObject([
    {
      authorId: investor.id,
      snapshot: { author: 'Investor', text: '> Team: An insult\n\nLast words' },
    },
  ]);
});

test('a repeat adds nothing, and a new note is kept', async () => {
  const { startup, investor } = await openConversation(server);
  for (const note of [undefined, '', 'More detail', 'More detail']) {
    expect(await report(investor, 'startup', startup.id, { note })).toBe(204);
  }
  expect((await filedBy(investor)).map((row) => row.note).sort()).toEqual(['More detail', null]);
});

test("only what the reporter can see is reported, and never by a person's id", async () => {
  const { founder, investor, first, id } = await openConversation(server);
  const [outsider, staff] = [await server.investor(), await server.staff()];
  const unapproved = await server.startup({ status: 'in_review' });
  const removed = await insertUpdate(server, founder, { removed: true });

  const statuses = await Promise.all([
    report(outsider, 'message', first.id),
    report(staff, 'message', first.id),
    report(outsider, 'user', id),
    report(founder, 'user', investor.id),
    report(outsider, 'startup', unapproved.id),
    report(outsider, 'update', removed.id),
  ]);
  expect(statuses).toEqual(Array(6).fill(404));
  expect(await report(investor, 'message', first.id)).toBe(400);
});
